import { listVerdictReasons } from '../../../src/domain/cloneCheck/text/describeVerdict';
import {
  buildJudgedCheck,
  CLONE_REFERENCE,
  CLONE_SEQUENCE,
  MUTANT_SEQUENCE,
} from '../../../test/cloneChecks';
import { buildFeature } from '../../../test/referenceSamples';
import { spliceBases, substituteBase } from '../../../test/sequenceMutations';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

const REFERENCE = {
  ...CLONE_REFERENCE,
  features: [
    ...CLONE_REFERENCE.features,
    buildFeature('M13', [[140, 160, 1]], { type: 'primer_bind' }),
  ],
};

const listReasons = (readOptions, featureIndex = null) =>
  listVerdictReasons(
    buildJudgedCheck([buildTestTraceRecord(readOptions)], REFERENCE, featureIndex),
  );

test('names the confirmed features of a partly covered reference, coding ones first', () => {
  expect(listReasons({ calls: CLONE_SEQUENCE.slice(0, 250) })).toEqual([
    'Not covered: 251–300.',
    'Confirmed in gene, promoter.',
  ]);
});

test('names only the differing features of a reference that differs', () => {
  expect(listReasons({ calls: substituteBase(MUTANT_SEQUENCE, 250) }).at(-1)).toBe(
    'Differs in gene.',
  );
});

test('gives the verdict of the whole reference beside that of a feature', () => {
  expect(listReasons({ calls: MUTANT_SEQUENCE }, 0).at(-1)).toBe('Whole reference: differs.');
});

test('says when a confirmed clone has edited reads', () => {
  const edits = [{ baseIndex: 150, insertionOffset: 0, newBase: 'T' }];
  expect(listReasons({ calls: MUTANT_SEQUENCE, edits })).toContain('The reads include 1 edit.');
});

test('does not call a name confirmed while another feature of that name is not', () => {
  const features = [buildFeature('LTR', [[20, 50, 1]]), buildFeature('LTR', [[260, 290, 1]])];
  const traces = [buildTestTraceRecord({ calls: CLONE_SEQUENCE.slice(0, 250) })];
  expect(listVerdictReasons(buildJudgedCheck(traces, { ...REFERENCE, features }))).toEqual([
    'Not covered: 251–300.',
  ]);
});

test('says when a confirmed reference has ambiguity codes', () => {
  const sequence = spliceBases(CLONE_SEQUENCE, 150, 3, 'NNN');
  const traces = [buildTestTraceRecord({ calls: CLONE_SEQUENCE })];
  expect(listVerdictReasons(buildJudgedCheck(traces, { ...REFERENCE, sequence }))).toContain(
    'The reference leaves 3 bases open, as N or another code.',
  );
});
