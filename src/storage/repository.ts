import type { CloneCheck } from '../domain/cloneCheck/cloneCheck';
import type { AlignmentBody, AlignmentSummary } from '../domain/results/alignmentRecord';
import type { CloneCheckSummary } from '../domain/results/cloneCheckRecord';
import type { ConsensusBody, ConsensusSummary } from '../domain/results/consensusRecord';
import type { BatchStore } from './stores/batchStore';
import type { ChannelStore } from './stores/channelStore';
import type { LogStore } from './stores/logStore';
import type { OrphanFileStore } from './stores/orphanFileStore';
import type { ReferenceStore } from './stores/referenceStore';
import type { ResultStore } from './stores/resultStore';
import type { SettingsStore } from './stores/settingsStore';
import type { TraceStore } from './stores/traceStore';
import type { TraceSummaryStore } from './stores/traceSummaryStore';

export interface Stores {
  traces: TraceStore;
  traceSummaries: TraceSummaryStore;
  channels: ChannelStore;
  batches: BatchStore;
  references: ReferenceStore;
  alignments: ResultStore<AlignmentSummary, AlignmentBody>;
  consensuses: ResultStore<ConsensusSummary, ConsensusBody>;
  cloneChecks: ResultStore<CloneCheckSummary, CloneCheck>;
  log: LogStore;
  orphanFiles: OrphanFileStore;
  settings: SettingsStore;
}

/**
 * The library. Operations run one at a time, so a read never sees half of a write. An operation
 * must not call the repository itself, which would wait forever.
 */
export interface Repository {
  read<Result>(operation: (stores: Stores) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, so that a change and its log entry commit together. */
  write<Result>(operation: (stores: Stores) => Promise<Result>): Promise<Result>;
}
