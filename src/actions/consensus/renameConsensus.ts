import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { requireConsensus } from './requireConsensus';

export function renameConsensus(consensusId: string, name: string): AppThunk {
  return commitChange(async stores => {
    const record = await requireConsensus(stores, consensusId);
    await stores.consensuses.put({ ...record, name });
    const detail = `${record.name}: consensus renamed to ${name}`;
    await stores.log.append({ action: 'rename', targetId: consensusId, detail });
  });
}
