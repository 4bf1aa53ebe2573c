import { BaseText } from '../../components/BaseText';
import { NameText } from '../../components/NameText';
import { Text } from '../../components/Text';
import type { Tone } from '../../components/theme/tones';
import type { AnnotatedMixedSite } from '../../domain/annotation/annotateMixedSite';
import { describeAnnotation } from '../../domain/annotation/describeAnnotation';
import { getAnchorIndex, getVariantType } from '../../domain/annotation/variant';
import type { MergedDifference } from '../../domain/cloneCheck/cloneCheck';
import { getNamedRead, type JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import {
  describeCalls,
  describeVariant,
  DIFFERENCE_STATUS_LABELS,
  formatVariantPosition,
  listSiteReadNames,
} from '../../domain/cloneCheck/text/describeDifference';
import {
  describeReadAlignment,
  describeReadProblem,
} from '../../domain/cloneCheck/text/describeRead';
import { OTHER_STRAND_LABELS } from '../../domain/genotype/mixedSites';
import { getRangeLength, type IndexRange } from '../../domain/sequence/indexRange';
import { formatList } from '../../domain/text/formatList';
import {
  formatCount,
  formatInteger,
  formatPercent,
  formatRange,
} from '../../domain/text/formatNumbers';
import { useAppNavigation } from '../routes';
import { BadgeRow } from './BadgeRow';

const MAXIMUM_NAME_COUNT = 4;

const DIFFERENCE_TONES: Record<MergedDifference['status'], Tone> = {
  established: 'danger',
  disputed: 'warning',
  unresolved: 'accent',
  overruled: 'neutral',
};

const SOURCE_BADGES = {
  current: undefined,
  changed: { label: 'Changed', tone: 'warning' },
  deleted: { label: 'Deleted', tone: 'neutral' },
} as const;

function useOpenStack({ record }: JudgedCheck) {
  const navigation = useAppNavigation();
  return (referenceIndex: number) =>
    navigation.navigate('ReadStack', { checkId: record.id, referenceIndex });
}

/** Returns one line such as "Supported by a, b", or none without names. */
function listNameLine(prefix: string, names: readonly string[]): string[] {
  return names.length === 0 ? [] : [`${prefix} ${formatList(names, MAXIMUM_NAME_COUNT)}`];
}

export function DifferenceRow({
  check,
  difference,
}: {
  check: JudgedCheck;
  difference: MergedDifference;
}) {
  const openStack = useOpenStack(check);
  const { sequence } = check.reference;
  const position = formatVariantPosition(difference, sequence);
  const description = describeVariant(difference, sequence);
  return (
    <BadgeRow
      title={`${position} ${description}`}
      badge={{
        label: DIFFERENCE_STATUS_LABELS[difference.status],
        tone: DIFFERENCE_TONES[difference.status],
      }}
      note={describeAnnotation(difference.annotation)}
      captions={[
        ...listNameLine('Supported by', describeCalls(difference.supporting, check.record)),
        ...listNameLine('Contradicted by', describeCalls(difference.contradicting, check.record)),
      ]}
      onPress={() => openStack(getAnchorIndex(difference))}
    >
      <Text variant="mono">{position}</Text>
      {getVariantType(difference) === 'sub' ? (
        <Text>
          <BaseText bases={sequence[difference.start]} /> → <BaseText bases={difference.bases} />
        </Text>
      ) : (
        <Text variant="label">{description}</Text>
      )}
    </BadgeRow>
  );
}

export function MixedSiteRow({ check, site }: { check: JudgedCheck; site: AnnotatedMixedSite }) {
  const openStack = useOpenStack(check);
  const position = formatInteger(site.referenceIndex + 1);
  const isStanding = check.judgement.standingFlagIndexes.includes(site.referenceIndex);
  return (
    <BadgeRow
      title={`${position} ${site.referenceBase} → ${site.bases.join(' and ')}`}
      badge={{
        label: OTHER_STRAND_LABELS[site.otherStrand],
        tone: isStanding ? 'warning' : 'neutral',
      }}
      note={describeAnnotation(site.annotation)}
      captions={[
        ...listNameLine(
          `Second peak ${formatPercent(site.ratio)} · mixed in`,
          listSiteReadNames(site, 'mixed', check.record),
        ),
        ...listNameLine('Clean in', listSiteReadNames(site, 'clean', check.record)),
      ]}
      onPress={() => openStack(site.referenceIndex)}
    >
      <Text variant="mono">{position}</Text>
      <Text>
        <BaseText bases={site.referenceBase} /> → <BaseText bases={site.bases[0]} /> and{' '}
        <BaseText bases={site.bases[1]} />
      </Text>
    </BadgeRow>
  );
}

export function FlagRow({ check, referenceIndex }: { check: JudgedCheck; referenceIndex: number }) {
  const openStack = useOpenStack(check);
  const position = formatInteger(referenceIndex + 1);
  return (
    <BadgeRow
      title={position}
      badge={{ label: 'Another peak is taller', tone: 'warning' }}
      onPress={() => openStack(referenceIndex)}
    >
      <Text variant="mono">{position}</Text>
    </BadgeRow>
  );
}

export function UncoveredRow({ check, range }: { check: JudgedCheck; range: IndexRange }) {
  const openStack = useOpenStack(check);
  return (
    <BadgeRow
      title={formatRange(range)}
      badge={{
        label: `${formatCount(getRangeLength(range), 'base')} not covered`,
        tone: 'neutral',
      }}
      // A range at the reference's start has reads beside its end only.
      onPress={() => openStack(range.start === 0 ? range.end - 1 : range.start)}
    >
      <Text variant="mono">{formatRange(range)}</Text>
    </BadgeRow>
  );
}

export function CheckedReadRow({ check, traceId }: { check: JudgedCheck; traceId: string }) {
  const navigation = useAppNavigation();
  const openStack = useOpenStack(check);
  const read = getNamedRead(check.record, traceId);

  function openPeaks() {
    if (read.divergences.length > 0) return openStack(read.divergences[0].referenceIndex);
    const focus = read.genotype
      ? { baseIndex: read.genotype.mixedStart, insertionOffset: 0 }
      : undefined;
    navigation.navigate('Trace', { traceId, focus });
  }

  return (
    <BadgeRow
      title={read.name}
      badge={SOURCE_BADGES[read.status]}
      note={describeReadProblem(read) ?? ''}
      captions={[describeReadAlignment(read)]}
      onPress={read.status === 'deleted' ? undefined : openPeaks}
    >
      <NameText name={read.name} />
    </BadgeRow>
  );
}
