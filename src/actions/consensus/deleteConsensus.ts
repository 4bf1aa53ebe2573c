import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';

/** Deletes the record with its alignments. Its traces are not affected. */
export function deleteConsensus(consensusId: string): AppThunk {
  return commitChange(async stores => {
    const record = await stores.consensuses.get(consensusId);
    if (!record) return;
    await stores.consensuses.delete(consensusId);
    const detail = `${record.name}: consensus deleted`;
    await stores.log.append({ action: 'delete', targetId: consensusId, detail });
  });
}
