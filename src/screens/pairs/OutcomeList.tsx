import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { StatRow } from '../../components/StatRow';
import { SwitchRow } from '../../components/SwitchRow';
import type { Tone } from '../../components/theme/tones';
import { countOutcomes, splitByInclusion } from '../../domain/pairing/describeOutcomes';
import { isReadPair } from '../../domain/pairing/pairCorrections';
import {
  SAMPLE_STATUS_LABELS,
  SAMPLE_STATUSES,
  type SampleOutcome,
  type SampleStatus,
} from '../../domain/pairing/sampleOutcome';
import { formatList } from '../../domain/text/formatList';
import { formatCount, formatInteger } from '../../domain/text/formatNumbers';

const MAXIMUM_LISTED_NAME_COUNT = 4;

const TONE_BY_STATUS: Record<Exclude<SampleStatus, 'merged'>, Tone> = {
  single: 'warning',
  notMerged: 'danger',
  unusable: 'neutral',
};

function getOutcomeBadge({ status, hasWarning }: SampleOutcome) {
  if (hasWarning) return { label: 'Needs a look', tone: 'warning' as const };
  if (status === 'merged') return undefined;
  return { label: SAMPLE_STATUS_LABELS[status], tone: TONE_BY_STATUS[status] };
}

/** Samples without a consensus come first, then merges with a warning. */
function compareOutcomes(first: SampleOutcome, second: SampleOutcome): number {
  return (
    SAMPLE_STATUSES.indexOf(second.status) - SAMPLE_STATUSES.indexOf(first.status) ||
    Number(second.hasWarning ?? false) - Number(first.hasWarning ?? false)
  );
}

interface OutcomeListProps {
  outcomes: readonly SampleOutcome[];
  includeSingles: boolean;
  onIncludeSinglesChange: (includeSingles: boolean) => void;
  onOpen: (outcome: SampleOutcome) => void;
}

export function OutcomeList({
  outcomes,
  includeSingles,
  onIncludeSinglesChange,
  onOpen,
}: OutcomeListProps) {
  const omittedSamples = splitByInclusion(outcomes, includeSingles).omitted.map(
    ({ sample }) => sample,
  );
  const stats = SAMPLE_STATUSES.map(status => ({
    label: SAMPLE_STATUS_LABELS[status],
    value: formatInteger(countOutcomes(outcomes, status)),
  }));

  return (
    <CardList
      items={[...outcomes].sort(compareOutcomes)}
      getKey={({ source }) => (isReadPair(source) ? source.forward.id : source.id)}
      renderRow={outcome => (
        <ListRow
          title={outcome.sample}
          isName
          subtitle={outcome.note}
          badge={getOutcomeBadge(outcome)}
          onPress={() => onOpen(outcome)}
        />
      )}
      header={
        <>
          <StatRow stats={stats} />
          {omittedSamples.length > 0 && (
            <Notice
              tone="warning"
              title={`${formatCount(omittedSamples.length, 'sample is', 'samples are')} not in the FASTA`}
              detail={formatList(omittedSamples, MAXIMUM_LISTED_NAME_COUNT)}
            />
          )}
          {countOutcomes(outcomes, 'single') > 0 && (
            <Card>
              <SwitchRow
                label="Include single reads"
                description="Marked “single read” in the FASTA"
                isChecked={includeSingles}
                onChange={onIncludeSinglesChange}
              />
            </Card>
          )}
        </>
      }
    />
  );
}
