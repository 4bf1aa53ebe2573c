import type { SavedResult } from './savedResult';

export type ConsensusSummary = Record<string, unknown>;
export type ConsensusBody = Record<string, unknown>;
export type ConsensusRecord = SavedResult<ConsensusSummary, ConsensusBody>;
