import type { IndexRange } from '../sequence/indexRange';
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

/** Consecutive breakpoints with one score. Beside a repeat, they all give the same allele. */
export interface BreakpointRun extends IndexRange {
  score: number;
}

/** Optimises each allele's breakpoint in turn, with the other's held fixed. */
export function locateIndels(
  evidence: PeakEvidence,
  template: ReadTemplate,
  firstShift: number,
  secondShift: number,
): AlleleModelPair {
  const locateIndel = (shift: number, otherModel: AlleleModel) => ({
    shift,
    breakpoint: rankBreakpoints(evidence, template, shift, otherModel)[0].end - 1,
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

/**
 * Slides the breakpoint along the read, and lists the results best first. A step changes the
 * expected base at each end of the indel only.
 */
export function rankBreakpoints(
  evidence: PeakEvidence,
  template: ReadTemplate,
  shift: number,
  otherModel: AlleleModel,
): BreakpointRun[] {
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
  const runs = [{ start: firstBreakpoint, end: firstBreakpoint + 1, score: 0 }];
  let score = 0;
  for (let breakpoint = firstBreakpoint + 1; breakpoint <= lastBreakpoint; breakpoint++) {
    const previous = breakpoint - 1;
    for (const readIndex of shift > 0 ? [previous, previous + shift] : [previous]) {
      score += scoreBase(breakpoint, readIndex) - scoreBase(previous, readIndex);
    }
    const lastRun = runs[runs.length - 1];
    if (Math.abs(score - lastRun.score) < SCORE_EPSILON) lastRun.end++;
    else runs.push({ start: breakpoint, end: breakpoint + 1, score });
  }
  return runs.sort((first, second) => second.score - first.score);
}
