import { findShifts } from './findShifts';
import { locateIndels } from './locateIndels';
import {
  hasPeak,
  scoreAllPeaks,
  scoreChannelPair,
  UNKNOWN_CHANNEL,
  type PeakEvidence,
} from './peakEvidence';
import { getExpectedChannel, type AlleleModelPair, type ReadTemplate } from './readTemplate';

/** A fully explained base adds 1 to a fit, and an unexplained one subtracts up to this much. */
const MAXIMUM_MISFIT_PENALTY = 2;
/** The fit ends once its score has fallen this far below its maximum. */
const MAXIMUM_SCORE_DROP = 20;
const MINIMUM_FIT_SCORE = 25;
/** Bases on which the alleles agree add to the score, yet fit a single template just as well. */
const MINIMUM_DOUBLE_PEAK_COUNT = 15;
/** The lead that the best pair of shifts needs over any other pair. */
const MINIMUM_SCORE_LEAD = 3;
/** Where the peaks fit both, one indel is more likely than two. */
const SECOND_INDEL_PENALTY = 6;

export interface AllelePairFit {
  models: AlleleModelPair;
  /** The index in the read at which the two alleles stop explaining the peaks. */
  end: number;
  score: number;
}

/** Returns the one pair of alleles that explains the mixed peaks, or null for none or several. */
export function fitAllelePair(
  evidence: PeakEvidence,
  template: ReadTemplate,
): AllelePairFit | null {
  const shifts = findShifts(evidence, template).sort(
    (first, second) => Math.abs(first) - Math.abs(second),
  );
  const [best, ...others] = shifts
    .flatMap((firstShift, index) =>
      shifts
        .slice(index + 1)
        .map(secondShift => locateIndels(evidence, template, firstShift, secondShift)),
    )
    .map(models => measureFit(evidence, template, models))
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < MINIMUM_FIT_SCORE) return null;
  if (countDoublePeaks(evidence, template, best) < MINIMUM_DOUBLE_PEAK_COUNT) return null;
  return others.every(other => measureLead(best, other) >= MINIMUM_SCORE_LEAD) ? best : null;
}

/**
 * Inserted bases add nothing to a score. Without credit for them, a deletion in a tandem repeat
 * would beat an insertion that fits the peaks equally well.
 */
function measureLead(best: AllelePairFit, other: AllelePairFit): number {
  const countInsertedBases = ({ models }: AllelePairFit) =>
    Math.max(0, ...models.map(model => model.shift));
  const credit = Math.max(0, countInsertedBases(other) - countInsertedBases(best));
  return best.score - (other.score + credit);
}

/** Follows both alleles from the first indel for as long as they explain the peaks. */
function measureFit(
  evidence: PeakEvidence,
  template: ReadTemplate,
  models: AlleleModelPair,
): AllelePairFit {
  const [first, second] = models;
  const start = Math.min(first.breakpoint, second.breakpoint, evidence.mixedIndex);
  let score = first.shift === 0 ? 0 : -SECOND_INDEL_PENALTY;
  const fit = { models, end: start, score };
  for (let readIndex = start; readIndex < evidence.baseCount; readIndex++) {
    const firstChannel = getExpectedChannel(template, first, readIndex);
    const secondChannel = getExpectedChannel(template, second, readIndex);
    if (firstChannel === UNKNOWN_CHANNEL || secondChannel === UNKNOWN_CHANNEL) continue;
    const misfit =
      scoreAllPeaks(evidence, readIndex) -
      scoreChannelPair(evidence, readIndex, firstChannel, secondChannel);
    score += Math.max(1 - misfit, -MAXIMUM_MISFIT_PENALTY);
    if (score > fit.score) {
      fit.score = score;
      fit.end = readIndex + 1;
    } else if (fit.score - score > MAXIMUM_SCORE_DROP) {
      break;
    }
  }
  return fit;
}

/** Counts the bases of `fit` at which the alleles differ and each has its peak. */
function countDoublePeaks(
  evidence: PeakEvidence,
  template: ReadTemplate,
  fit: AllelePairFit,
): number {
  const [first, second] = fit.models;
  let count = 0;
  for (
    let readIndex = Math.min(first.breakpoint, second.breakpoint);
    readIndex < fit.end;
    readIndex++
  ) {
    const firstChannel = getExpectedChannel(template, first, readIndex);
    const secondChannel = getExpectedChannel(template, second, readIndex);
    const hasBothPeaks =
      hasPeak(evidence, readIndex, firstChannel) && hasPeak(evidence, readIndex, secondChannel);
    if (firstChannel !== secondChannel && hasBothPeaks) count++;
  }
  return count;
}
