import type { IndexRange } from '../sequence/indexRange';
import { scaleProgress, type Task } from '../tasks/task';
import { buildGappedRows } from './alignmentPath';
import { findBestPath } from './search/findBestPath';
import { buildWordIndex } from './search/wordIndex';

/** At least one range starts at 0, and at least one ends at the end of its sequence. */
export interface Overlap {
  score: number;
  firstRange: IndexRange;
  secondRange: IndexRange;
  /** The bases of each range with GAP in the gaps, which sit leftmost. Overhangs are left out. */
  firstRow: string;
  secondRow: string;
}

/**
 * Aligns two sequences as they are given, with free end gaps: either may overhang either end, or
 * lie inside the other. Returns null when no overlap reaches `minimumScore`, which must be positive.
 */
export function* alignOverlap(
  first: string,
  second: string,
  minimumScore: number,
): Task<Overlap | null> {
  const index = yield* scaleProgress(buildWordIndex(first), 0, 0);
  const range = { start: 0, end: first.length };
  const path = yield* findBestPath([second], { mode: 'overlap', index, range }, minimumScore);
  if (!path) return null;
  const { referenceRow, readRow } = buildGappedRows(
    path.runs,
    second.slice(path.readStart, path.readEnd),
    first.slice(path.referenceStart, path.referenceEnd),
  );
  return {
    score: path.score,
    firstRange: { start: path.referenceStart, end: path.referenceEnd },
    secondRange: { start: path.readStart, end: path.readEnd },
    firstRow: referenceRow,
    secondRow: readRow,
  };
}
