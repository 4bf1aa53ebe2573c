import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { requireJudgedCheck } from './loadJudgedCheck';

export function renameCloneCheck(checkId: string, name: string): AppThunk {
  return commitChange(async stores => {
    const { record } = await requireJudgedCheck(stores, checkId);
    await stores.cloneChecks.put({ ...record, name });
    const detail = `Clone check ${record.name}: renamed to ${name}`;
    await stores.log.append({ action: 'rename', targetId: checkId, detail });
  });
}
