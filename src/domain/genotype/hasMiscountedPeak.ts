import { computeQuantile } from '../math/computeQuantile';
import type { BaseCalls } from '../trace/decodedTrace';
import type { TraceRead } from '../trace/traceRead';
import { getIndelEnd, type AlleleModelPair } from './readTemplate';

const MARGIN_LENGTH = 15;
/** A base caller spreads a missed or doubled call over up to this many spacings. */
const SPAN_LENGTH = 5;
/** In peak spacings. A missed or doubled call changes a distance by one. */
const MAXIMUM_DISTANCE_ERROR = 0.65;
/** For what a miscount makes of one heterozygous indel: an allele with a shift of one base. */
const MAXIMUM_ERROR_AT_UNIT_SHIFT = 0.45;

/**
 * True when the peak positions around the indels suggest a missed or a doubled call. Such a call
 * shifts both alleles at once, which would change the size of each one's indel.
 */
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
  const distances = sampleIndexes
    .slice(SPAN_LENGTH)
    .map((sample, index) => sample - sampleIndexes[index]);
  const spacing = computeQuantile(distances, 0.5) / SPAN_LENGTH;
  const hasUnitShift = models.some(model => Math.abs(model.shift) === 1);
  const maximumError = hasUnitShift ? MAXIMUM_ERROR_AT_UNIT_SHIFT : MAXIMUM_DISTANCE_ERROR;
  return distances.some(distance => Math.abs(distance / spacing - SPAN_LENGTH) > maximumError);
}
