import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ByRole } from '../domain/consensus/consensus';
import type { MergeOutcome } from '../domain/consensus/mergeTraces';

interface ConsensusRequest {
  traceIds: Partial<ByRole<string>>;
  allowDifferentSamples: boolean;
}

interface ConsensusRun {
  /** `getConsensusFingerprint` of the reads and settings that were merged. */
  fingerprint: string;
  outcome: MergeOutcome;
}

/** The pair on the Consensus tab, with its unsaved result. */
interface ConsensusState {
  request: ConsensusRequest;
  lastRun: ConsensusRun | null;
}

const initialState: ConsensusState = {
  request: { traceIds: {}, allowDifferentSamples: false },
  lastRun: null,
};

export const consensusSlice = createSlice({
  name: 'consensus',
  initialState,
  reducers: {
    readsPicked: (_state, { payload: traceIds }: PayloadAction<ConsensusRequest['traceIds']>) => ({
      request: { traceIds, allowDifferentSamples: false },
      lastRun: null,
    }),
    differentSamplesAllowed(state) {
      state.request.allowDifferentSamples = true;
      state.lastRun = null;
    },
    consensusBuilt: (state, { payload: lastRun }: PayloadAction<ConsensusRun>) => ({
      ...state,
      lastRun,
    }),
  },
  selectors: {
    selectConsensusRequest: state => state.request,
    selectLastConsensusRun: state => state.lastRun,
  },
});

export const { readsPicked, differentSamplesAllowed, consensusBuilt } = consensusSlice.actions;
export const { selectConsensusRequest, selectLastConsensusRun } = consensusSlice.selectors;
