import { mapRoles } from '../../domain/consensus/consensus';
import { buildConsensusLogEvent } from '../../domain/consensus/describeConsensus';
import { getConsensusFingerprint, mergeTraces } from '../../domain/consensus/mergeTraces';
import { runTask, throwIfCancelled, type TaskOptions } from '../../domain/tasks/task';
import { getReadFingerprint } from '../../domain/trace/traceRead';
import { consensusBuilt, selectConsensusRequest } from '../../state/consensusSlice';
import { selectSettings } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';
import { commitChange } from '../storage/commitChange';
import { readStorage } from '../storage/readStorage';
import { requireTracePair } from './sourceTraces';

/** Merges the picked pair, logs the result and holds it in the store, unsaved. */
export function runConsensus(options: TaskOptions = {}): AppThunk {
  return async (dispatch, getState, { createId }) => {
    const request = selectConsensusRequest(getState());
    const settings = selectSettings(getState());
    const { forward, reverse } = request.traceIds;
    if (forward === undefined || reverse === undefined) return;

    const traces = await dispatch(
      readStorage(stores => requireTracePair(stores, { forward, reverse })),
    );
    const { allowDifferentSamples } = request;
    const mergeOptions = { id: createId(), createdAt: Date.now(), allowDifferentSamples };
    const outcome = await runTask(mergeTraces(traces, settings, mergeOptions), options);
    throwIfCancelled(options);

    if (outcome.status === 'merged') {
      const event = buildConsensusLogEvent(outcome.draft, 'built');
      await dispatch(commitChange(stores => stores.log.append(event)));
    }
    if (selectConsensusRequest(getState()) !== request) return;
    const readFingerprints = mapRoles(role => getReadFingerprint(traces[role]));
    const fingerprint = getConsensusFingerprint(readFingerprints, settings);
    dispatch(consensusBuilt({ fingerprint, outcome }));
  };
}
