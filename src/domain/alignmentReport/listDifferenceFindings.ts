import type { Alignment } from '../alignment/alignment';
import { listChanges } from '../alignment/listChanges';
import { annotateVariants } from '../annotation/annotateVariants';
import { toVariant } from '../annotation/variant';
import type { Reference } from '../reference/reference';
import type { DifferenceFinding, PeakLocation } from '../results/alignmentRecord';
import type { Orientation } from '../sequence/read';
import type { ReadPosition } from '../trace/readPosition';

/** How one trace lies under an aligned sequence. */
export interface TraceMapping {
  traceId: string;
  /** Relative to the aligned sequence. */
  orientation: Orientation;
  /** For each base of the sequence, or null where the trace has none. */
  positions: readonly (ReadPosition | null)[];
}

/** Lists the changes of `alignment`, each with its meaning and the peaks behind it. */
export function listDifferenceFindings(
  alignment: Alignment,
  reference: Reference,
  mappings: readonly TraceMapping[],
): DifferenceFinding[] {
  const changes = listChanges(alignment);
  const annotations = annotateVariants(reference, changes.map(toVariant));
  return changes.map((change, index) => ({
    ...change,
    annotation: annotations[index],
    locations: mappings.flatMap((mapping): PeakLocation[] => {
      const position = mapping.positions[change.readIndex];
      const orientation = mapping.orientation === alignment.orientation ? 'fwd' : 'rev';
      return position ? [{ traceId: mapping.traceId, orientation, position }] : [];
    }),
  }));
}
