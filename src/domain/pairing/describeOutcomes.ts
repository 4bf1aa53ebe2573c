import { formatCsv } from '../exports/formatCsv';
import { formatInteger } from '../text/formatNumbers';
import { isReadPair } from './pairCorrections';
import {
  SAMPLE_STATUS_LABELS,
  SAMPLE_STATUSES,
  type SampleOutcome,
  type SampleStatus,
} from './sampleOutcome';

export function countOutcomes(outcomes: readonly SampleOutcome[], status: SampleStatus): number {
  return outcomes.filter(outcome => outcome.status === status).length;
}

/** Separates the samples that get a FASTA record from those that do not. */
export function splitByInclusion(outcomes: readonly SampleOutcome[], includeSingles: boolean) {
  const isIncluded = ({ status }: SampleOutcome) =>
    status === 'merged' || (status === 'single' && includeSingles);
  return {
    included: outcomes.filter(isIncluded),
    omitted: outcomes.filter(outcome => !isIncluded(outcome)),
  };
}

/** Returns text such as "45 merged, 2 single, 1 not merged". */
export function formatOutcomeCounts(outcomes: readonly SampleOutcome[]): string {
  return SAMPLE_STATUSES.filter(status => countOutcomes(outcomes, status) > 0)
    .map(
      status =>
        `${formatInteger(countOutcomes(outcomes, status))} ${SAMPLE_STATUS_LABELS[status].toLowerCase()}`,
    )
    .join(', ');
}

export function formatOutcomeCsv(outcomes: readonly SampleOutcome[]): string {
  return formatCsv(
    ['sample', 'outcome', 'bases', 'read', 'mate', 'note'],
    outcomes.map(({ sample, status, sequence, source, note }) => [
      sample,
      SAMPLE_STATUS_LABELS[status],
      sequence?.bases.length ?? null,
      ...(isReadPair(source) ? [source.forward.name, source.reverse.name] : [source.name, null]),
      note,
    ]),
  );
}
