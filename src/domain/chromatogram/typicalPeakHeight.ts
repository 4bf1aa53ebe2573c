import type { IndexRange } from '../sequence/indexRange';
import { RELIABLE_QUALITY } from '../sequence/read';
import type { MeasuredTrace } from '../trace/measuredTrace';

/** Peaks above this quantile, such as dye blobs, do not affect the vertical scale. */
const TYPICAL_QUANTILE = 0.75;
const MINIMUM_RELIABLE_PEAK_COUNT = 20;
/** Bounds the cost of sorting on a long read. */
const MAXIMUM_PEAK_COUNT = 250;
const LOCAL_RADIUS = 20;

/** Returns the signal height that sets the vertical scale. It is always positive. */
export function computeTypicalPeakHeight(
  trace: MeasuredTrace,
  callRange: IndexRange = { start: 0, end: trace.calls.length },
): number {
  const { A, C, G, T } = trace.peakHeights;
  const stride = Math.ceil((callRange.end - callRange.start) / MAXIMUM_PEAK_COUNT);
  const allHeights: number[] = [];
  const reliableHeights: number[] = [];
  for (let index = callRange.start; index < callRange.end; index += stride) {
    const height = Math.max(A[index], C[index], G[index], T[index]);
    if (height <= 0) continue;
    allHeights.push(height);
    if (trace.effectiveQuals[index] >= RELIABLE_QUALITY) reliableHeights.push(height);
  }
  const overallHeight = findQuantile(allHeights);
  // A long, faint tail of noise would otherwise push the readable peaks off the scale.
  return reliableHeights.length >= MINIMUM_RELIABLE_PEAK_COUNT
    ? Math.max(overallHeight, findQuantile(reliableHeights))
    : overallHeight;
}

function findQuantile(heights: number[]): number {
  heights.sort((first, second) => first - second);
  return heights[Math.floor(heights.length * TYPICAL_QUANTILE)] ?? 1;
}

/** The signal fades along a read, so an excerpt is scaled to the peaks around `baseIndex`. */
export function computeLocalPeakHeight(trace: MeasuredTrace, baseIndex: number): number {
  return computeTypicalPeakHeight(trace, {
    start: Math.max(0, baseIndex - LOCAL_RADIUS),
    end: Math.min(trace.calls.length, baseIndex + LOCAL_RADIUS + 1),
  });
}
