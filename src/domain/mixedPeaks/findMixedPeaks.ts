import { BASES, isTwoBaseCode, MASK_BY_CHAR_CODE, mergeCodes } from '../sequence/iupac';
import type { MeasuredTrace } from '../trace/measuredTrace';
import { ensureMeasured, type CalledSignal } from '../trace/measureTrace';
import type { MixedPeak } from './mixedPeak';

/**
 * Flags each call, trimmed or not, whose secondary peak reaches `share` of its primary peak. The
 * primary is the tallest channel that the call names. Another channel is a secondary only if it has
 * its own apex there or a two-base call names it, so a neighbouring peak's flank does not count.
 */
export function findMixedPeaks(trace: CalledSignal | MeasuredTrace, share: number): MixedPeak[] {
  const { calls, peakHeights, apexMasks } = ensureMeasured(trace);
  const heightsByChannel = BASES.map(base => peakHeights[base]);
  const flags: MixedPeak[] = [];

  for (let position = 0; position < calls.length; position++) {
    const callMask = MASK_BY_CHAR_CODE[calls.charCodeAt(position)];
    const primaryChannel = findTallestChannel(heightsByChannel, position, callMask);
    const namedMask = isTwoBaseCode(calls[position]) ? callMask : 0;
    const secondaryMask = (apexMasks[position] | namedMask) & ~(1 << primaryChannel);
    if (secondaryMask === 0) continue;

    const secondaryChannel = findTallestChannel(heightsByChannel, position, secondaryMask);
    const primaryHeight = heightsByChannel[primaryChannel][position];
    const secondaryHeight = heightsByChannel[secondaryChannel][position];
    const ratio = secondaryHeight / (primaryHeight || 1);
    if (ratio < share) continue;

    const primary = BASES[primaryChannel];
    const secondary = BASES[secondaryChannel];
    const isMiscall = primaryHeight / secondaryHeight < share;
    const iupac = isMiscall ? secondary : mergeCodes(primary, secondary);
    flags.push({ position, primary, secondary, ratio, iupac });
  }
  return flags;
}

/** Returns the index in BASES of the tallest channel in `baseMask`, which must not be 0. */
function findTallestChannel(
  heightsByChannel: readonly (readonly number[])[],
  position: number,
  baseMask: number,
): number {
  let tallestChannel = 0;
  let tallestHeight = -1;
  for (let channel = 0; baseMask >> channel !== 0; channel++) {
    if (baseMask & (1 << channel) && heightsByChannel[channel][position] > tallestHeight) {
      tallestChannel = channel;
      tallestHeight = heightsByChannel[channel][position];
    }
  }
  return tallestChannel;
}
