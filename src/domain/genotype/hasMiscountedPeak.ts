import type { BaseCalls } from '../trace/decodedTrace';
import type { TraceRead } from '../trace/traceRead';
import { computeQuantile } from './peakStatistics';
import { getIndelEnd, type AlleleModelPair } from './readTemplate';

const MARGIN_LENGTH = 15;
/** In peak spacings. A missed or doubled call changes a distance by one. */
const MAXIMUM_DISTANCE_ERROR = 0.65;

/** True when the peak positions around the indels suggest a missed or a doubled call. */
export function hasMiscountedPeak(
  { peaks }: BaseCalls,
  read: TraceRead,
  models: AlleleModelPair,
): boolean {
  const start = Math.min(...models.map(model => model.breakpoint)) - MARGIN_LENGTH;
  const end = Math.max(...models.map(getIndelEnd)) + MARGIN_LENGTH;
  const sampleIndexes = read.origins
    .slice(Math.max(0, start), end)
    .map(({ baseIndex, insertionOffset }) =>
      insertionOffset === 0 ? peaks[baseIndex] : (peaks[baseIndex] + peaks[baseIndex + 1]) / 2,
    );
  // Distances to the second next call, since a doubled call halves two spacings.
  const distances = sampleIndexes.slice(2).map((sample, index) => sample - sampleIndexes[index]);
  const spacing = computeQuantile(distances, 0.5) / 2;
  return distances.some(distance => Math.abs(distance / spacing - 2) > MAXIMUM_DISTANCE_ERROR);
}
