import { checkClone } from '../src/domain/cloneCheck/checkClone';
import { judgeClone } from '../src/domain/cloneCheck/judgeClone';
import { summarizeCheck, type JudgedCheck } from '../src/domain/cloneCheck/judgedCheck';
import type { Reference } from '../src/domain/reference/reference';
import { createRandom, drawSequence } from '../src/domain/sample/random';
import { DEFAULT_SETTINGS } from '../src/domain/settings/settings';
import { runTaskSync } from '../src/domain/tasks/task';
import { buildFeature } from './referenceSamples';
import { spliceBases } from './sequenceMutations';

/** Random, but for the codons ATG TCT GAC at indexes 147 to 155. */
export const CLONE_SEQUENCE = spliceBases(drawSequence(createRandom(7), 300), 147, 9, 'ATGTCTGAC');

/** CLONE_SEQUENCE with T changed to A at index 150, which is S2T in the gene. */
export const MUTANT_SEQUENCE = spliceBases(CLONE_SEQUENCE, 150, 1, 'A');

export const CLONE_REFERENCE = {
  name: 'pTest',
  sequence: CLONE_SEQUENCE,
  circular: false,
  features: [
    buildFeature('promoter', [[20, 80, 1]], { type: 'promoter' }),
    buildFeature('gene', [[147, 210, 1]]),
  ],
};

/** Returns what loading a saved check of `traces` would, without any storage. */
export function buildJudgedCheck(
  traces,
  reference: Reference = CLONE_REFERENCE,
  featureIndex = null,
): JudgedCheck {
  const body = runTaskSync(checkClone(traces, reference, DEFAULT_SETTINGS.mixedPeakShare));
  const sources = traces.map(({ id, name }) => ({
    kind: 'trace',
    id,
    name,
    fingerprint: '',
    status: 'current',
  }));
  const summary = summarizeCheck(body, reference, featureIndex);
  return {
    record: {
      id: 'check',
      name: 'clone',
      createdAt: 0,
      referenceId: 'reference',
      fingerprint: null,
      sources,
      summary,
      body,
    },
    reference: { ...reference, id: 'reference', createdAt: 0, isSaved: false },
    judgement: judgeClone(body, reference, featureIndex),
  };
}

/** Returns the fields of the check and of its judgement in one object. */
export function checkAndJudge(...parameters: Parameters<typeof buildJudgedCheck>) {
  const { record, judgement } = buildJudgedCheck(...parameters);
  return { ...record.body, ...judgement };
}
