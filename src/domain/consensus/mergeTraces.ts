import { pairByName } from '../pairing/pairByName';
import type { ConsensusDraft, ConsensusSettings } from '../results/consensusRecord';
import { toResultSource } from '../results/toResultSource';
import type { Task } from '../tasks/task';
import { getKeptRead } from '../trace/getKeptRead';
import { getReadFingerprint } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import { buildConsensusTask, type ConsensusOptions } from './buildConsensus';
import { mapRoles, READ_ROLES, type ByRole, type ConsensusRefusal } from './consensus';

interface MergeOptions extends ConsensusOptions {
  id: string;
  /** Unix time in milliseconds. */
  createdAt: number;
  /** Defaults to the sample name that the two traces share, or else to both their names. */
  name?: string;
}

export type MergeOutcome = { status: 'merged'; draft: ConsensusDraft } | ConsensusRefusal;

/** Merges the trimmed and edited reads of two traces into an unsaved record, or returns why not. */
export function* mergeTraces(
  traces: ByRole<TraceRecord>,
  { qualityGap, mixedPeakShare }: ConsensusSettings,
  options: MergeOptions,
): Task<MergeOutcome> {
  if (traces.forward.id === traces.reverse.id) return { status: 'sameTrace' };
  const reads = mapRoles(role => getKeptRead(traces[role], mixedPeakShare));
  const consensus = yield* buildConsensusTask(reads.forward, reads.reverse, qualityGap, options);
  if (consensus.status !== 'merged') return consensus;

  const settings = { qualityGap, mixedPeakShare };
  const readFingerprints = mapRoles(role => getReadFingerprint(traces[role]));
  const provenance = mapRoles(role => {
    const { fileName, sha256, trim, keptRange, edits } = traces[role];
    return { fileName, sha256, trim, keptRange, edits };
  });
  const draft: ConsensusDraft = {
    id: options.id,
    name: options.name ?? suggestConsensusName(traces.forward.name, traces.reverse.name),
    createdAt: options.createdAt,
    referenceId: null,
    fingerprint: getConsensusFingerprint(readFingerprints, settings),
    sources: READ_ROLES.map(role => toResultSource(traces[role])),
    summary: {
      baseCount: consensus.sequence.length,
      overlap: consensus.overlap,
      identity: consensus.identity,
      conflictCount: consensus.conflicts.length,
      isForced: consensus.isForced,
    },
    body: { ...consensus, settings, provenance },
  };
  return { status: 'merged', draft };
}

/** Identifies every input that determines the consensus of one pair of traces. */
export function getConsensusFingerprint(
  readFingerprints: ByRole<string>,
  { qualityGap, mixedPeakShare }: ConsensusSettings,
): string {
  return [readFingerprints.forward, readFingerprints.reverse, qualityGap, mixedPeakShare].join('|');
}

function suggestConsensusName(forwardName: string, reverseName: string): string {
  const pair = pairByName([forwardName, reverseName]).find(
    group => group.forward.length === 1 && group.reverse.length === 1,
  );
  return pair?.sample || `${forwardName} + ${reverseName}`;
}
