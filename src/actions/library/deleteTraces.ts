import type { AppThunk } from '../../state/store';
import { ALL_ROWS } from '../../storage/sql';
import { commitChange } from '../storage/commitChange';
import { deleteOrphanFiles } from '../storage/orphanFiles';

/**
 * Deletes traces with their edits, alignments and original files, and any batch left empty.
 * An id that no longer exists is ignored.
 */
export function deleteTraces(traceIds: readonly string[]): AppThunk {
  return async (dispatch, _getState, dependencies) => {
    const sourcePaths = await dispatch(
      commitChange(async ({ traceSummaries, traces, batches, log }) => {
        const paths: string[] = [];
        for (const { id, name } of await traceSummaries.list({ ids: traceIds }, 'name', ALL_ROWS)) {
          const path = await traces.delete(id);
          if (path !== null) paths.push(path);
          await log.append({ action: 'delete', targetId: id, detail: `Trace ${name}` });
        }
        await batches.deleteEmpty();
        return paths;
      }),
    );
    await deleteOrphanFiles(dependencies, sourcePaths);
  };
}
