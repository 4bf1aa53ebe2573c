import { getAnchorIndex, getVariantType, type Variant } from '../../annotation/variant';
import { OTHER_STRAND_LABELS, type MixedSite } from '../../genotype/mixedSites';
import type { CloneCheckRecord } from '../../results/cloneCheckRecord';
import { sliceCircular, splitAtOrigin } from '../../sequence/circularRanges';
import { formatRanges } from '../../text/formatList';
import { formatCount, formatInteger } from '../../text/formatNumbers';
import type { MergedDifference, ReadCall } from '../cloneCheck';
import { getNamedRead, type JudgedCheck } from '../judgedCheck';

const MAXIMUM_LISTED_BASE_COUNT = 8;

export const DIFFERENCE_STATUS_LABELS: Record<MergedDifference['status'], string> = {
  established: 'Differs',
  disputed: 'Reads disagree',
  unresolved: 'Low quality',
  overruled: 'Likely miscall',
};

/** Returns "2,325", "100–102", or "after 99" for an insertion. */
export function formatVariantPosition(variant: Variant, sequence: string): string {
  if (getVariantType(variant) === 'ins') return `after ${formatInteger(variant.start)}`;
  return formatRanges(splitAtOrigin(variant, sequence.length));
}

/** Returns text such as "T→A", "GGA inserted" or "312 bases deleted". */
export function describeVariant(variant: Variant, sequence: string): string {
  const referenceBases = summarizeBases(sliceCircular(sequence, variant.start, variant.end));
  switch (getVariantType(variant)) {
    case 'sub':
      return `${referenceBases}→${variant.bases}`;
    case 'ins':
      return `${summarizeBases(variant.bases)} inserted`;
    case 'del':
      return `${referenceBases} deleted`;
    case 'replacement':
      return `${referenceBases} replaced by ${summarizeBases(variant.bases)}`;
  }
}

function summarizeBases(bases: string): string {
  return bases.length > MAXIMUM_LISTED_BASE_COUNT ? formatCount(bases.length, 'base') : bases;
}

/** Returns "name (Q52)" for each call. An estimated quality is left out. */
export function describeCalls(calls: readonly ReadCall[], record: CloneCheckRecord): string[] {
  return calls.map(({ traceId, quality }) => {
    const { name, hasQualities } = getNamedRead(record, traceId);
    return hasQualities ? `${name} (Q${quality})` : name;
  });
}

export function listSiteReadNames(
  site: MixedSite,
  state: 'mixed' | 'clean',
  record: CloneCheckRecord,
): string[] {
  return site.observations
    .filter(observation => observation.state === state)
    .map(({ traceId }) => getNamedRead(record, traceId).name);
}

/** Returns text such as "T→A at 2,325" or "GGA inserted after 99". */
export function describeWithPosition(variant: Variant, sequence: string): string {
  const separator = getVariantType(variant) === 'ins' ? ' ' : ' at ';
  return describeVariant(variant, sequence) + separator + formatVariantPosition(variant, sequence);
}

/** Says what was found at a reference base, or else names the reference. */
export function describePosition(
  { record, reference }: JudgedCheck,
  referenceIndex: number,
): string {
  const differences = record.body.differences
    .filter(difference => getAnchorIndex(difference) === referenceIndex)
    .map(
      difference =>
        `${describeVariant(difference, reference.sequence)} · ${DIFFERENCE_STATUS_LABELS[difference.status]}`,
    );
  const sites = record.body.mixedSites
    .filter(site => site.referenceIndex === referenceIndex)
    .map(site => `${site.bases.join(' and ')} · ${OTHER_STRAND_LABELS[site.otherStrand]}`);
  const hasDivergence = record.body.reads.some(read =>
    read.divergences.some(divergence => divergence.referenceIndex === referenceIndex),
  );
  const fallbackText = hasDivergence ? 'A read stops matching here' : reference.name;
  return differences.join('; ') || sites.join('; ') || fallbackText;
}
