import type { Reference } from '../reference/reference';
import type { Task } from '../tasks/task';
import { encodeMasks } from './baseMasks';

type ReferenceSequence = Pick<Reference, 'sequence' | 'circular'>;

/** A reference with its search structures. Not JSON-serialisable. */
export interface PreparedReference extends ReferenceSequence {
  masks: Uint8Array;
}

/** A string is a linear reference. */
export type AlignableReference = string | ReferenceSequence | PreparedReference;

/** Does the work that all alignments to `reference` share. Call it once for several reads. */
export function* prepareReference(reference: AlignableReference): Task<PreparedReference> {
  if (typeof reference === 'string') {
    return yield* prepareReference({ sequence: reference, circular: false });
  }
  if ('masks' in reference) return reference;
  const { sequence, circular } = reference;
  return { sequence, circular, masks: encodeMasks(circular ? sequence + sequence : sequence) };
}
