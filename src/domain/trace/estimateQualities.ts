import type { MeasuredTrace } from './measuredTrace';

type PeakMeasurements = Pick<MeasuredTrace, 'calls' | 'peaks' | 'peakHeights' | 'apexMasks'>;

/** Estimates a Phred quality for each call from its peak's purity and spacing. */
export function estimateQualities(trace: PeakMeasurements, spacings: readonly number[]): number[] {
  const { A, C, G, T } = trace.peakHeights;
  return trace.peaks.map((peak, index) => {
    if (trace.calls[index] === 'N') return 0;
    const [first, second] = [A[index], C[index], G[index], T[index]].sort((a, b) => b - a);
    const gap = index > 0 ? peak - trace.peaks[index - 1] : spacings[index];
    const penalty = (first > 0 ? second / first : 1) + Math.abs(gap / spacings[index] - 1) / 2;
    return Math.round(55 * Math.exp(-2.5 * penalty));
  });
}
