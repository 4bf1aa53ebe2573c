import { clamp } from '../math/clamp';
import { computeQuantile } from '../math/computeQuantile';
import { getBaseMask } from '../sequence/iupac';
import type { MeasuredTrace } from '../trace/measuredTrace';
import type { TraceRead } from '../trace/traceRead';
import { CHANNEL_COUNT, computeSignalShares } from './peakStatistics';

/** Stands for a base that the reference does not give: inserted, ambiguous or past its end. */
export const UNKNOWN_CHANNEL = -1;

const CALIBRATION_LENGTH = 60;
const BACKGROUND_QUANTILE = 0.9;
/** The median of the minor peaks, given that a quarter of the mixed bases have none. */
const MINOR_PEAK_QUANTILE = 0.6;
/** Keeps the threshold above the faint one-base shadow that an impure primer gives every peak. */
const MINIMUM_MINOR_SHARE = 0.25;
/** The bounds of the threshold, relative to a typical minor peak. */
const THRESHOLD_RATIO = { minimum: 0.25, maximum: 0.5 };
const SCORE_SLOPE = 3;
/** Scores saturate towards this bound, so that no single peak outweighs its neighbours. */
const MAXIMUM_SCORE = 7;
const UNKNOWN_BASE_PENALTY = Math.log(CHANNEL_COUNT);

export interface PeakEvidence {
  baseCount: number;
  /** The index in the read at which the mixed stretch starts. */
  mixedIndex: number;
  /** The log odds that a channel has a peak, indexed by `readIndex * CHANNEL_COUNT + channel`. */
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
  const { byChannel, second } = computeSignalShares(trace);
  const secondShares = read.origins.map(origin => second[origin.baseIndex]);
  const threshold = computePeakThreshold(secondShares, mixedIndex);
  const scores = new Float64Array(read.bases.length * CHANNEL_COUNT);
  read.origins.forEach(({ baseIndex, isEdited }, readIndex) => {
    const code = read.bases[readIndex];
    const editMask = isEdited && code !== 'N' ? getBaseMask(code) : 0;
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      const share = editMask
        ? (editMask >> channel) & 1
        : byChannel[baseIndex * CHANNEL_COUNT + channel];
      const score = SCORE_SLOPE * Math.log(share / threshold);
      scores[readIndex * CHANNEL_COUNT + channel] =
        MAXIMUM_SCORE * Math.tanh(score / MAXIMUM_SCORE);
    }
  });
  return { baseCount: read.bases.length, mixedIndex, scores };
}

/** Returns the geometric mean of a high background and a typical minor peak, within bounds. */
function computePeakThreshold(secondShares: readonly number[], mixedIndex: number): number {
  const cleanShares = secondShares.slice(Math.max(0, mixedIndex - CALIBRATION_LENGTH), mixedIndex);
  const mixedShares = secondShares.slice(mixedIndex, mixedIndex + CALIBRATION_LENGTH);
  const backgroundShare = computeQuantile(cleanShares, BACKGROUND_QUANTILE);
  const minorShare = Math.max(
    computeQuantile(mixedShares, MINOR_PEAK_QUANTILE),
    MINIMUM_MINOR_SHARE,
  );
  const ratio = Math.sqrt(backgroundShare / minorShare);
  return minorShare * clamp(ratio, THRESHOLD_RATIO.minimum, THRESHOLD_RATIO.maximum);
}

export function hasPeak({ scores }: PeakEvidence, readIndex: number, channel: number): boolean {
  return channel !== UNKNOWN_CHANNEL && scores[readIndex * CHANNEL_COUNT + channel] > 0;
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
