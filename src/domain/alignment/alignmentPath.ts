import { GAP } from '../sequence/iupac';

/** 'pair' consumes a base of each sequence, 'ins' of the read only, 'del' of the reference only. */
export type PathOperation = 'pair' | 'ins' | 'del';

export interface PathRun {
  operation: PathOperation;
  length: number;
}

/** A route through the score matrix. Read indexes are on the strand that was aligned. */
export interface AlignmentPath {
  readStart: number;
  readEnd: number;
  referenceStart: number;
  referenceEnd: number;
  runs: PathRun[];
}

export interface ScoredPath extends AlignmentPath {
  score: number;
}

export interface GappedRows {
  referenceRow: string;
  readRow: string;
}

/** `readBases` and `referenceBases` are exactly the bases that `runs` consume. */
export function buildGappedRows(
  runs: readonly PathRun[],
  readBases: string,
  referenceBases: string,
): GappedRows {
  return {
    referenceRow: insertGaps(referenceBases, runs, 'ins'),
    readRow: insertGaps(readBases, runs, 'del'),
  };
}

function insertGaps(bases: string, runs: readonly PathRun[], gapOperation: PathOperation): string {
  let row = '';
  let baseIndex = 0;
  for (const { operation, length } of runs) {
    if (operation === gapOperation) {
      row += GAP.repeat(length);
    } else {
      row += bases.slice(baseIndex, baseIndex + length);
      baseIndex += length;
    }
  }
  return row;
}

export function shiftPath(
  path: ScoredPath,
  readOffset: number,
  referenceOffset: number,
): ScoredPath {
  return {
    score: path.score,
    readStart: path.readStart + readOffset,
    readEnd: path.readEnd + readOffset,
    referenceStart: path.referenceStart + referenceOffset,
    referenceEnd: path.referenceEnd + referenceOffset,
    runs: path.runs,
  };
}
