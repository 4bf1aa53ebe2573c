import { UserError } from '../../domain/userError';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';

export function renameBatch(batchId: string, name: string): AppThunk {
  return commitChange(async ({ batches, log }) => {
    const batch = await batches.get(batchId);
    if (!batch) throw new UserError('This batch has been deleted');
    await batches.put({ ...batch, name });
    await log.append({
      action: 'rename',
      targetId: batchId,
      detail: `Batch ${batch.name}: renamed to ${name}`,
    });
  });
}
