import { mapRoles } from '../../domain/consensus/consensus';
import { getConsensusFingerprint, mergeTraces } from '../../domain/consensus/mergeTraces';
import { listTraceIds } from '../../domain/pairing/buildPairing';
import type { ReadPair } from '../../domain/pairing/pairCorrections';
import {
  buildMergedOutcome,
  buildRefusedOutcome,
  type SampleOutcome,
} from '../../domain/pairing/sampleOutcome';
import { getSourcesByRole, type ConsensusRecord } from '../../domain/results/consensusRecord';
import { runTask, throwIfCancelled, type TaskOptions } from '../../domain/tasks/task';
import { getReadFingerprint } from '../../domain/trace/traceRead';
import { selectSettings } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';
import { requireTracePair } from '../consensus/sourceTraces';
import { storeConsensus } from '../consensus/storeConsensus';

interface MergePairOptions extends Pick<TaskOptions, 'signal'> {
  allowDifferentSamples?: boolean;
}

/**
 * Merges one pair and saves its consensus, unless an up-to-date one is saved already. It does not
 * refresh queries, so that the caller can do that once for a whole plate.
 */
export function mergePair(pair: ReadPair, options: MergePairOptions): AppThunk<SampleOutcome> {
  return async (_dispatch, getState, { repository }) => {
    const settings = selectSettings(getState());
    const traceIds = mapRoles(role => pair[role].id);
    const traces = await repository.read(stores => requireTracePair(stores, traceIds));
    const fingerprint = getConsensusFingerprint(
      mapRoles(role => getReadFingerprint(traces[role])),
      settings,
    );
    const savedRecord = await repository.read(stores => findConsensus(stores, pair, fingerprint));
    if (savedRecord) return buildMergedOutcome(pair, savedRecord);

    const task = mergeTraces(traces, settings, {
      id: getConsensusId(pair),
      name: pair.sample,
      createdAt: Date.now(),
      allowDifferentSamples: options.allowDifferentSamples,
    });
    const result = await runTask(task, options);
    if (result.status !== 'merged') return buildRefusedOutcome(pair, traces, result);

    const { draft } = result;
    await repository.write(async stores => {
      throwIfCancelled(options);
      // The user may have renamed the record of an earlier run.
      const { name } = (await stores.consensuses.get(draft.id)) ?? draft;
      await storeConsensus(stores, { ...draft, name }, 'saved');
    });
    const sources = draft.sources.map(source => ({ ...source, status: 'current' as const }));
    return buildMergedOutcome(pair, { ...draft, sources });
  };
}

/** Derived from the two traces, so that merging them again replaces the earlier record. */
function getConsensusId(pair: ReadPair): string {
  return listTraceIds(pair).sort().join('+');
}

async function findConsensus(
  { consensuses }: Stores,
  pair: ReadPair,
  fingerprint: string,
): Promise<ConsensusRecord | null> {
  const candidates = await consensuses.list({ sourceId: pair.forward.id }, ALL_ROWS);
  const match = candidates.find(
    candidate =>
      candidate.fingerprint === fingerprint &&
      getSourcesByRole(candidate).reverse.id === pair.reverse.id,
  );
  return match ? consensuses.get(match.id) : null;
}
