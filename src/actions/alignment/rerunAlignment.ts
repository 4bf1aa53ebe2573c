import type { TaskOptions } from '../../domain/tasks/task';
import { UserError } from '../../domain/userError';
import type { AppThunk } from '../../state/store';
import { runAlignment } from './runAlignment';

/** Brings a saved alignment up to date with its read. It keeps its id. */
export function rerunAlignment(alignmentId: string, options: TaskOptions = {}): AppThunk {
  return async (dispatch, _getState, { repository }) => {
    const { source, reference } = await repository.read(async ({ alignments, references }) => {
      const record = await alignments.get(alignmentId);
      const storedReference = record?.referenceId && (await references.get(record.referenceId));
      if (!storedReference) throw new UserError('This alignment has been deleted');
      return { source: record.sources[0], reference: storedReference };
    });
    await dispatch(runAlignment(source, { reference, shouldSave: false }, options));
  };
}
