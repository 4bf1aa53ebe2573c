import type { AlignmentSubject } from '../../domain/alignmentReport/buildAlignmentBody';
import { canRefreshConsensus } from '../../domain/results/consensusRecord';
import type { ResultSource, SourceKey } from '../../domain/results/savedResult';
import { toResultSource } from '../../domain/results/toResultSource';
import type { TaskOptions } from '../../domain/tasks/task';
import { getKeptRead } from '../../domain/trace/getKeptRead';
import { UserError } from '../../domain/userError';
import { selectSettings } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { refreshConsensus } from '../consensus/refreshConsensus';
import { requireConsensus } from '../consensus/requireConsensus';
import { requireTrace } from '../storage/requireTrace';
import { findMate } from './findMate';

interface LoadedSubject {
  source: ResultSource;
  subject: AlignmentSubject;
}

/** An out-of-date consensus is merged again first, so that it agrees with its reads' peaks. */
export function loadAlignmentSubject(
  { kind, id }: SourceKey,
  options: TaskOptions,
): AppThunk<LoadedSubject> {
  return async (dispatch, getState, { repository }) => {
    const { mixedPeakShare } = selectSettings(getState());
    if (kind === 'trace') return repository.read(stores => loadTrace(stores, id, mixedPeakShare));
    const consensus = await repository.read(stores => requireConsensus(stores, id));
    if (canRefreshConsensus(consensus)) await dispatch(refreshConsensus(id, options));
    return repository.read(stores => loadConsensus(stores, id));
  };
}

export async function requireSource(stores: Stores, { kind, id }: SourceKey): Promise<void> {
  await (kind === 'trace' ? requireTrace(stores, id) : requireConsensus(stores, id));
}

async function loadTrace(
  stores: Stores,
  id: string,
  mixedPeakShare: number,
): Promise<LoadedSubject> {
  const trace = await requireTrace(stores, id);
  const read = getKeptRead(trace, mixedPeakShare);
  if (read.bases === '') {
    throw new UserError('This read has no usable sequence', 'Change its trim to keep some bases.');
  }
  // The search for a mate reads every name in the library, and only a flag needs one.
  const mate = read.origins.some(origin => origin.flag) ? await findMate(stores, trace) : null;
  return { source: toResultSource(trace), subject: { kind: 'trace', trace, mate } };
}

async function loadConsensus(stores: Stores, id: string): Promise<LoadedSubject> {
  const consensus = await requireConsensus(stores, id);
  const traces = await Promise.all(
    consensus.sources
      .filter(source => source.status === 'current')
      .map(source => requireTrace(stores, source.id)),
  );
  const { name, fingerprint } = consensus;
  return {
    source: { kind: 'consensus', id, name, fingerprint: fingerprint ?? '' },
    subject: { kind: 'consensus', consensus, traces },
  };
}
