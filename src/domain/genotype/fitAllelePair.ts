import { BREAKPOINT_RADIUS, findShifts } from './findShifts';
import {
  scoreAllPeaks,
  scoreChannelPair,
  UNKNOWN_CHANNEL,
  type PeakEvidence,
} from './peakEvidence';
import { getExpectedChannel, type AlleleModel, type ReadTemplate } from './readTemplate';

/** A fully explained base adds 1 to a fit, and an unexplained one subtracts up to this much. */
const MAXIMUM_MISFIT_PENALTY = 2;
/** The fit ends once its score has fallen this far below its maximum. */
const MAXIMUM_SCORE_DROP = 20;
const MINIMUM_FIT_SCORE = 25;
/** The lead that the best pair of shifts needs over any other pair. */
const MINIMUM_SCORE_LEAD = 3;
/** Where the peaks fit both, one indel is more likely than two. */
const SECOND_INDEL_PENALTY = 6;
const BREAKPOINT_ROUND_COUNT = 2;

export type AlleleModelPair = readonly [AlleleModel, AlleleModel];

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
  const [best, runnerUp] = shifts
    .flatMap((firstShift, index) =>
      shifts
        .slice(index + 1)
        .map(secondShift => locateIndels(evidence, template, firstShift, secondShift)),
    )
    .map(models => measureFit(evidence, template, models))
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < MINIMUM_FIT_SCORE) return null;
  return runnerUp && best.score - runnerUp.score < MINIMUM_SCORE_LEAD ? null : best;
}

/** Optimises each allele's breakpoint in turn, with the other's held fixed. */
function locateIndels(
  evidence: PeakEvidence,
  template: ReadTemplate,
  firstShift: number,
  secondShift: number,
): AlleleModelPair {
  let first = { shift: firstShift, breakpoint: evidence.mixedIndex };
  let second = locateIndel(evidence, template, secondShift, first);
  if (firstShift === 0) return [{ ...second, shift: 0 }, second];
  for (let round = 0; round < BREAKPOINT_ROUND_COUNT; round++) {
    first = locateIndel(evidence, template, firstShift, second);
    second = locateIndel(evidence, template, secondShift, first);
  }
  return [first, second];
}

/** Slides the breakpoint along the read. Each step changes the expected base at two indexes. */
function locateIndel(
  evidence: PeakEvidence,
  template: ReadTemplate,
  shift: number,
  otherModel: AlleleModel,
): AlleleModel {
  const scoreBase = (model: AlleleModel, readIndex: number) =>
    scoreChannelPair(
      evidence,
      readIndex,
      getExpectedChannel(template, model, readIndex),
      getExpectedChannel(template, otherModel, readIndex),
    );
  const lastBreakpoint = Math.min(
    evidence.mixedIndex + BREAKPOINT_RADIUS,
    evidence.baseCount - Math.max(0, shift),
  );
  let model = { shift, breakpoint: Math.max(0, evidence.mixedIndex - BREAKPOINT_RADIUS) };
  let best = { model, score: 0 };
  let score = 0;
  while (model.breakpoint < lastBreakpoint) {
    const { breakpoint } = model;
    const nextModel = { shift, breakpoint: breakpoint + 1 };
    for (const readIndex of shift > 0 ? [breakpoint, breakpoint + shift] : [breakpoint]) {
      score += scoreBase(nextModel, readIndex) - scoreBase(model, readIndex);
    }
    model = nextModel;
    if (score >= best.score) best = { model, score };
  }
  return best.model;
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
