import { describeTrim } from '../edits/describeTrim';
import { getRangeLength } from '../sequence/indexRange';
import { formatDate, formatDateTime } from '../text/formatDates';
import { formatInteger, formatRange } from '../text/formatNumbers';
import { TRACE_FORMAT_LABELS, type RunDetails } from '../trace/decodedTrace';
import { computeMeanQuality, countReliableBases } from '../trace/qualityStatistics';
import type { TraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import type { Fact } from './reportBlocks';

// The Details sheet, the trim preview and the PDF all print these facts.

export const NO_QUALITY_WARNING = {
  title: 'This file has no quality values',
  detail: 'Trimming uses a quality estimated from the peaks. The estimate is never exported.',
};

interface QualityValues {
  quals: readonly number[];
  hasQualities: boolean;
}

/** Returns the length, mean Q and Q20 count of a read or of a trace's calls. */
export function listQualityStats(
  { quals, hasQualities }: QualityValues,
  lengthLabel: string,
): Fact[] {
  const length = { label: lengthLabel, value: formatInteger(quals.length) };
  if (!hasQualities) return [length, { label: 'Mean Q', value: 'No quality values' }];
  return [
    length,
    { label: 'Mean Q', value: computeMeanQuality(quals).toFixed(1) },
    { label: 'Bases ≥Q20', value: formatInteger(countReliableBases(quals)) },
  ];
}

/** `keptRead` must carry the flags found with `mixedPeakShare`. */
export function listReadFacts(
  trace: TraceRecord,
  keptRead: TraceRead,
  mixedPeakShare: number,
): Fact[] {
  const { trim, keptRange, mixedStretch, hasQualities } = trace;
  const flagCount = keptRead.origins.filter(origin => origin.flag).length;
  const usesEstimate = !hasQualities && trim.method !== 'manual';
  return listDefinedFacts({
    'Kept range': getRangeLength(keptRange) > 0 ? formatRange(keptRange) : 'No usable sequence',
    Trim: `${describeTrim(trim)}${usesEstimate ? ', on estimated quality' : ''}`,
    Edits: formatInteger(trace.edits.length),
    'Mixed peaks': `${formatInteger(flagCount)} at a share of ${mixedPeakShare}`,
    'Mixed stretch': mixedStretch ? formatRange(mixedStretch) : undefined,
  });
}

export function listRunFacts(run: RunDetails): Fact[] {
  return listDefinedFacts({
    Sample: run.sampleName,
    Instrument: run.instrument,
    'Dye set': run.dyeSet,
    'Run date': run.runDate && formatDate(run.runDate),
    Lane: run.lane?.toString(),
    Well: run.well,
  });
}

export function listFileFacts(trace: TraceRecord): Fact[] {
  return [
    ...listDefinedFacts({
      'File name': trace.fileName,
      Format: TRACE_FORMAT_LABELS[trace.format],
      Origin: trace.isSample ? 'Synthetic sample data' : undefined,
      Imported: formatDateTime(trace.importedAt),
      'Call sets': trace.hasAlternateCalls ? 'Sets 1 and 2 differ. Set 2 is used.' : undefined,
    }),
    { label: 'SHA-256', value: trace.sha256, isMonospace: true },
  ];
}

function listDefinedFacts(valueByLabel: Record<string, string | undefined>): Fact[] {
  return Object.entries(valueByLabel).flatMap(([label, value]) =>
    value ? [{ label, value }] : [],
  );
}
