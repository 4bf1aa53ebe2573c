import type { LogEvent } from '../log/logEntry';
import type { Fact } from '../reports/reportBlocks';
import {
  getSourcesByRole,
  type ConsensusBody,
  type ConsensusDraft,
  type ConsensusSummary,
} from '../results/consensusRecord';
import { formatCount, formatInteger, formatPercent, formatRange } from '../text/formatNumbers';
import { MINIMUM_OVERLAP_LENGTH } from './buildConsensus';
import {
  READ_ROLES,
  type Consensus,
  type ConsensusRefusal,
  type OverlapAgreement,
} from './consensus';
import { CONFIDENT_QUALITY } from './overlapAgreement';

interface Explanation {
  message: string;
  detail: string;
}

export const OUT_OF_DATE_CONSENSUS_NOTE =
  'A read was edited or trimmed after this consensus was made.';

export function describeRefusal(refusal: ConsensusRefusal): Explanation {
  switch (refusal.status) {
    case 'sameTrace':
      return {
        message: 'The same trace cannot be both reads',
        detail: 'Choose the read from the other strand.',
      };
    case 'noUsableSequence':
      return {
        message: `The ${refusal.role} read has no usable sequence`,
        detail: 'Loosen its trim, or choose another read.',
      };
    case 'noOverlap':
      return {
        message: 'Reads do not overlap',
        detail:
          `Their kept parts need ${MINIMUM_OVERLAP_LENGTH} or more matching bases where they meet. ` +
          'Check that they belong together, or loosen their trims.',
      };
    case 'sameStrand':
      return {
        message: 'Both reads are from the same strand',
        detail: 'They overlap only in the same direction. Choose a read from the other strand.',
      };
    case 'differentSamples':
      return {
        message: 'These reads look like different samples',
        detail: `${describeAgreement(refusal)} Merging them could make a chimera.`,
      };
  }
}

function describeAgreement({ compatibleShare, confidentMismatchCount }: OverlapAgreement): string {
  const mismatchText = formatCount(confidentMismatchCount, 'mismatch', 'mismatches');
  return (
    `${formatPercent(compatibleShare, 1)} of the overlap agrees, with ${mismatchText} ` +
    `where both reads are Q${CONFIDENT_QUALITY} or better.`
  );
}

/** Returns what a reader must know before trusting `consensus`. */
export function listConsensusWarnings(consensus: Consensus): Explanation[] {
  const warnings: Explanation[] = [];
  if (consensus.isForced) {
    warnings.push({
      message: 'Merged anyway',
      detail: `These reads look like different samples: ${describeAgreement(consensus)}`,
    });
  }
  const roles = READ_ROLES.filter(role => !consensus.readHasQualities[role]);
  if (roles.length > 0) {
    warnings.push({
      message:
        roles.length === 1
          ? `The ${roles[0]} read has no quality values`
          : 'These reads have no quality values',
      detail:
        'Quality cannot settle conflicts: different calls become an IUPAC code, and a base that ' +
        'only one read has is kept.',
    });
  }
  return warnings;
}

export function listConsensusStats({ baseCount, overlap, identity }: ConsensusSummary) {
  return [
    { label: 'Bases', value: formatInteger(baseCount) },
    { label: 'Overlap', value: formatInteger(overlap) },
    { label: 'Identity', value: formatPercent(identity, 1) },
  ];
}

export function listConsensusFacts({ overlapRange, settings }: ConsensusBody): Fact[] {
  return [
    { label: 'Both strands cover', value: formatRange(overlapRange) },
    { label: 'Quality gap', value: String(settings.qualityGap) },
    { label: 'Mixed-peak share', value: String(settings.mixedPeakShare) },
  ];
}

/** Returns text such as "649 bases · 99.3% identity · 4 conflicts". */
export function describeConsensusSummary(summary: ConsensusSummary): string {
  return [
    formatCount(summary.baseCount, 'base'),
    `${formatPercent(summary.identity, 1)} identity`,
    formatCount(summary.conflictCount, 'conflict'),
  ].join(' · ');
}

export function buildConsensusLogEvent(
  draft: ConsensusDraft,
  verb: 'built' | 'saved' | 'updated',
): LogEvent {
  const { forward, reverse } = getSourcesByRole(draft);
  const { baseCount, overlap, identity, conflictCount, isForced } = draft.summary;
  const facts = [
    `${verb} from ${forward.name} and ${reverse.name}`,
    formatCount(baseCount, 'base'),
    `overlap ${formatInteger(overlap)}`,
    `identity ${formatPercent(identity, 1)}`,
    formatCount(conflictCount, 'conflict'),
    `quality gap ${draft.body.settings.qualityGap}`,
  ];
  if (isForced) facts.push('merged anyway although the reads look like different samples');
  return { action: 'consensus', targetId: draft.id, detail: `${draft.name}: ${facts.join(', ')}` };
}
