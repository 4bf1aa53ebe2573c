import { RELIABLE_QUALITY } from '../sequence/read';

export function computeMeanQuality(quals: readonly number[]): number {
  return quals.length === 0 ? 0 : quals.reduce((sum, quality) => sum + quality, 0) / quals.length;
}

export function countReliableBases(quals: readonly number[]): number {
  return quals.filter(quality => quality >= RELIABLE_QUALITY).length;
}

/** Returns the rounded mean quality of at most `maximumBinCount` equal-width bins. */
export function computeQualityProfile(quals: readonly number[], maximumBinCount: number): number[] {
  const binCount = Math.min(maximumBinCount, quals.length);
  return Array.from({ length: binCount }, (_, binIndex) => {
    const start = Math.floor((binIndex * quals.length) / binCount);
    const end = Math.floor(((binIndex + 1) * quals.length) / binCount);
    return Math.round(computeMeanQuality(quals.slice(start, end)));
  });
}
