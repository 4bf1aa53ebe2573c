/** The local spacing is the mean over this many bases on each side. */
const NEIGHBOR_COUNT = 4;

/** Caps a spacing relative to the samples per base, so that damaged peaks cannot inflate the work. */
const MAXIMUM_SPACING_FACTOR = 4;

/** Returns the local distance between peaks at each base, in samples. Every value is at least 1. */
export function computePeakSpacings(peaks: readonly number[], sampleCount: number): number[] {
  const maximumSpacing = (MAXIMUM_SPACING_FACTOR * sampleCount) / peaks.length;
  return peaks.map((_, baseIndex) => {
    const firstIndex = Math.max(0, baseIndex - NEIGHBOR_COUNT);
    const lastIndex = Math.min(peaks.length - 1, baseIndex + NEIGHBOR_COUNT);
    const spacing = (peaks[lastIndex] - peaks[firstIndex]) / (lastIndex - firstIndex || 1);
    return Math.max(1, Math.min(spacing, maximumSpacing));
  });
}
