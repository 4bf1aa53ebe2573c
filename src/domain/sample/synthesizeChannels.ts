import { BASES, type Base } from '../sequence/iupac';
import type { Channels } from '../trace/decodedTrace';

/** A Gaussian peak. `center` and `standardDeviation` are in samples. */
export interface SignalPeak {
  base: Base;
  center: number;
  height: number;
  standardDeviation: number;
}

/** At this many standard deviations a peak is under 0.3% of its height. */
const PEAK_EXTENT = 3.5;

/** Sums `peaks` into four channels of `sampleCount` samples. */
export function synthesizeChannels(peaks: readonly SignalPeak[], sampleCount: number): Channels {
  const [A, C, G, T] = BASES.map(() => new Int16Array(sampleCount));
  const channels = { A, C, G, T };
  for (const peak of peaks) addPeak(channels[peak.base], peak);
  return channels;
}

function addPeak(samples: Int16Array, { center, height, standardDeviation }: SignalPeak): void {
  const radius = PEAK_EXTENT * standardDeviation;
  const firstIndex = Math.max(0, Math.ceil(center - radius));
  const lastIndex = Math.min(samples.length - 1, Math.floor(center + radius));
  for (let sampleIndex = firstIndex; sampleIndex <= lastIndex; sampleIndex++) {
    const distance = (sampleIndex - center) / standardDeviation;
    samples[sampleIndex] += height * Math.exp(-0.5 * distance * distance);
  }
}
