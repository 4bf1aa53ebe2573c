import { formatCount } from '../text/formatNumbers';

export interface RestoreReport {
  /** Traces that were added, or that took the backup's name, batch, trim or edits. */
  traceCount: number;
  /** Existing batches that took the backup's name or pair corrections. */
  batchCount: number;
  referenceCount: number;
  resultCount: number;
  settingCount: number;
  /** Traces whose trim or edits on this device differ from the backup's, and were retained. */
  differingTraceNames: string[];
  /** Traces that were not restored, because neither the backup nor this device has the original. */
  incompleteTraceNames: string[];
}

export function createRestoreReport(): RestoreReport {
  return {
    traceCount: 0,
    batchCount: 0,
    referenceCount: 0,
    resultCount: 0,
    settingCount: 0,
    differingTraceNames: [],
    incompleteTraceNames: [],
  };
}

/** Returns text such as "Restored 12 traces, 1 reference". */
export function formatRestoreHeadline(report: RestoreReport): string {
  const { traceCount, batchCount, referenceCount, resultCount, settingCount } = report;
  const countTexts = [
    traceCount > 0 && formatCount(traceCount, 'trace'),
    batchCount > 0 && formatCount(batchCount, 'batch', 'batches'),
    referenceCount > 0 && formatCount(referenceCount, 'reference'),
    resultCount > 0 && formatCount(resultCount, 'saved result'),
    settingCount > 0 && formatCount(settingCount, 'setting'),
  ].filter(Boolean);
  if (countTexts.length > 0) return `Restored ${countTexts.join(', ')}`;
  const skippedCount = report.differingTraceNames.length + report.incompleteTraceNames.length;
  return skippedCount > 0 ? 'Nothing was restored' : 'Nothing new to restore';
}
