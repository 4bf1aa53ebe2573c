import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';

/** Removes a reference from the saved list. Its alignments and clone checks still open. */
export function deleteReference(referenceId: string): AppThunk {
  return commitChange(async ({ references, log }) => {
    const reference = await references.get(referenceId);
    if (!reference?.isSaved) return;
    await references.delete(referenceId);
    await log.append({
      action: 'delete',
      targetId: referenceId,
      detail: `Reference ${reference.name}`,
    });
  });
}
