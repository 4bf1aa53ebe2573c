import type { Alignment, SequenceChange } from '../alignment/alignment';
import { wrapIndex } from '../sequence/circularRanges';
import type { IndexRange } from '../sequence/indexRange';
import { GAP, isBase } from '../sequence/iupac';
import type { AlignedAllele } from './alignAllele';
import type { Allele } from './genotype';
import { rankBreakpoints, type BreakpointRun } from './locateIndels';
import type { PeakEvidence } from './peakEvidence';
import type { AlleleModel, Anchor, ReadTemplate } from './readTemplate';

/** Added to every score, these act like a threshold for a peak of about 1.6 and 0.5 times. */
const SCORE_OFFSETS = [-1.5, 2];
/** In log odds. A single position needs this lead over the next best. */
const MINIMUM_SCORE_LEAD = 1.5;
/** In log odds. The bounds hold each position that scores within this much of the best. */
const MAXIMUM_SCORE_DEFICIT = 4;
const AMBIGUITY_RADIUS = 5;
const DIFFERENCE_RADIUS = 20;
const MAXIMUM_NEARBY_DIFFERENCE_COUNT = 3;

interface SplitContext {
  evidence: PeakEvidence;
  template: ReadTemplate;
  anchor: Anchor;
}

/** Computes `Allele.refPosBounds`. */
export function boundIndelPosition(
  { shift, indels, alignment }: AlignedAllele,
  otherModel: AlleleModel,
  { evidence, template, anchor }: SplitContext,
): Allele['refPosBounds'] {
  if (shift === 0) return null;
  const { refPos } = indels[0];
  // The shorter way round, since the candidates may lie on both sides of a circle's origin.
  const halfLength = Math.floor(alignment.referenceLength / 2);
  const getDisplacement = (breakpoints: IndexRange) =>
    wrapIndex(
      toRefPos(breakpoints, shift, anchor) - refPos + halfLength,
      alignment.referenceLength,
    ) - halfLength;

  const rankWithOffset = (offset: number) => {
    const scores = evidence.scores.map(score => score + offset);
    return rankBreakpoints({ ...evidence, scores }, template, shift, otherModel);
  };
  const ranking = rankBreakpoints(evidence, template, shift, otherModel);
  const rankings = [ranking, ...SCORE_OFFSETS.map(rankWithOffset)];
  const listDisplacements = (runs: BreakpointRun[], scoreDeficit: number) =>
    runs.filter(run => runs[0].score - run.score <= scoreDeficit).map(getDisplacement);

  const margin = Math.max(...indels.map(indel => getContextMargin(alignment, indel)));
  const isCertain =
    margin === 0 &&
    listDisplacements(ranking, MINIMUM_SCORE_LEAD).length === 1 &&
    rankings.every(([best]) => getDisplacement(best) === 0);
  if (isCertain) return null;

  const displacements = rankings.flatMap(runs => listDisplacements(runs, MAXIMUM_SCORE_DEFICIT));
  return [
    refPos + Math.min(0, ...displacements) - margin,
    refPos + Math.max(0, ...displacements) + margin,
  ];
}

/** Returns the `refPos` of the indel at the one of `breakpoints` that is leftmost on the reference. */
function toRefPos(breakpoints: IndexRange, shift: number, anchor: Anchor): number {
  const deletedCount = Math.max(0, -shift);
  const precedingBaseCount =
    anchor.orientation === 'fwd'
      ? anchor.referenceIndex + (breakpoints.start - anchor.readIndex)
      : anchor.referenceIndex + 1 - (breakpoints.end - 1 - anchor.readIndex) - deletedCount;
  return shift < 0 ? precedingBaseCount + 1 : precedingBaseCount;
}

/**
 * Returns how far the bases around `indel` may have moved it. Several differences suggest two
 * events, which one gap describes only roughly. An ambiguity code fits on either side of a gap.
 */
function getContextMargin({ referenceRow, diffs }: Alignment, indel: SequenceChange): number {
  const start = indel.column;
  const end = start + indel.columnCount;
  const differenceDistances = diffs
    .map(({ column }) => Math.max(start - column, column - end + 1))
    .filter(distance => distance > 0 && distance <= DIFFERENCE_RADIUS);
  if (differenceDistances.length > MAXIMUM_NEARBY_DIFFERENCE_COUNT) {
    return Math.max(...differenceDistances);
  }
  const context = referenceRow.slice(Math.max(0, start - AMBIGUITY_RADIUS), end + AMBIGUITY_RADIUS);
  const isAmbiguous = [...(context + indel.read)].some(code => code !== GAP && !isBase(code));
  return isAmbiguous ? AMBIGUITY_RADIUS : 0;
}
