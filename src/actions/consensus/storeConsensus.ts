import { buildConsensusLogEvent } from '../../domain/consensus/describeConsensus';
import type { ConsensusDraft } from '../../domain/results/consensusRecord';
import type { Stores } from '../../storage/repository';
import { requireUnchangedSourceTraces } from './sourceTraces';

/** Writes the record and its log entry, unless its reads have changed. Call it in a transaction. */
export async function storeConsensus(
  stores: Stores,
  draft: ConsensusDraft,
  verb: 'saved' | 'updated',
): Promise<void> {
  await requireUnchangedSourceTraces(stores, draft);
  await stores.consensuses.put(draft);
  await stores.log.append(buildConsensusLogEvent(draft, verb));
}
