/** Returns the case count of a seeded test: `longCount` under `npm run test:long`. */
export function getRunCount(quickCount: number, longCount: number): number {
  return process.env.DYELINE_LONG_RUN ? longCount : quickCount;
}
