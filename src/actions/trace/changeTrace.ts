import type { TraceChange } from '../../domain/edits/traceChange';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { changeApplied } from '../../state/openTraceSlice';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { commitChange } from '../storage/commitChange';
import { requireTrace } from '../storage/requireTrace';

/** Commits and logs the change that `buildChange` returns for the stored trace, unless it is null. */
export function changeTrace(
  traceId: string,
  buildChange: (trace: TraceRecord) => TraceChange | null,
): AppThunk {
  return async dispatch => {
    const change = await dispatch(
      commitChange(async stores => {
        const trace = await requireTrace(stores, traceId);
        const pendingChange = buildChange(trace);
        if (pendingChange) await storeChange(stores, trace, pendingChange);
        return pendingChange;
      }),
    );
    if (change) dispatch(changeApplied({ traceId, change }));
  };
}

/** Writes the new revision and its log entry. Call it inside a transaction. */
export async function storeChange(
  stores: Stores,
  trace: TraceRecord,
  { after, action, description }: Omit<TraceChange, 'before'>,
): Promise<void> {
  await stores.traces.update({ ...trace, ...after });
  await stores.log.append({ action, targetId: trace.id, detail: `${trace.name}: ${description}` });
}
