import { createRandom } from '../src/domain/sample/random';
import { synthesizeChannels } from '../src/domain/sample/synthesizeChannels';
import { BASES, type Base } from '../src/domain/sequence/iupac';
import type { CalledSignal } from '../src/domain/trace/measureTrace';

const SAMPLES_PER_BASE = 12;
const PEAK_HEIGHT = 1200;

/**
 * Simulates the read of a mixture of `sequences`, in equal shares by default. Peak heights vary, the
 * tallest channel is called, and quality is low where the sequences differ, as in a real run.
 */
export function simulateMixedRead(
  sequences: readonly string[],
  shares = sequences.map(() => 1 / sequences.length),
): CalledSignal {
  const baseCount = Math.min(...sequences.map(sequence => sequence.length));
  const random = createRandom(baseCount);
  const peaks = Array.from({ length: baseCount }, (_, index) => (index + 1) * SAMPLES_PER_BASE);
  const signalPeaks = sequences.flatMap((sequence, sequenceIndex) =>
    peaks.map((center, baseIndex) => ({
      base: sequence[baseIndex] as Base,
      center,
      height: PEAK_HEIGHT * shares[sequenceIndex] * (0.75 + 0.5 * random()),
      standardDeviation: SAMPLES_PER_BASE / 4.5,
    })),
  );
  const channels = synthesizeChannels(signalPeaks, (baseCount + 1) * SAMPLES_PER_BASE);
  const calls = peaks.map(peak =>
    BASES.reduce((tallest, base) =>
      channels[base][peak] > channels[tallest][peak] ? base : tallest,
    ),
  );
  const quals = calls.map((call, index) =>
    sequences.every(sequence => sequence[index] === call) ? 40 : 8,
  );
  return { calls: calls.join(''), quals, peaks, channels };
}
