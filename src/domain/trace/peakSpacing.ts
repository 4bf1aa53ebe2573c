/** The local spacing is the mean over this many bases on each side. */
const NEIGHBOR_COUNT = 4;

/** Returns the local distance between peaks at each base, in samples. Every value is at least 1. */
export function computePeakSpacings(peaks: readonly number[]): number[] {
  const lastPeakIndex = peaks.length - 1;
  return peaks.map((_, index) => {
    const firstIndex = index > NEIGHBOR_COUNT ? index - NEIGHBOR_COUNT : 0;
    const lastIndex =
      index + NEIGHBOR_COUNT < lastPeakIndex ? index + NEIGHBOR_COUNT : lastPeakIndex;
    const spacing = (peaks[lastIndex] - peaks[firstIndex]) / (lastIndex - firstIndex || 1);
    return spacing > 1 ? spacing : 1;
  });
}

/** Returns how far each peak's distance from the previous one is off the local spacing, 0 to 1. */
export function computeSpacingErrors(peaks: readonly number[]): number[] {
  return computePeakSpacings(peaks).map((spacing, index) =>
    index === 0 ? 0 : Math.min(1, Math.abs((peaks[index] - peaks[index - 1]) / spacing - 1)),
  );
}
