import { BASES } from '../sequence/iupac';
import type { MeasuredTrace } from '../trace/measuredTrace';
import type { TraceRead } from '../trace/traceRead';
import type { AllelePairFit } from './fitAllelePair';
import { UNKNOWN_CHANNEL } from './peakEvidence';
import { getExpectedChannel, type ReadTemplate } from './readTemplate';

/** Returns the first allele's share of the peak heights, over the bases where the alleles differ. */
export function measureFirstShare(
  { peakHeights }: MeasuredTrace,
  read: TraceRead,
  template: ReadTemplate,
  { models: [first, second], end }: AllelePairFit,
): number {
  let firstTotal = 0;
  let secondTotal = 0;
  for (let readIndex = 0; readIndex < end; readIndex++) {
    const firstChannel = getExpectedChannel(template, first, readIndex);
    const secondChannel = getExpectedChannel(template, second, readIndex);
    const isKnown = firstChannel !== UNKNOWN_CHANNEL && secondChannel !== UNKNOWN_CHANNEL;
    if (!isKnown || firstChannel === secondChannel) continue;
    const { baseIndex } = read.origins[readIndex];
    firstTotal += peakHeights[BASES[firstChannel]][baseIndex];
    secondTotal += peakHeights[BASES[secondChannel]][baseIndex];
  }
  return firstTotal / (firstTotal + secondTotal || 1);
}
