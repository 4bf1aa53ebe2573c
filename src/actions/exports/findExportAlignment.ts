import type { AlignmentSummary } from '../../domain/results/alignmentRecord';
import { isOutOfDate, type ResultListItem } from '../../domain/results/savedResult';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';

/**
 * Returns the alignment with `alignmentId` or, without one, the read's newest alignment that is up
 * to date. The result is out of date only when the read has no other; check it before exporting.
 */
export async function findExportAlignment(
  stores: Stores,
  sourceId: string,
  alignmentId?: string,
): Promise<ResultListItem<AlignmentSummary> | null> {
  const alignments = await stores.alignments.list({ sourceId }, ALL_ROWS);
  const candidates = alignments.filter(({ id }) => alignmentId === undefined || id === alignmentId);
  return candidates.find(alignment => !isOutOfDate(alignment)) ?? candidates[0] ?? null;
}
