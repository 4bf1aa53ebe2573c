import { BASES } from '../src/domain/sequence/iupac';
import type { CalledSignal } from '../src/domain/trace/measureTrace';

// Each lookup of a global is slow in Jest's sandbox, and these run for every sample.
const { floor, max, min, round } = Math;

export interface MixtureAllele {
  /** The calls of the source whose peaks make up this allele, in order. */
  sourceIndexes: readonly number[];
  share: number;
  /** How much later its peaks arrive once it has left the first allele, in peak spacings. */
  mobilityOffset?: number;
}

/** Returns the indexes below `baseCount`, without `length` of them from `start` on. */
export function listIndexesWithout(baseCount: number, start = 0, length = 0): number[] {
  const indexes = Array.from({ length: baseCount }, (_, index) => index);
  indexes.splice(start, length);
  return indexes;
}

/**
 * Builds the trace of a mixture from the signal of one clean trace. Fragments of equal length
 * migrate together, so each allele's peaks are resampled onto the source's peak positions and
 * summed. The sum is then base-called again.
 */
export function mixAlleles(source: CalledSignal, alleles: readonly MixtureAllele[]): CalledSignal {
  const baseCount = min(...alleles.map(allele => allele.sourceIndexes.length));
  const gridPeaks = source.peaks.slice(0, baseCount);
  const [A, C, G, T] = BASES.map(() => new Int16Array(gridPeaks.at(-1) + 1));
  const channels = { A, C, G, T };

  for (const { sourceIndexes, share, mobilityOffset = 0 } of alleles) {
    for (let baseIndex = 0; baseIndex < baseCount - 1; baseIndex++) {
      const hasDiverged = sourceIndexes[baseIndex] !== alleles[0].sourceIndexes[baseIndex];
      const [start, end] = gridPeaks.slice(baseIndex, baseIndex + 2);
      for (let sampleIndex = start; sampleIndex < end; sampleIndex++) {
        const phase = (sampleIndex - start) / (end - start) - (hasDiverged ? mobilityOffset : 0);
        const nearestOffset = phase < 0.5 ? 0 : 1;
        const sourcePosition = sourceIndexes[baseIndex + nearestOffset] + phase - nearestOffset;
        const sourceSample = interpolateAt(source.peaks, sourcePosition);
        for (const base of BASES) {
          const height = share * interpolateAt(source.channels[base], sourceSample);
          channels[base][sampleIndex] += round(height);
        }
      }
    }
  }

  const calls = gridPeaks.map(gridPeak => callTallestPeak(channels, gridPeak));
  return {
    channels,
    calls: calls.map(call => call.base).join(''),
    peaks: calls.map(call => call.sampleIndex),
    quals: calls.map((call, index) => min(source.quals[index], call.isMixed ? 10 : Infinity)),
  };
}

function interpolateAt(values: ArrayLike<number>, position: number): number {
  const index = max(0, min(floor(position), values.length - 2));
  return values[index] + (position - index) * (values[index + 1] - values[index]);
}

export function callTallestPeak(channels: CalledSignal['channels'], gridPeak: number) {
  const [base, secondBase] = [...BASES].sort(
    (first, second) => channels[second][gridPeak] - channels[first][gridPeak],
  );
  const samples = channels[base];
  const sampleIndex = [gridPeak - 1, gridPeak + 1, gridPeak - 2, gridPeak + 2].reduce(
    (apexIndex, index) => (samples[index] > samples[apexIndex] ? index : apexIndex),
    gridPeak,
  );
  return { base, sampleIndex, isMixed: channels[secondBase][gridPeak] > 0.3 * samples[gridPeak] };
}
