/** Returns the value at `fraction` (0 to below 1) of the sorted `values`, or 0 for no values. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.floor(values.length * fraction)] ?? 0;
}
