/**
 * Returns the positions closest to `positions` (least squares) in which each exceeds the previous
 * one by at least `minimumGap`. This is isotonic regression by pooling adjacent violators.
 */
export function spreadPositions(positions: readonly number[], minimumGap: number): number[] {
  const poolMeans: number[] = [];
  const poolSizes: number[] = [];
  let poolCount = 0;
  positions.forEach((position, index) => {
    let mean = position - index * minimumGap;
    let size = 1;
    while (poolCount > 0 && poolMeans[poolCount - 1] > mean) {
      poolCount--;
      const previousSize = poolSizes[poolCount];
      mean = (poolMeans[poolCount] * previousSize + mean * size) / (previousSize + size);
      size += previousSize;
    }
    poolMeans[poolCount] = mean;
    poolSizes[poolCount] = size;
    poolCount++;
  });

  const spread: number[] = [];
  for (let poolIndex = 0; poolIndex < poolCount; poolIndex++) {
    for (let memberIndex = 0; memberIndex < poolSizes[poolIndex]; memberIndex++) {
      spread.push(poolMeans[poolIndex] + spread.length * minimumGap);
    }
  }
  return spread;
}
