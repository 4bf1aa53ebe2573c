import { listRemainingTraceIds } from '../../domain/cloneCheck/judgedCheck';
import type { TaskOptions } from '../../domain/tasks/task';
import type { AppThunk } from '../../state/store';
import { readStorage } from '../storage/readStorage';
import { requireJudgedCheck } from './loadJudgedCheck';
import { runCloneCheck } from './runCloneCheck';

/** Replaces a check with one of its remaining reads as they are now. */
export function rerunCloneCheck(checkId: string, options?: TaskOptions): AppThunk {
  return async dispatch => {
    const { record, reference } = await dispatch(
      readStorage(stores => requireJudgedCheck(stores, checkId)),
    );
    const traceIds = listRemainingTraceIds(record);
    await dispatch(
      runCloneCheck({ traceIds, choice: { reference, shouldSave: false }, checkId }, options),
    );
  };
}
