import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';

export function deleteCloneCheck(checkId: string): AppThunk {
  return commitChange(async ({ cloneChecks, log }) => {
    const record = await cloneChecks.get(checkId);
    if (!record) return;
    await cloneChecks.delete(checkId);
    await log.append({ action: 'delete', targetId: checkId, detail: `Clone check ${record.name}` });
  });
}
