import { listAlignmentColumns } from '../alignment/alignmentColumns';
import type { AlignedTrace } from '../genotype/mixedSites';
import { wrapIndex } from '../sequence/circularRanges';
import { containsIndex } from '../sequence/indexRange';
import { isBase } from '../sequence/iupac';
import type { TraceRead } from '../trace/traceRead';
import { CHANCE_MATCH_LENGTH, listMismatchedEnds } from './alignedSpan';

/** What one read shows at one reference base. */
export interface Observation {
  /** An IUPAC code on the reference's strand, or GAP. */
  code: string;
  /** From `effectiveQuals`. A gap has the lower of its two neighbours'. */
  quality: number;
  isFlagged: boolean;
  /** True beside an unaligned end, within CHANCE_MATCH_LENGTH columns. */
  mayBeChanceMatch: boolean;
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
  const anchoredColumns = {
    start: mismatchedSides.includes('left') ? CHANCE_MATCH_LENGTH : 0,
    end: alignment.readRow.length - (mismatchedSides.includes('right') ? CHANCE_MATCH_LENGTH : 0),
  };
  let previousReadIndex = 0;
  listAlignmentColumns(alignment).forEach(({ referenceIndex, readIndex }, column) => {
    previousReadIndex = readIndex ?? previousReadIndex;
    if (referenceIndex === null) return;
    const nextReadIndex = readIndex ?? previousReadIndex + readStep;
    observations.push({
      code: alignment.readRow[column],
      quality: Math.min(read.effectiveQuals[previousReadIndex], read.effectiveQuals[nextReadIndex]),
      isFlagged: readIndex !== null && hasOpenFlag(read, readIndex),
      mayBeChanceMatch: !containsIndex(anchoredColumns, column),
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
