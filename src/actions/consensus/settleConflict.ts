import { planSettlement } from '../../domain/consensus/conflictSettlement';
import { READ_ROLES, type Conflict } from '../../domain/consensus/consensus';
import { buildEditChange } from '../../domain/edits/buildEditChange';
import { areRevisionsEqual, invertChange, type TraceChange } from '../../domain/edits/traceChange';
import type { ConsensusDraft } from '../../domain/results/consensusRecord';
import { UserError } from '../../domain/userError';
import { changeApplied } from '../../state/openTraceSlice';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { commitChange } from '../storage/commitChange';
import { requireTrace } from '../storage/requireTrace';
import { storeChange } from '../trace/changeTrace';
import { requireUnchangedSourceTraces } from './sourceTraces';

export interface ReadChange {
  traceId: string;
  change: TraceChange;
}

/** Edits both reads, in one transaction, to have `code` in the conflict's column. */
export function settleConflict(
  draft: ConsensusDraft,
  conflict: Conflict,
  code: string,
): AppThunk<ReadChange[]> {
  return commitReadChanges(async stores => {
    const traces = await requireUnchangedSourceTraces(stores, draft);
    const commands = planSettlement(draft.body, conflict, code);
    const readChanges: ReadChange[] = [];
    for (const role of READ_ROLES) {
      const change = commands[role] && buildEditChange(traces[role], commands[role], Date.now());
      if (!change) continue;
      await storeChange(stores, traces[role], change);
      readChanges.push({ traceId: traces[role].id, change });
    }
    return readChanges;
  });
}

/** Reverts what `settleConflict` returned. Throws when a read has been changed again since. */
export function undoSettlement(readChanges: readonly ReadChange[]): AppThunk<ReadChange[]> {
  return commitReadChanges(async stores => {
    const inverseChanges = readChanges.map(({ traceId, change }) => ({
      traceId,
      change: invertChange(change),
    }));
    for (const { traceId, change } of inverseChanges) {
      const trace = await requireTrace(stores, traceId);
      if (!areRevisionsEqual(trace, change.before)) {
        throw new UserError('A read has changed since', 'Open its trace to revert the base.');
      }
      await storeChange(stores, trace, change);
    }
    return inverseChanges;
  });
}

function commitReadChanges(
  storeChanges: (stores: Stores) => Promise<ReadChange[]>,
): AppThunk<ReadChange[]> {
  return async dispatch => {
    const readChanges = await dispatch(commitChange(storeChanges));
    readChanges.forEach(readChange => dispatch(changeApplied(readChange)));
    return readChanges;
  };
}
