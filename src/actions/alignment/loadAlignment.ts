import type { AlignmentRecord } from '../../domain/results/alignmentRecord';
import { isOutOfDate } from '../../domain/results/savedResult';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';

export interface LoadedAlignment {
  record: AlignmentRecord;
  /** Also true when only the read's mate, or a read of the consensus, has changed. */
  isOutOfDate: boolean;
}

export async function loadAlignment(
  { alignments, traceSummaries }: Stores,
  alignmentId: string,
): Promise<LoadedAlignment | null> {
  const record = await alignments.get(alignmentId);
  if (!record) return null;
  const fingerprintById = new Map(record.body.traces.map(trace => [trace.id, trace.fingerprint]));
  const summaries = await traceSummaries.list(
    { ids: [...fingerprintById.keys()] },
    'name',
    ALL_ROWS,
  );
  const hasChangedTrace = summaries.some(
    summary => summary.readFingerprint !== fingerprintById.get(summary.id),
  );
  return { record, isOutOfDate: hasChangedTrace || isOutOfDate(record) };
}
