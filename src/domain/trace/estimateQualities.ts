import { BASES, isBase } from '../sequence/iupac';
import { RELIABLE_QUALITY } from '../sequence/read';
import type { MeasuredTrace } from './measuredTrace';
import { computeSpacingErrors } from './peakSpacing';

/**
 * A least-squares fit of ln Q to the instrument's qualities in 39 public reads. Each term is the
 * mean of a per-base measurement (0 is best, 1 is worst) over `radius` bases on either side.
 */
const INTERCEPT = 4.26;
const TERMS = [
  { measurement: 'secondaryRatios', radius: 1, weight: -0.96 },
  { measurement: 'secondaryRatios', radius: 10, weight: -1.57 },
  { measurement: 'spacingErrors', radius: 3, weight: -2.64 },
  { measurement: 'uncalledFlags', radius: 3, weight: -0.91 },
] as const;

const MAXIMUM_ESTIMATE = 60;

/** Dye blobs among a read's first calls look like clean peaks to every term above. */
const UNTRUSTED_START_LENGTH = 50;
const MAXIMUM_TRUSTED_RATIO = 0.5;

type PeakMeasurements = Pick<MeasuredTrace, 'calls' | 'peaks' | 'peakHeights'>;

/** Estimates a Phred quality for each call from the signal. See docs/methods/trimming.md. */
export function estimateQualities(trace: PeakMeasurements): number[] {
  const { calls, peaks, peakHeights } = trace;
  const measurements = {
    secondaryRatios: computeSecondaryRatios(peakHeights),
    spacingErrors: computeSpacingErrors(peaks),
    uncalledFlags: calls.split('').map(call => (call === 'N' ? 1 : 0)),
  };
  const logQuals = peaks.map(() => INTERCEPT);
  for (const { measurement, radius, weight } of TERMS) {
    computeMovingMeans(measurements[measurement], radius).forEach((mean, index) => {
      logQuals[index] += weight * mean;
    });
  }
  return logQuals.map((logQuality, index) => {
    const maximum = isTrustedCall(trace, index) ? MAXIMUM_ESTIMATE : RELIABLE_QUALITY - 1;
    return Math.min(maximum, Math.round(Math.exp(logQuality)));
  });
}

/** The fit averages over neighbours, so by itself it would rate an isolated miscall as reliable. */
function isTrustedCall({ calls, peakHeights }: PeakMeasurements, index: number): boolean {
  const call = calls[index];
  if (index < UNTRUSTED_START_LENGTH || !isBase(call)) return false;
  const heightLimit = MAXIMUM_TRUSTED_RATIO * peakHeights[call][index];
  return BASES.every(base => base === call || peakHeights[base][index] < heightLimit);
}

/** Returns the second-tallest channel's height over the tallest's, or 1 where there is no signal. */
function computeSecondaryRatios({ A, C, G, T }: MeasuredTrace['peakHeights']): number[] {
  return A.map((heightA, index) => {
    const tallerOfAC = Math.max(heightA, C[index]);
    const tallerOfGT = Math.max(G[index], T[index]);
    const tallest = Math.max(tallerOfAC, tallerOfGT);
    const second = Math.max(
      Math.min(tallerOfAC, tallerOfGT),
      Math.min(heightA, C[index]),
      Math.min(G[index], T[index]),
    );
    return tallest === 0 ? 1 : second / tallest;
  });
}

/** The window is shortened at either end of `values`. */
function computeMovingMeans(values: readonly number[], radius: number): number[] {
  const prefixSums = [0];
  values.forEach((value, index) => prefixSums.push(prefixSums[index] + value));
  return values.map((_, index) => {
    const start = index > radius ? index - radius : 0;
    const end = index + radius < values.length ? index + radius + 1 : values.length;
    return (prefixSums[end] - prefixSums[start]) / (end - start);
  });
}
