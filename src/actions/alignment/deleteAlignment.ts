import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';

export function deleteAlignment(alignmentId: string): AppThunk {
  return commitChange(async ({ alignments, log }) => {
    const record = await alignments.get(alignmentId);
    if (!record) return;
    await alignments.delete(alignmentId);
    const detail = `Alignment of ${record.sources[0].name} on ${record.summary.referenceName}`;
    await log.append({ action: 'delete', targetId: alignmentId, detail });
  });
}
