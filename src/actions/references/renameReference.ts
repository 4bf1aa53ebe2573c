import { UserError } from '../../domain/userError';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';

export function renameReference(referenceId: string, name: string): AppThunk {
  return commitChange(async ({ references, log }) => {
    const reference = await references.get(referenceId);
    if (!reference) throw new UserError('This reference has been deleted');
    await references.put({ ...reference, name });
    const detail = `Reference ${reference.name}: renamed to ${name}`;
    await log.append({ action: 'rename', targetId: referenceId, detail });
  });
}
