import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';
import { loadAlignment, type LoadedAlignment } from '../alignment/loadAlignment';

/**
 * Returns the alignment with `alignmentId` or, without that argument, the read's newest alignment
 * that is up to date. The result is out of date when there is no other, so check before exporting.
 */
export async function findExportAlignment(
  stores: Stores,
  sourceId: string,
  alignmentId?: string,
): Promise<LoadedAlignment | null> {
  if (alignmentId !== undefined) return loadAlignment(stores, alignmentId);
  let alignment: LoadedAlignment | null = null;
  for (const { id } of await stores.alignments.list({ sourceId }, ALL_ROWS)) {
    alignment = await loadAlignment(stores, id);
    if (!alignment?.isOutOfDate) break;
  }
  return alignment;
}
