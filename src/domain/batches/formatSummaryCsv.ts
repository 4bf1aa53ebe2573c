import { formatCsv } from '../exports/formatCsv';
import type { TraceSummary } from '../trace/traceRecord';
import { VERDICT_LABELS } from '../verdicts/readVerdict';
import { getTraceWell, needsRepeat } from './plateMap';
import { formatWell } from './wells';

const COLUMNS = [
  'name',
  'well',
  'verdict',
  'repeat',
  'reason',
  'bases',
  'kept',
  'mean Q',
  'Q20',
  'edits',
  'file',
];

/** Returns one row for each trace. The quality cells are empty when there is nothing to measure. */
export function formatSummaryCsv(traces: readonly TraceSummary[]): string {
  const rows = traces.map(trace => {
    const well = getTraceWell(trace);
    return [
      trace.name,
      well && formatWell(well),
      VERDICT_LABELS[trace.verdict.kind],
      needsRepeat(trace) ? 'yes' : 'no',
      trace.verdict.reason,
      trace.baseCount,
      trace.keptLength,
      trace.hasQualities && trace.keptLength > 0 ? Number(trace.meanQ.toFixed(1)) : null,
      trace.hasQualities ? trace.q20Count : null,
      trace.editCount,
      trace.fileName,
    ];
  });
  return formatCsv(COLUMNS, rows);
}
