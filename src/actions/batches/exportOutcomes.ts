import type { ShareOutcome } from '../../device/services';
import { formatFasta } from '../../domain/exports/formatFasta';
import { makeNamesUnique } from '../../domain/exports/makeNamesUnique';
import {
  formatOutcomeCounts,
  formatOutcomeCsv,
  splitByInclusion,
} from '../../domain/pairing/describeOutcomes';
import type { SampleOutcome } from '../../domain/pairing/sampleOutcome';
import { formatCount } from '../../domain/text/formatNumbers';
import type { AppThunk } from '../../state/store';
import { shareExport } from '../exports/shareExport';

/** Shares one sequence for each sample that has one. The log names the samples that do not. */
export function exportOutcomeFasta(
  outcomes: readonly SampleOutcome[],
  scopeName: string,
  { includeSingles = true } = {},
): AppThunk<ShareOutcome> {
  const { included, omitted } = splitByInclusion(outcomes, includeSingles);
  const records = makeNamesUnique(included.flatMap(outcome => outcome.sequence ?? []));
  const omittedText =
    omitted.length === 0 ? '' : `; left out ${omitted.map(({ sample }) => sample).join(', ')}`;
  return shareExport({
    baseName: `${scopeName}_consensus`,
    extension: 'fasta',
    content: { kind: 'text', text: formatFasta(records) },
    logTargetId: null,
    logDetail: `${scopeName}: FASTA of ${formatOutcomeCounts(included)}${omittedText}`,
  });
}

export function exportOutcomeCsv(
  outcomes: readonly SampleOutcome[],
  scopeName: string,
): AppThunk<ShareOutcome> {
  return shareExport({
    baseName: `${scopeName}_outcomes`,
    extension: 'csv',
    content: { kind: 'text', text: formatOutcomeCsv(outcomes) },
    logTargetId: null,
    logDetail: `${scopeName}: outcome CSV of ${formatCount(outcomes.length, 'sample')}`,
  });
}
