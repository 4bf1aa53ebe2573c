import type { ConsensusRecord } from '../../domain/results/consensusRecord';
import { UserError } from '../../domain/userError';
import type { Stores } from '../../storage/repository';

export async function requireConsensus(
  stores: Stores,
  consensusId: string,
): Promise<ConsensusRecord> {
  const record = await stores.consensuses.get(consensusId);
  if (!record) throw new UserError('This consensus has been deleted');
  return record;
}
