import type { ReadPair } from '../../domain/pairing/pairCorrections';
import type { SampleOutcome } from '../../domain/pairing/sampleOutcome';
import type { TaskOptions } from '../../domain/tasks/task';
import { storageChanged } from '../../state/storageSlice';
import type { AppThunk } from '../../state/store';
import { mergePair } from './mergePair';

/** "Merge anyway" for reads that look like different samples. The record and the log note it. */
export function forceMergePair(pair: ReadPair, options: TaskOptions = {}): AppThunk<SampleOutcome> {
  return async dispatch => {
    const outcome = await dispatch(mergePair(pair, { ...options, allowDifferentSamples: true }));
    dispatch(storageChanged());
    return outcome;
  };
}
