import { groupTracesBySample } from '../../domain/pairing/pairByName';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';
import type { TraceFilter } from '../../storage/stores/traceSummaryStore';

/**
 * Finds the same sample's read of the other strand: the trace's partner in a saved consensus, or
 * else the only read that its name pairs with, in its own batch before the whole library.
 */
export async function findMate(stores: Stores, trace: TraceRecord): Promise<TraceRecord | null> {
  const { id, batchId } = trace;
  const mateId =
    (await findConsensusPartnerId(stores, id)) ??
    (batchId && (await findNamedMateId(stores, id, { batchId }))) ??
    (await findNamedMateId(stores, id, {}));
  return mateId ? stores.traces.get(mateId) : null;
}

/** A consensus made with "Merge anyway" joins reads that look like different samples. */
async function findConsensusPartnerId({ consensuses }: Stores, traceId: string) {
  const records = await consensuses.list({ sourceId: traceId }, ALL_ROWS);
  return records
    .filter(record => !record.summary.isForced)
    .flatMap(record => record.sources)
    .find(source => source.id !== traceId && source.status !== 'deleted')?.id;
}

async function findNamedMateId({ traceSummaries }: Stores, traceId: string, filter: TraceFilter) {
  const summaries = await traceSummaries.list(filter, 'name', ALL_ROWS);
  const pair = groupTracesBySample(summaries)
    .filter(({ forward, reverse }) => forward.length === 1 && reverse.length === 1)
    .map(({ forward, reverse }) => [forward[0].id, reverse[0].id])
    .find(ids => ids.includes(traceId));
  return pair?.find(id => id !== traceId);
}
