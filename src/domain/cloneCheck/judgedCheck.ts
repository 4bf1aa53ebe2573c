import type { Reference, ReferenceRecord } from '../reference/reference';
import type { CloneCheckRecord, CloneCheckSummary } from '../results/cloneCheckRecord';
import type { ResolvedSource } from '../results/savedResult';
import type { CheckedRead, CloneCheck } from './cloneCheck';
import { judgeClone, type Judgement } from './judgeClone';

/** A saved check with all that its screens and exports need. */
export interface JudgedCheck {
  record: CloneCheckRecord;
  reference: ReferenceRecord;
  judgement: Judgement;
}

/** Joins a read's findings with its current name and status. */
export function getNamedRead(
  { sources, body }: CloneCheckRecord,
  traceId: string,
): CheckedRead & ResolvedSource {
  const index = sources.findIndex(source => source.id === traceId);
  return { ...body.reads[index], ...sources[index] };
}

export function summarizeCheck(
  check: CloneCheck,
  reference: Reference,
  featureIndex: number | null,
): CloneCheckSummary {
  const judgement = judgeClone(check, reference, featureIndex);
  return {
    verdict: judgement.verdict,
    featureIndex,
    scopeName: formatScopeName(judgement, reference),
  };
}

export function formatScopeName({ feature }: Judgement, reference: Reference): string {
  return feature ? `${feature.name} in ${reference.name}` : reference.name;
}

export function listRemainingTraceIds({ sources }: CloneCheckRecord): string[] {
  return sources.filter(source => source.status !== 'deleted').map(source => source.id);
}
