import { getBaseMask, getCodeForMask } from '../sequence/iupac';
import type { TraceRead } from '../trace/traceRead';
import type { AllelePairFit } from './fitAllelePair';
import {
  scoreAllPeaks,
  scoreChannelPair,
  UNKNOWN_CHANNEL,
  type PeakEvidence,
} from './peakEvidence';
import { CHANNEL_COUNT } from './peakStatistics';
import { getExpectedChannel, getIndelEnd, type ReadTemplate } from './readTemplate';

/** The log odds needed for a base other than the reference's. A higher value hides real variants. */
const SUBSTITUTION_PENALTY = 1;
/** A variant within this many bases after the indel is part of the same event, and so in phase. */
const PHASED_LENGTH = 10;

/** Returns both alleles' bases for the read indexes below `fit.end`. */
export function callAlleleBases(
  read: TraceRead,
  evidence: PeakEvidence,
  template: ReadTemplate,
  fit: AllelePairFit,
): string[] {
  const [first, second] = fit.models;
  const mixedStart = Math.min(first.breakpoint, second.breakpoint, evidence.mixedIndex);
  const firstMasks: number[] = [];
  const secondMasks: number[] = [];
  for (let readIndex = 0; readIndex < mixedStart; readIndex++) {
    const { flag, isEdited } = read.origins[readIndex];
    const mask = getBaseMask(flag && !isEdited ? flag.iupac : read.bases[readIndex]);
    firstMasks.push(mask);
    secondMasks.push(mask);
  }
  for (let readIndex = mixedStart; readIndex < fit.end; readIndex++) {
    const { firstMask, secondMask } = callBasePair(
      evidence,
      readIndex,
      getExpectedChannel(template, first, readIndex),
      getExpectedChannel(template, second, readIndex),
    );
    firstMasks.push(firstMask);
    secondMasks.push(secondMask);
  }
  removeDistantPhase(firstMasks, secondMasks, fit);
  return [firstMasks, secondMasks].map(masks => masks.map(getCodeForMask).join(''));
}

/** Assigns the peaks at one base to the alleles. Equally good assignments give ambiguity codes. */
function callBasePair(
  evidence: PeakEvidence,
  readIndex: number,
  firstExpected: number,
  secondExpected: number,
) {
  const isReferenceBest =
    firstExpected !== UNKNOWN_CHANNEL &&
    secondExpected !== UNKNOWN_CHANNEL &&
    scoreChannelPair(evidence, readIndex, firstExpected, secondExpected) >
      scoreAllPeaks(evidence, readIndex) - SUBSTITUTION_PENALTY;
  if (isReferenceBest) return { firstMask: 1 << firstExpected, secondMask: 1 << secondExpected };

  const getPenalty = (channel: number, expected: number) =>
    channel === expected || expected === UNKNOWN_CHANNEL ? 0 : SUBSTITUTION_PENALTY;
  let best = { score: -Infinity, firstMask: 0, secondMask: 0 };
  for (let first = 0; first < CHANNEL_COUNT; first++) {
    for (let second = 0; second < CHANNEL_COUNT; second++) {
      const penalty = getPenalty(first, firstExpected) + getPenalty(second, secondExpected);
      const score = scoreChannelPair(evidence, readIndex, first, second) - penalty;
      if (score > best.score) best = { score, firstMask: 0, secondMask: 0 };
      if (score === best.score) {
        best.firstMask |= 1 << first;
        best.secondMask |= 1 << second;
      }
    }
  }
  return best;
}

/** Gives both alleles the same code at each reference base that lies far after the indels. */
function removeDistantPhase(firstMasks: number[], secondMasks: number[], fit: AllelePairFit): void {
  const [first, second] = fit.models;
  const offset = second.shift - first.shift;
  const start = Math.max(getIndelEnd(first), getIndelEnd(second) - offset) + PHASED_LENGTH;
  const end = Math.min(fit.end, fit.end - offset);
  for (let readIndex = start; readIndex < end; readIndex++) {
    const mask = firstMasks[readIndex] | secondMasks[readIndex + offset];
    firstMasks[readIndex] = mask;
    secondMasks[readIndex + offset] = mask;
  }
}
