import { BASES, getBaseMask } from '../sequence/iupac';
import type { BaseCalls, Channels } from './decodedTrace';
import { estimateQualities } from './estimateQualities';
import type { MeasuredTrace } from './measuredTrace';
import { computePeakSpacings } from './peakSpacing';

/** The part of a DecodedTrace that measuring needs. */
export interface CalledSignal extends BaseCalls {
  channels: Channels;
}

/** Half the width of the window around a peak, in local peak spacings. */
const WINDOW_RADIUS = 0.3;

/** Some base callers fill the quality field with 0 and 1 instead of omitting it. */
const MAXIMUM_PLACEHOLDER_QUALITY = 1;

export function hasQualityValues(quals: readonly number[]): boolean {
  return quals.some(quality => quality > MAXIMUM_PLACEHOLDER_QUALITY);
}

export function measureTrace({ calls, quals, peaks, channels }: CalledSignal): MeasuredTrace {
  const windowRadii = computeWindowRadii(peaks, channels.A.length);
  const apexMasks = peaks.map(() => 0);
  const [A, C, G, T] = BASES.map(base => {
    const { heights, apexBaseIndexes } = measureChannel(channels[base], peaks, windowRadii);
    const baseMask = getBaseMask(base);
    for (const baseIndex of apexBaseIndexes) apexMasks[baseIndex] |= baseMask;
    return heights;
  });
  const peakHeights = { A, C, G, T };

  const hasQualities = hasQualityValues(quals);
  return {
    calls,
    peaks,
    peakHeights,
    apexMasks,
    hasQualities,
    quals: hasQualities ? quals : quals.map(() => 0),
    effectiveQuals: hasQualities ? quals : estimateQualities({ calls, peaks, peakHeights }),
  };
}

/** Returns `trace` itself when it is already measured. */
export function ensureMeasured(trace: CalledSignal | MeasuredTrace): MeasuredTrace {
  return 'peakHeights' in trace ? trace : measureTrace(trace);
}

/** The cap keeps the work linear in `sampleCount` when damaged peaks jump back and forth. */
function computeWindowRadii(peaks: readonly number[], sampleCount: number): number[] {
  const maximumRadius = sampleCount / peaks.length;
  return computePeakSpacings(peaks).map(spacing =>
    Math.floor(Math.min(spacing * WINDOW_RADIUS, maximumRadius)),
  );
}

/**
 * Finds the channel's maximum in each base's window, and the bases where that maximum is an apex
 * rather than the flank of a neighbouring peak. Negative samples count as 0.
 */
function measureChannel(
  samples: Int16Array | Uint16Array,
  peaks: readonly number[],
  windowRadii: readonly number[],
) {
  const lastSampleIndex = samples.length - 1;
  const apexBaseIndexes: number[] = [];
  const heights = peaks.map((peak, baseIndex) => {
    const radius = windowRadii[baseIndex];
    const firstIndex = peak > radius ? peak - radius : 0;
    const lastIndex = peak + radius < lastSampleIndex ? peak + radius : lastSampleIndex;
    let height = 0;
    for (let sampleIndex = firstIndex; sampleIndex <= lastIndex; sampleIndex++) {
      const sample = samples[sampleIndex];
      if (sample > height) height = sample;
    }
    const isFlank =
      (samples[firstIndex] === height && firstIndex > 0 && samples[firstIndex - 1] >= height) ||
      (samples[lastIndex] === height &&
        lastIndex < lastSampleIndex &&
        samples[lastIndex + 1] >= height);
    if (height > 0 && !isFlank) apexBaseIndexes.push(baseIndex);
    return height;
  });
  return { heights, apexBaseIndexes };
}
