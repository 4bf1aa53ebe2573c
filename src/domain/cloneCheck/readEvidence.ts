import { listAlignmentColumns } from '../alignment/alignmentColumns';
import type { AlignedTrace } from '../genotype/mixedSites';
import { wrapIndex } from '../sequence/circularRanges';
import { isBase } from '../sequence/iupac';
import type { TraceRead } from '../trace/traceRead';
import { listMismatchedEnds } from './alignedSpan';

/** What one read shows at one reference base. */
export interface Observation {
  /** An IUPAC code on the reference's strand, or GAP. */
  code: string;
  /** From `effectiveQuals`. A gap has the lower of its two neighbours'. */
  quality: number;
  isFlagged: boolean;
  /** The number of columns between this one and the nearest unaligned end, or Infinity. */
  unalignedEndDistance: number;
}

export interface ReadEvidence extends AlignedTrace {
  /** The reference index of `observations[0]`. */
  start: number;
  /** One for each reference base of the aligned span, for one turn of a circle at most. */
  observations: Observation[];
}

export function collectEvidence(aligned: AlignedTrace): ReadEvidence {
  const { read, alignment } = aligned;
  const readStep = alignment.orientation === 'fwd' ? 1 : -1;
  const observations: Observation[] = [];
  const mismatchedSides = listMismatchedEnds(alignment).map(end => end.side);
  const leftEndColumn = mismatchedSides.includes('left') ? 0 : -Infinity;
  const rightEndColumn = mismatchedSides.includes('right')
    ? alignment.readRow.length - 1
    : Infinity;
  let previousReadIndex = 0;
  listAlignmentColumns(alignment).forEach(({ referenceIndex, readIndex }, column) => {
    previousReadIndex = readIndex ?? previousReadIndex;
    if (referenceIndex === null) return;
    const nextReadIndex = readIndex ?? previousReadIndex + readStep;
    observations.push({
      code: alignment.readRow[column],
      quality: Math.min(read.effectiveQuals[previousReadIndex], read.effectiveQuals[nextReadIndex]),
      isFlagged: readIndex !== null && hasOpenFlag(read, readIndex),
      unalignedEndDistance: Math.min(column - leftEndColumn, rightEndColumn - column),
    });
  });
  return {
    ...aligned,
    start: alignment.referenceRanges[0].start,
    observations: observations.slice(0, alignment.referenceLength),
  };
}

/** An edit to A, C, G or T clears the base's flag. An edit to an ambiguity code does not. */
function hasOpenFlag(read: TraceRead, readIndex: number): boolean {
  const { flag, isEdited } = read.origins[readIndex];
  return flag !== null && !(isEdited && isBase(read.bases[readIndex]));
}

/** Returns undefined outside the read. `referenceIndex` may lie past either end of a circle. */
export function getObservation(
  evidence: ReadEvidence,
  referenceIndex: number,
): Observation | undefined {
  const offset = wrapIndex(referenceIndex - evidence.start, evidence.alignment.referenceLength);
  return evidence.observations[offset];
}
