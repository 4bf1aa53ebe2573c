import { computeQuantile } from '../math/computeQuantile';
import { getRangeLength, type IndexRange } from '../sequence/indexRange';
import type { MeasuredTrace } from '../trace/measuredTrace';
import type { TraceRecord } from '../trace/traceRecord';

/** Peaks above this quantile, such as dye blobs, do not affect the vertical scale. */
const TYPICAL_QUANTILE = 0.75;
const MINIMUM_KEPT_COUNT = 20;
/** Bounds the cost of sorting on a long read. */
const MAXIMUM_PEAK_COUNT = 250;
const LOCAL_RADIUS = 30;

/** Returns the signal height that sets the vertical scale: that of the kept peaks, if enough exist. */
export function computeTypicalPeakHeight(trace: TraceRecord): number {
  const hasKeptPeaks = getRangeLength(trace.keptRange) >= MINIMUM_KEPT_COUNT;
  return findQuantileHeight(
    trace,
    hasKeptPeaks ? trace.keptRange : { start: 0, end: trace.calls.length },
  );
}

/** The signal fades along a read, so an excerpt is scaled to the peaks around `baseIndex`. */
export function computeLocalPeakHeight(trace: MeasuredTrace, baseIndex: number): number {
  return findQuantileHeight(trace, {
    start: Math.max(0, baseIndex - LOCAL_RADIUS),
    end: Math.min(trace.calls.length, baseIndex + LOCAL_RADIUS + 1),
  });
}

/** Returns 1 when `callRange` has no signal, so the result is always a valid divisor. */
function findQuantileHeight(trace: MeasuredTrace, callRange: IndexRange): number {
  const { A, C, G, T } = trace.peakHeights;
  const stride = Math.ceil(getRangeLength(callRange) / MAXIMUM_PEAK_COUNT);
  const heights: number[] = [];
  for (let index = callRange.start; index < callRange.end; index += stride) {
    const height = Math.max(A[index], C[index], G[index], T[index]);
    if (height > 0) heights.push(height);
  }
  return computeQuantile(heights, TYPICAL_QUANTILE) || 1;
}
