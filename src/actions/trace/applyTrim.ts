import { buildTrimChange } from '../../domain/edits/buildTrimChange';
import { createCheckpoint, type TaskOptions } from '../../domain/tasks/task';
import type { TrimSettings } from '../../domain/trimming/trimSettings';
import { changeApplied } from '../../state/openTraceSlice';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { requireTrace } from '../storage/requireTrace';
import { changeTrace, storeChange } from './changeTrace';

export function applyTrim(traceId: string, trim: TrimSettings): AppThunk {
  return changeTrace(traceId, trace => buildTrimChange(trace, trim));
}

/** Trims in one transaction, so a failure or a cancellation leaves every trace unchanged. */
export function applyTrimToTraces(
  traceIds: readonly string[],
  trim: TrimSettings,
  options: TaskOptions = {},
): AppThunk {
  return async dispatch => {
    const passCheckpoint = createCheckpoint(options);
    const appliedChanges = await dispatch(
      commitChange(async stores => {
        const changes = [];
        for (const [index, traceId] of traceIds.entries()) {
          const trace = await requireTrace(stores, traceId);
          const change = buildTrimChange(trace, trim);
          await storeChange(stores, trace, change);
          changes.push({ traceId, change });
          await passCheckpoint((index + 1) / traceIds.length);
        }
        return changes;
      }),
    );
    appliedChanges.forEach(appliedChange => dispatch(changeApplied(appliedChange)));
  };
}
