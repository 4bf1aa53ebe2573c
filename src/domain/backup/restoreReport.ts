import { formatCount } from '../text/formatNumbers';

export interface RestoreReport {
  traceCount: number;
  referenceCount: number;
  resultCount: number;
  /** Traces whose trim or edits on this device differ from the backup's, and were retained. */
  differingTraceNames: string[];
}

/** Returns text such as "Restored 12 traces, 1 reference". */
export function formatRestoreHeadline({
  traceCount,
  referenceCount,
  resultCount,
}: RestoreReport): string {
  const countTexts = [
    traceCount > 0 && formatCount(traceCount, 'trace'),
    referenceCount > 0 && formatCount(referenceCount, 'reference'),
    resultCount > 0 && formatCount(resultCount, 'saved result'),
  ].filter(Boolean);
  return countTexts.length > 0 ? `Restored ${countTexts.join(', ')}` : 'Nothing new to restore';
}
