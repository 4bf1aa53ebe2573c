import { renderConsensusReport } from '../../domain/consensus/renderConsensusReport';
import type { ConsensusPeaks } from '../../domain/consensus/renderPeaksSection';
import type { Html } from '../../domain/reports/html';
import type { ConsensusRecord } from '../../domain/results/consensusRecord';
import { selectSettings } from '../../state/settingsSlice';
import type { AppThunk } from '../../state/store';
import type { Stores } from '../../storage/repository';
import { readStorage } from '../storage/readStorage';
import { requireConsensus } from './requireConsensus';
import { requireSourceTraces } from './sourceTraces';

/** Returns the HTML of a saved consensus's PDF. */
export function buildConsensusReport(
  consensusId: string,
  alignmentSection: Html | null = null,
): AppThunk<string> {
  return (dispatch, getState) =>
    dispatch(
      readStorage(async stores => {
        const record = await requireConsensus(stores, consensusId);
        const signals = await loadUnchangedSignals(stores, record);
        const { channelPalette } = selectSettings(getState());
        const peaks = signals && { signals, channelPalette };
        return renderConsensusReport(record, peaks, alignmentSection, Date.now());
      }),
    );
}

async function loadUnchangedSignals(
  stores: Stores,
  record: ConsensusRecord,
): Promise<ConsensusPeaks['signals'] | null> {
  if (record.sources.some(source => source.status !== 'current')) return null;
  const { forward, reverse } = await requireSourceTraces(stores, record);
  const forwardChannels = await stores.channels.get(forward.id);
  const reverseChannels = await stores.channels.get(reverse.id);
  if (!forwardChannels || !reverseChannels) return null;
  return {
    forward: { trace: forward, channels: forwardChannels },
    reverse: { trace: reverse, channels: reverseChannels },
  };
}
