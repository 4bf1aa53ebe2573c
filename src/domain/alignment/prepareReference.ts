import type { Reference } from '../reference/reference';
import { sliceCircular } from '../sequence/circularRanges';
import type { Task } from '../tasks/task';
import { buildWordIndex, type WordIndex } from './search/wordIndex';

const COMPARISONS_PER_STEP = 10_000;

type ReferenceSequence = Pick<Reference, 'sequence' | 'circular'>;

/** A reference with its search structures. Not JSON-serialisable. */
export interface PreparedReference extends ReferenceSequence {
  /** Covers a circle twice, so that a path may cross any point of it. */
  wordIndex: WordIndex;
  /** The index in `sequence` of the first base in `wordIndex`. */
  rotation: number;
}

/** A string is a linear reference. */
export type AlignableReference = string | ReferenceSequence | PreparedReference;

/** Does the work that all alignments to `reference` share. Call it once for several reads. */
export function* prepareReference(reference: AlignableReference): Task<PreparedReference> {
  if (typeof reference === 'string') {
    return yield* prepareReference({ sequence: reference, circular: false });
  }
  if ('wordIndex' in reference) return reference;

  const { sequence, circular } = reference;
  const rotation = circular ? yield* findLeastRotation(sequence) : 0;
  const indexedSequence = circular
    ? sliceCircular(sequence, rotation, rotation + 2 * sequence.length)
    : sequence;
  return { sequence, circular, rotation, wordIndex: yield* buildWordIndex(indexedSequence) };
}

/**
 * Returns the start of the rotation that sorts first. A circle searched from there breaks ties
 * between repeats in the same way wherever its map puts the origin.
 */
function* findLeastRotation(sequence: string): Task<number> {
  const { length } = sequence;
  const doubled = sequence + sequence;
  let best = 0;
  let candidate = 1;
  let offset = 0;
  for (let count = 1; candidate < length && offset < length; count++) {
    if (count % COMPARISONS_PER_STEP === 0) yield 0;
    const order = doubled.charCodeAt(best + offset) - doubled.charCodeAt(candidate + offset);
    if (order === 0) {
      offset++;
      continue;
    }
    // No start within the compared part of the greater rotation can be the least.
    if (order < 0) {
      candidate += offset + 1;
    } else {
      const nextCandidate = Math.max(best + offset, candidate) + 1;
      best = candidate;
      candidate = nextCandidate;
    }
    offset = 0;
  }
  return best;
}
