import type { Difference } from '../alignment/alignment';
import { listChanges } from '../alignment/listChanges';
import { annotateVariants, type AnnotatedSequence, type Annotation } from './annotateVariants';
import { toVariant } from './variant';

/** Returns one annotation for each of an alignment's `diffs`. The columns of one gap share theirs. */
export function annotateDifferences(
  reference: AnnotatedSequence,
  diffs: readonly Difference[],
): Annotation[] {
  const changes = listChanges({ diffs: [...diffs], largeEvents: [] });
  return annotateVariants(reference, changes.map(toVariant)).flatMap((annotation, index) =>
    Array.from({ length: changes[index].columnCount }, () => annotation),
  );
}
