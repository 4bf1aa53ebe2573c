import type { Pairing } from '../../domain/pairing/buildPairing';
import { formatOutcomeCounts } from '../../domain/pairing/describeOutcomes';
import {
  buildUnpairedOutcome,
  SAMPLE_STATUS_LABELS,
  type SampleOutcome,
} from '../../domain/pairing/sampleOutcome';
import { createCheckpoint, type TaskOptions } from '../../domain/tasks/task';
import { formatCount } from '../../domain/text/formatNumbers';
import { storageChanged } from '../../state/storageSlice';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { requireTrace } from '../storage/requireTrace';
import { mergePair } from './mergePair';

/**
 * Returns one outcome for each pair and each single. Every consensus commits by itself, so a
 * cancelled run keeps its records and the next run reuses them.
 */
export function mergeAllPairs(
  { pairs, singles }: Pairing,
  scopeName: string,
  options: TaskOptions = {},
): AppThunk<SampleOutcome[]> {
  return async (dispatch, _getState, { repository }) => {
    const passCheckpoint = createCheckpoint(options);
    const sampleCount = pairs.length + singles.length;
    const outcomes: SampleOutcome[] = [];
    try {
      for (const pair of pairs) {
        await passCheckpoint(outcomes.length / sampleCount);
        outcomes.push(await dispatch(mergePair(pair, { signal: options.signal })));
      }
      for (const single of singles) {
        await passCheckpoint(outcomes.length / sampleCount);
        const trace = await repository.read(stores => requireTrace(stores, single.id));
        outcomes.push(buildUnpairedOutcome(single, trace));
      }
      await repository.write(stores => logOutcomes(stores, scopeName, outcomes));
      return outcomes;
    } finally {
      dispatch(storageChanged());
    }
  };
}

/** A merged sample is already in the log, with its record. */
async function logOutcomes(
  { log }: Stores,
  scopeName: string,
  outcomes: readonly SampleOutcome[],
): Promise<void> {
  const details = outcomes
    .filter(({ status }) => status !== 'merged')
    .map(
      ({ sample, status, note }) =>
        `${sample}: ${SAMPLE_STATUS_LABELS[status].toLowerCase()}. ${note}`,
    );
  details.push(
    `${scopeName}: merge of ${formatCount(outcomes.length, 'sample')} gave ${formatOutcomeCounts(outcomes)}`,
  );
  for (const detail of details) await log.append({ action: 'consensus', targetId: null, detail });
}
