import type { ByRole, Consensus } from '../consensus/consensus';
import type { Settings } from '../settings/settings';
import type { TraceRecord } from '../trace/traceRecord';
import { isOutOfDate, type ResultDraft, type SavedResult } from './savedResult';

export type ConsensusSettings = Pick<Settings, 'qualityGap' | 'mixedPeakShare'>;

export interface ConsensusSummary extends Pick<Consensus, 'overlap' | 'identity' | 'isForced'> {
  baseCount: number;
  conflictCount: number;
}

/** What a report says about a source, retained in case that trace is later changed or deleted. */
type ReadProvenance = Pick<TraceRecord, 'fileName' | 'sha256' | 'trim' | 'keptRange' | 'edits'>;

export interface ConsensusBody extends Consensus {
  settings: ConsensusSettings;
  provenance: ByRole<ReadProvenance>;
}

/** `sources` holds the forward trace, then the reverse trace. */
export type ConsensusDraft = ResultDraft<ConsensusSummary, ConsensusBody>;
export type ConsensusRecord = SavedResult<ConsensusSummary, ConsensusBody>;

export function getSourcesByRole<Source>(result: { sources: readonly Source[] }): ByRole<Source> {
  const [forward, reverse] = result.sources;
  return { forward, reverse };
}

export function canRefreshConsensus(consensus: ConsensusRecord): boolean {
  return isOutOfDate(consensus) && consensus.sources.every(source => source.status !== 'deleted');
}
