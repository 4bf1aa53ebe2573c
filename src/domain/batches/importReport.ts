import { formatCount, formatInteger } from '../text/formatNumbers';
import { describeError, type ErrorDescription } from '../userError';
import type { Batch } from './batch';

export interface ImportedRecord {
  kind: 'trace' | 'reference';
  id: string;
  name: string;
}

export type ImportOutcome = { fileName: string } & (
  | { status: 'imported'; record: ImportedRecord }
  | { status: 'duplicate'; record: ImportedRecord }
  | { status: 'skipped'; reason: string }
  | { status: 'failed'; error: ErrorDescription }
);

export interface ImportReport {
  outcomes: ImportOutcome[];
  batches: Pick<Batch, 'id' | 'name'>[];
  /** Files that were not tried, after a cancellation, a full disk or an exceeded limit. */
  unprocessedCount: number;
}

export function createFailure(fileName: string, error: unknown): ImportOutcome {
  return { status: 'failed', fileName, error: describeError(error) };
}

export function createNonTraceOutcome(fileName: string): ImportOutcome {
  return { status: 'skipped', fileName, reason: 'Not a trace' };
}

export function createReport(outcomes: ImportOutcome[] = [], unprocessedCount = 0): ImportReport {
  return { outcomes, batches: [], unprocessedCount };
}

export function mergeReports(first: ImportReport, second: ImportReport): ImportReport {
  const newBatches = second.batches.filter(
    ({ id }) => !first.batches.some(batch => batch.id === id),
  );
  return {
    outcomes: [...first.outcomes, ...second.outcomes],
    batches: [...first.batches, ...newBatches],
    unprocessedCount: first.unprocessedCount + second.unprocessedCount,
  };
}

export function listOutcomes<Status extends ImportOutcome['status']>(
  report: ImportReport,
  status: Status,
) {
  return report.outcomes.filter(
    (outcome): outcome is Extract<ImportOutcome, { status: Status }> => outcome.status === status,
  );
}

/** True when the new Library rows show the whole outcome: traces without a batch, all imported. */
export function isPlainSuccess({ outcomes, batches, unprocessedCount }: ImportReport): boolean {
  return (
    batches.length === 0 &&
    unprocessedCount === 0 &&
    outcomes.every(outcome => outcome.status === 'imported' && outcome.record.kind === 'trace')
  );
}

/** Returns text such as "94 traces imported". */
export function formatImportHeadline(report: ImportReport): string {
  const records = listOutcomes(report, 'imported').map(outcome => outcome.record);
  const countTexts = ['trace', 'reference'].flatMap(kind => {
    const count = records.filter(record => record.kind === kind).length;
    return count === 0 ? [] : [formatCount(count, kind)];
  });
  return `${countTexts.join(' and ') || 'Nothing'} imported`;
}

/** Returns the non-zero counts of what was not imported, such as ["1 duplicate", "96 skipped"]. */
export function listExceptionCounts(report: ImportReport): string[] {
  const duplicateCount = listOutcomes(report, 'duplicate').length;
  const labelledCounts: [number, string][] = [
    [listOutcomes(report, 'failed').length, 'failed'],
    [duplicateCount, duplicateCount === 1 ? 'duplicate' : 'duplicates'],
    [listOutcomes(report, 'skipped').length, 'skipped'],
    [report.unprocessedCount, 'not tried'],
  ];
  return labelledCounts
    .filter(([count]) => count > 0)
    .map(([count, label]) => `${formatInteger(count)} ${label}`);
}
