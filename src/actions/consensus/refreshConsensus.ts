import { describeRefusal } from '../../domain/consensus/describeConsensus';
import { mergeTraces } from '../../domain/consensus/mergeTraces';
import { isOutOfDate } from '../../domain/results/savedResult';
import { runTask, throwIfCancelled, type TaskOptions } from '../../domain/tasks/task';
import { UserError } from '../../domain/userError';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { readStorage } from '../storage/readStorage';
import { requireConsensus } from './requireConsensus';
import { requireSourceTraces } from './sourceTraces';
import { storeConsensus } from './storeConsensus';

/**
 * Merges an out-of-date record's reads again with the record's own settings, and replaces it.
 * Throws a UserError, and keeps the record, when the reads no longer merge.
 */
export function refreshConsensus(consensusId: string, options: TaskOptions = {}): AppThunk {
  return async dispatch => {
    const record = await dispatch(readStorage(stores => requireConsensus(stores, consensusId)));
    if (!isOutOfDate(record)) return;
    const traces = await dispatch(readStorage(stores => requireSourceTraces(stores, record)));

    const { settings, isForced } = record.body;
    const mergeOptions = {
      id: consensusId,
      createdAt: Date.now(),
      allowDifferentSamples: isForced,
    };
    const outcome = await runTask(mergeTraces(traces, settings, mergeOptions), options);
    if (outcome.status !== 'merged') {
      const { message, detail } = describeRefusal(outcome);
      throw new UserError(message, detail);
    }

    await dispatch(
      commitChange(async stores => {
        throwIfCancelled(options);
        const storedRecord = await requireConsensus(stores, consensusId);
        if (!isOutOfDate(storedRecord)) return;
        await storeConsensus(stores, { ...outcome.draft, name: storedRecord.name }, 'updated');
      }),
    );
  };
}
