import type { IndexRange } from '../sequence/indexRange';
import type { Orientation } from '../sequence/read';
import { BREAKPOINT_RADIUS } from './findShifts';
import { scoreChannelPair, type PeakEvidence } from './peakEvidence';
import {
  getExpectedChannel,
  type AlleleModel,
  type AlleleModelPair,
  type ReadTemplate,
} from './readTemplate';

const ROUND_COUNT = 2;
/** Scores closer than this differ only by rounding. */
const SCORE_EPSILON = 1e-6;
/** Added to every score, these act like a threshold for a peak of about 1.6, 1 and 0.5 times. */
const SCORE_OFFSETS = [-1.5, 0, 2];

/** Optimises each allele's breakpoint in turn, with the other's held fixed. */
export function locateIndels(
  evidence: PeakEvidence,
  template: ReadTemplate,
  firstShift: number,
  secondShift: number,
): AlleleModelPair {
  const locateIndel = (shift: number, otherModel: AlleleModel) => ({
    shift,
    breakpoint: findBestBreakpoints(evidence, template, shift, otherModel).end - 1,
  });
  let first = { shift: firstShift, breakpoint: evidence.mixedIndex };
  let second = locateIndel(secondShift, first);
  if (firstShift === 0) return [{ ...second, shift: 0 }, second];
  for (let round = 0; round < ROUND_COUNT; round++) {
    first = locateIndel(firstShift, second);
    second = locateIndel(secondShift, first);
  }
  return [first, second];
}

/** True when the breakpoint that is leftmost on the reference does not depend on a doubtful peak. */
export function isBreakpointStable(
  evidence: PeakEvidence,
  template: ReadTemplate,
  [model, otherModel]: readonly [AlleleModel, AlleleModel],
  orientation: Orientation,
): boolean {
  if (model.shift === 0) return true;
  const breakpoints = SCORE_OFFSETS.map(offset => {
    const scores = evidence.scores.map(score => score + offset);
    const best = findBestBreakpoints({ ...evidence, scores }, template, model.shift, otherModel);
    return orientation === 'fwd' ? best.start : best.end;
  });
  return new Set(breakpoints).size === 1;
}

/**
 * Slides the breakpoint along the read. A step changes the expected base at each end of the indel
 * only. Beside a repeat, several breakpoints give the same allele and so the same score.
 */
function findBestBreakpoints(
  evidence: PeakEvidence,
  template: ReadTemplate,
  shift: number,
  otherModel: AlleleModel,
): IndexRange {
  const scoreBase = (breakpoint: number, readIndex: number) =>
    scoreChannelPair(
      evidence,
      readIndex,
      getExpectedChannel(template, { shift, breakpoint }, readIndex),
      getExpectedChannel(template, otherModel, readIndex),
    );
  const { mixedIndex, baseCount } = evidence;
  const firstBreakpoint = Math.max(0, mixedIndex - BREAKPOINT_RADIUS);
  const lastBreakpoint = Math.min(mixedIndex + BREAKPOINT_RADIUS, baseCount - Math.max(0, shift));
  const best = { start: firstBreakpoint, end: firstBreakpoint + 1 };
  let bestScore = 0;
  let score = 0;
  for (let breakpoint = firstBreakpoint + 1; breakpoint <= lastBreakpoint; breakpoint++) {
    const previous = breakpoint - 1;
    for (const readIndex of shift > 0 ? [previous, previous + shift] : [previous]) {
      score += scoreBase(breakpoint, readIndex) - scoreBase(previous, readIndex);
    }
    if (score > bestScore + SCORE_EPSILON) {
      bestScore = score;
      best.start = breakpoint;
    }
    if (score > bestScore - SCORE_EPSILON) best.end = breakpoint + 1;
  }
  return best;
}
