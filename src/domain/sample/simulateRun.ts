import { BASES, type Base } from '../sequence/iupac';
import type { CalledSignal } from '../trace/measureTrace';
import { drawInteger, type Random } from './random';
import { synthesizeChannels, type SignalPeak } from './synthesizeChannels';

/** What the simulated instrument shows and calls at one base. */
export interface SimulatedCall {
  primary: Base;
  secondary: Base;
  /** Secondary height divided by primary height. */
  ratio: number;
  /** Primary height relative to the neighbouring peaks. */
  relativeHeight: number;
  quality: number;
}

const SAMPLES_PER_BASE = 12;
const INITIAL_PEAK_HEIGHT = 1400;
const POOR_START_LENGTH = 22;
const POOR_END_LENGTH = 38;

/** The lengths over which the quality rises after the poor start and falls before the poor end. */
const RISE_LENGTH = 18;
const FALL_LENGTH = 130;

/** Calls of at most this quality are written as N. */
const MAXIMUM_UNCALLED_QUALITY = 3;

function drawUniform(random: Random, minimum: number, maximum: number): number {
  return minimum + random() * (maximum - minimum);
}

export function drawOtherBase(random: Random, base: Base): Base {
  return BASES[(BASES.indexOf(base) + drawInteger(random, 1, 3)) % BASES.length];
}

/** Returns 0 in the poor ends, rising to 1 in the best part of the read. */
function getResolution(baseIndex: number, baseCount: number): number {
  const rise = (baseIndex + 1 - POOR_START_LENGTH) / RISE_LENGTH;
  const fall = (baseCount - POOR_END_LENGTH - baseIndex) / FALL_LENGTH;
  return Math.sqrt(Math.max(0, Math.min(1, rise, fall)));
}

function drawCall(random: Random, base: Base, resolution: number): SimulatedCall {
  const isPoor = resolution === 0;
  return {
    primary: base,
    secondary: drawOtherBase(random, base),
    ratio: isPoor ? drawUniform(random, 0.1, 0.28) : random() * (0.14 - 0.08 * resolution),
    relativeHeight: isPoor ? drawUniform(random, 0.35, 0.6) : drawUniform(random, 0.65, 1.25),
    quality: isPoor
      ? drawInteger(random, 2, 11)
      : Math.round(16 + 40 * resolution) + drawInteger(random, -4, 4),
  };
}

/**
 * Simulates a capillary run over `template`: uneven peaks that decay and broaden, background noise
 * and poor ends. `callOverrides` replaces the call at the given template indexes.
 */
export function simulateRun(
  random: Random,
  template: readonly Base[],
  callOverrides: ReadonlyMap<number, SimulatedCall>,
): CalledSignal {
  const calls: string[] = [];
  const quals: number[] = [];
  const peaks: number[] = [];
  const signalPeaks: SignalPeak[] = [];

  template.forEach((base, baseIndex) => {
    const resolution = getResolution(baseIndex, template.length);
    const call = callOverrides.get(baseIndex) ?? drawCall(random, base, resolution);
    const runFraction = baseIndex / template.length;
    const jitter = drawUniform(random, -1, 1) * (resolution === 0 ? 1.8 : 0.7);
    const center = (baseIndex + 1) * SAMPLES_PER_BASE + jitter;
    const height = INITIAL_PEAK_HEIGHT * (1 - 0.45 * runFraction) * call.relativeHeight;
    const standardDeviation = resolution === 0 ? 4.2 : 3 + 0.6 * (runFraction - resolution);

    calls.push(call.quality <= MAXIMUM_UNCALLED_QUALITY ? 'N' : call.primary);
    quals.push(call.quality);
    peaks.push(Math.round(center));
    signalPeaks.push(
      { base: call.primary, center, height, standardDeviation },
      { base: call.secondary, center, height: height * call.ratio, standardDeviation },
    );
  });

  const channels = synthesizeChannels(signalPeaks, (template.length + 1) * SAMPLES_PER_BASE);
  return { calls: calls.join(''), quals, peaks, channels };
}
