import { BASES, getBaseMask } from '../sequence/iupac';
import type { MeasuredTrace } from '../trace/measuredTrace';
import type { TraceRead } from '../trace/traceRead';
import { computeQuantile } from './peakStatistics';

/** A channel is an index in BASES. */
export const CHANNEL_COUNT = 4;
/** Stands for a base that the reference does not give: inserted, ambiguous or past its end. */
export const UNKNOWN_CHANNEL = -1;

/** A channel without an apex of its own may only be a neighbouring peak's flank. */
const FLANK_WEIGHT = 0.5;
const CALIBRATION_LENGTH = 60;
const SCORE_SLOPE = 3;
const MAXIMUM_SCORE = 5;
const UNKNOWN_BASE_PENALTY = Math.log(CHANNEL_COUNT);

/** Both arrays are indexed by `readIndex * CHANNEL_COUNT + channel`. */
export interface PeakEvidence {
  baseCount: number;
  /** The index in the read at which the mixed stretch starts. */
  mixedIndex: number;
  /** The channel's share of the signal at the base. */
  shares: Float64Array;
  /** The log odds that the channel has a peak at the base. */
  scores: Float64Array;
}

/**
 * Scores each channel at each base of `read`. The threshold for a peak lies between the background
 * before `mixedIndex` and the smaller peaks after it. An edited base has exactly the edit's peaks.
 */
export function buildPeakEvidence(
  trace: MeasuredTrace,
  read: TraceRead,
  mixedIndex: number,
): PeakEvidence {
  const shares = computeShares(trace, read);
  const threshold = computePeakThreshold(shares, mixedIndex);
  const scores = shares.map(share => {
    const score = SCORE_SLOPE * Math.log(share / threshold);
    return score > MAXIMUM_SCORE ? MAXIMUM_SCORE : Math.max(score, -MAXIMUM_SCORE);
  });
  read.origins.forEach(({ isEdited }, readIndex) => {
    if (!isEdited || read.bases[readIndex] === 'N') return;
    const editMask = getBaseMask(read.bases[readIndex]);
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      scores[readIndex * CHANNEL_COUNT + channel] =
        editMask & (1 << channel) ? MAXIMUM_SCORE : -MAXIMUM_SCORE;
    }
  });
  return { baseCount: read.bases.length, mixedIndex, shares, scores };
}

function computeShares({ peakHeights, apexMasks }: MeasuredTrace, read: TraceRead): Float64Array {
  const heightsByChannel = BASES.map(base => peakHeights[base]);
  const { A, C, G, T } = peakHeights;
  const shares = new Float64Array(read.bases.length * CHANNEL_COUNT);
  read.origins.forEach(({ baseIndex }, readIndex) => {
    const totalHeight = A[baseIndex] + C[baseIndex] + G[baseIndex] + T[baseIndex] || 1;
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      const weight = apexMasks[baseIndex] & (1 << channel) ? 1 : FLANK_WEIGHT;
      shares[readIndex * CHANNEL_COUNT + channel] =
        (weight * heightsByChannel[channel][baseIndex]) / totalHeight;
    }
  });
  return shares;
}

function computePeakThreshold(shares: Float64Array, mixedIndex: number): number {
  const listSecondShares = (start: number) => {
    const end = Math.min(start + CALIBRATION_LENGTH, shares.length / CHANNEL_COUNT);
    const secondShares: number[] = [];
    for (let readIndex = Math.max(0, start); readIndex < end; readIndex++) {
      const offset = readIndex * CHANNEL_COUNT;
      secondShares.push(shares.slice(offset, offset + CHANNEL_COUNT).sort()[CHANNEL_COUNT - 2]);
    }
    return secondShares;
  };
  const backgroundShare = computeQuantile(listSecondShares(mixedIndex - CALIBRATION_LENGTH), 0.9);
  const minorShare = computeQuantile(listSecondShares(mixedIndex), 0.6) || 1;
  const geometricMean = Math.sqrt(backgroundShare * minorShare);
  return Math.min(Math.max(geometricMean, 0.25 * minorShare), 0.5 * minorShare);
}

/** Returns the log odds that two alleles' channels, either of which may be unknown, are the peaks. */
export function scoreChannelPair(
  evidence: PeakEvidence,
  readIndex: number,
  firstChannel: number,
  secondChannel: number,
): number {
  if (firstChannel !== UNKNOWN_CHANNEL && secondChannel !== UNKNOWN_CHANNEL) {
    const { scores } = evidence;
    const offset = readIndex * CHANNEL_COUNT;
    const secondScore = firstChannel === secondChannel ? 0 : scores[offset + secondChannel];
    return scores[offset + firstChannel] + secondScore;
  }
  const otherChannel = firstChannel === UNKNOWN_CHANNEL ? secondChannel : firstChannel;
  let bestScore = -Infinity;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    bestScore = Math.max(bestScore, scoreChannelPair(evidence, readIndex, channel, otherChannel));
  }
  return bestScore - UNKNOWN_BASE_PENALTY;
}

/** Returns the score of an explanation that names every peak at the base and nothing else. */
export function scoreAllPeaks({ scores }: PeakEvidence, readIndex: number): number {
  let total = 0;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
    const score = scores[readIndex * CHANNEL_COUNT + channel];
    if (score > 0) total += score;
  }
  return total;
}
