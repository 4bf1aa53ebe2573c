import {
  ORIENTATION_BY_ROLE,
  READ_ROLES,
  type ByRole,
  type ConsensusRefusal,
} from '../consensus/consensus';
import { describeConsensusSummary, describeRefusal } from '../consensus/describeConsensus';
import type { FastaRecord } from '../exports/formatFasta';
import { buildTraceExport } from '../exports/traceExport';
import { buildConsensusExport } from '../exports/consensusExport';
import type { ConsensusRecord } from '../results/consensusRecord';
import type { Orientation } from '../sequence/read';
import type { TraceRecord, TraceSummary } from '../trace/traceRecord';
import { VERDICT_LABELS } from '../verdicts/readVerdict';
import type { ReadPair } from './pairCorrections';
import { parseTraceName } from './parseReadName';

/** A shorter kept region is usually a chance run of fair qualities in a failed reaction. */
const MINIMUM_SINGLE_READ_LENGTH = 50;

export const SAMPLE_STATUSES = ['merged', 'single', 'unusable', 'notMerged'] as const;
export type SampleStatus = (typeof SAMPLE_STATUSES)[number];

export const SAMPLE_STATUS_LABELS: Record<SampleStatus, string> = {
  notMerged: 'Not merged',
  unusable: 'Unusable',
  single: 'Single',
  merged: 'Merged',
};

/** What merging gave for one pair, or for one trace without a mate. */
export interface SampleOutcome {
  sample: string;
  source: ReadPair | TraceSummary;
  status: SampleStatus;
  /** Text for the user. */
  note: string;
  /** True for a merge that was forced, or that used a read with a verdict other than good. */
  hasWarning?: boolean;
  /** Present for 'merged' and 'single'. */
  sequence?: FastaRecord;
  /** Present for 'merged'. */
  consensusId?: string;
  /** Present for 'notMerged'. */
  refusal?: ConsensusRefusal;
}

export function buildMergedOutcome(pair: ReadPair, consensus: ConsensusRecord): SampleOutcome {
  const { description, bases } = buildConsensusExport(consensus, 'fwd');
  const readWarnings = READ_ROLES.filter(role => pair[role].verdict.kind !== 'good').map(
    role => `${role} read: ${VERDICT_LABELS[pair[role].verdict.kind].toLowerCase()}`,
  );
  const warnings = consensus.summary.isForced ? ['merged anyway', ...readWarnings] : readWarnings;
  return {
    sample: pair.sample,
    source: pair,
    status: 'merged',
    note: [describeConsensusSummary(consensus.summary), ...warnings].join(' · '),
    hasWarning: warnings.length > 0,
    sequence: { name: pair.sample, description: [description, ...readWarnings].join(', '), bases },
    consensusId: consensus.id,
  };
}

/** Offers one read of a refused pair when the other read is evidently the cause. */
export function buildRefusedOutcome(
  pair: ReadPair,
  traces: ByRole<TraceRecord>,
  refusal: ConsensusRefusal,
): SampleOutcome {
  const { sample } = pair;
  const usableReads = READ_ROLES.flatMap(role => {
    const sequence = buildSingleSequence(sample, traces[role], ORIENTATION_BY_ROLE[role]);
    return sequence ? [{ role, sequence }] : [];
  });
  if (usableReads.length === 0) {
    return { sample, source: pair, status: 'unusable', note: 'Neither read has usable sequence' };
  }
  if (usableReads.length === 1) {
    const [{ role, sequence }] = usableReads;
    return {
      sample,
      source: pair,
      status: 'single',
      note: `Only the ${role} read is usable`,
      sequence,
    };
  }

  const goodReads = usableReads.filter(({ role }) => traces[role].verdict.kind === 'good');
  if (refusal.status === 'noOverlap' && goodReads.length === 1) {
    const [{ role, sequence }] = goodReads;
    return {
      sample,
      source: pair,
      status: 'single',
      note: `No overlap, and only the ${role} read is good`,
      sequence,
    };
  }
  return {
    sample,
    source: pair,
    status: 'notMerged',
    note: describeRefusal(refusal).message,
    refusal,
  };
}

export function buildUnpairedOutcome(source: TraceSummary, trace: TraceRecord): SampleOutcome {
  const sample = trace.name;
  const sequence = buildSingleSequence(sample, trace, parseTraceName(trace).direction ?? 'fwd');
  return sequence
    ? { sample, source, status: 'single', note: 'Not part of a pair', sequence }
    : {
        sample,
        source,
        status: 'unusable',
        note: 'Not part of a pair, and without usable sequence',
      };
}

/** A reverse read is reverse-complemented, so that it runs the same way as the consensus sequences. */
function buildSingleSequence(
  sample: string,
  trace: TraceRecord,
  orientation: Orientation,
): FastaRecord | null {
  const { kind } = trace.verdict;
  const read = buildTraceExport(trace, orientation);
  if (!read || read.bases.length < MINIMUM_SINGLE_READ_LENGTH || kind === 'noSignal') return null;
  const verdictText = kind === 'good' ? '' : ` (${VERDICT_LABELS[kind].toLowerCase()})`;
  return {
    name: sample,
    description: `single read ${trace.name}${verdictText}, ${read.description}`,
    bases: read.bases,
  };
}
