import { checkClone } from '../../domain/cloneCheck/checkClone';
import { MAXIMUM_READ_COUNT } from '../../domain/cloneCheck/cloneCheck';
import { summarizeCheck } from '../../domain/cloneCheck/judgedCheck';
import { suggestCheckName } from '../../domain/cloneCheck/suggestCheckName';
import type { ReferenceChoice } from '../../domain/reference/reference';
import { toResultSource } from '../../domain/results/toResultSource';
import { runTask, throwIfCancelled, type TaskOptions } from '../../domain/tasks/task';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { UserError } from '../../domain/userError';
import { selectSettings } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';
import { storeReference } from '../references/storeReference';
import { commitChange } from '../storage/commitChange';
import { readStorage } from '../storage/readStorage';
import { requireTrace } from '../storage/requireTrace';
import { requireJudgedCheck } from './loadJudgedCheck';
import { storeCheck } from './storeCheck';

interface CloneCheckRequest {
  traceIds: readonly string[];
  choice: ReferenceChoice;
  /** The check to replace. By default, any earlier one of the same reads on the same reference. */
  checkId?: string;
}

/** Checks the reads against the reference, saves the check and returns its id. */
export function runCloneCheck(
  { traceIds, choice, checkId }: CloneCheckRequest,
  options: TaskOptions = {},
): AppThunk<string> {
  return async (dispatch, getState, { createId }) => {
    if (traceIds.length === 0) throw new UserError('Choose at least one read');
    if (traceIds.length > MAXIMUM_READ_COUNT) {
      throw new UserError(
        `A check takes up to ${MAXIMUM_READ_COUNT} reads`,
        'Choose the reads of one clone.',
      );
    }
    const traces: TraceRecord[] = [];
    for (const traceId of traceIds)
      traces.push(await dispatch(readStorage(stores => requireTrace(stores, traceId))));
    const { mixedPeakShare } = selectSettings(getState());
    const body = await runTask(checkClone(traces, choice.reference, mixedPeakShare), options);

    return dispatch(
      commitChange(async stores => {
        throwIfCancelled(options);
        if ((await stores.traceSummaries.count({ ids: traceIds })) < traceIds.length) {
          throw new UserError('One of these traces has been deleted');
        }
        const referenceId = await storeReference(stores, choice, createId);
        const previous = checkId
          ? (await requireJudgedCheck(stores, checkId)).record
          : await findSameCheck(stores, referenceId, traceIds);
        const id = previous?.id ?? createId();
        await storeCheck(stores, {
          id,
          name: previous?.name ?? suggestCheckName(traces.map(trace => trace.name)),
          createdAt: Date.now(),
          referenceId,
          fingerprint: null,
          sources: traces.map(toResultSource),
          summary: summarizeCheck(body, choice.reference, previous?.summary.featureIndex ?? null),
          body,
        });
        return id;
      }),
    );
  };
}

async function findSameCheck(stores: Stores, referenceId: string, traceIds: readonly string[]) {
  const candidates = await stores.cloneChecks.list(
    { referenceId, sourceId: traceIds[0] },
    ALL_ROWS,
  );
  return candidates.find(
    ({ sources }) =>
      sources.length === traceIds.length && sources.every(source => traceIds.includes(source.id)),
  );
}
