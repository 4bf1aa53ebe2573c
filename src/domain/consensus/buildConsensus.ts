import { alignOverlap, type Overlap } from '../alignment/alignOverlap';
import { runTaskSync, scaleProgress, type Task } from '../tasks/task';
import { mapRoles, READ_ROLES, type Consensus, type ConsensusRefusal } from './consensus';
import { mergeAlignedReads } from './mergeAlignedReads';
import { createOrientedRead, type ConsensusRead } from './orientedRead';
import { measureAgreement, suggestsDifferentSamples } from './overlapAgreement';
import { listIrregularColumns } from './overlapColumns';

export const MINIMUM_OVERLAP_LENGTH = 20;

/** Length alone is not evidence: unrelated reads can align over 20 columns with a low score. */
const MINIMUM_OVERLAP_SCORE = 30;

export interface ConsensusOptions {
  /** "Merge anyway": merges reads that look like different samples, and sets `isForced`. */
  allowDifferentSamples?: boolean;
}

/** Merges a read pair, or returns why not. `reverse` is given as sequenced, not complemented. */
export function buildConsensus(
  forward: ConsensusRead,
  reverse: ConsensusRead,
  qualityGap: number,
  options: ConsensusOptions = {},
): Consensus | ConsensusRefusal {
  return runTaskSync(buildConsensusTask(forward, reverse, qualityGap, options));
}

export function* buildConsensusTask(
  forward: ConsensusRead,
  reverse: ConsensusRead,
  qualityGap: number,
  { allowDifferentSamples = false }: ConsensusOptions,
): Task<Consensus | ConsensusRefusal> {
  const oriented = mapRoles(role => createOrientedRead({ forward, reverse }[role], role));
  const emptyRole = READ_ROLES.find(role => oriented[role].bases === '');
  if (emptyRole) return { status: 'noUsableSequence', role: emptyRole };

  const overlap = yield* scaleProgress(findOverlap(forward.bases, oriented.reverse.bases), 0, 0.5);
  if (!overlap) {
    const directOverlap = yield* scaleProgress(findOverlap(forward.bases, reverse.bases), 0.5, 1);
    return { status: directOverlap ? 'sameStrand' : 'noOverlap' };
  }

  const reads = {
    forward: { ...oriented.forward, range: overlap.firstRange, row: overlap.firstRow },
    reverse: { ...oriented.reverse, range: overlap.secondRange, row: overlap.secondRow },
  };
  const irregularColumns = listIrregularColumns(reads);
  const agreement = measureAgreement(reads, irregularColumns);
  const isForced = suggestsDifferentSamples(agreement);
  if (isForced && !allowDifferentSamples) return { status: 'differentSamples', ...agreement };

  // A missing quality is stored as 0 but means unknown, so it must not lose to a measured one.
  const readHasQualities = mapRoles(role => reads[role].hasQualities);
  const areQualitiesComparable = readHasQualities.forward && readHasQualities.reverse;
  return {
    status: 'merged',
    ...mergeAlignedReads(reads, irregularColumns, areQualitiesComparable ? qualityGap : Infinity),
    ...agreement,
    overlap: overlap.firstRow.length,
    hasQualities: readHasQualities.forward || readHasQualities.reverse,
    readHasQualities,
    isForced,
  };
}

function* findOverlap(first: string, second: string): Task<Overlap | null> {
  const overlap = yield* alignOverlap(first, second, MINIMUM_OVERLAP_SCORE);
  return overlap && overlap.firstRow.length >= MINIMUM_OVERLAP_LENGTH ? overlap : null;
}
