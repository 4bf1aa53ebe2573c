import { findMixedPeaks } from '../mixedPeaks/findMixedPeaks';
import { containsIndex } from '../sequence/indexRange';
import { hasUsableSequence, type Orientation } from '../sequence/read';
import { formatCount } from '../text/formatNumbers';
import { buildTraceRead, buildWholeRead, orientTraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import type { ExportOptions } from './exportOptions';
import type { FastqRecord } from './formatFastq';
import type { QualityRow } from './formatQualityCsv';
import { buildHeaderDescription } from './sequenceHeader';

/** Returns the kept read for `formatFasta` or `formatFastq`, or null without usable sequence. */
export function buildTraceExport(trace: TraceRecord, orientation: Orientation): FastqRecord | null {
  const { keptRange, hasQualities } = trace;
  const { bases, quals } = orientTraceRead(buildTraceRead(trace, keptRange), orientation);
  if (!hasUsableSequence(bases)) return null;

  const editCount = trace.edits.filter(edit => containsIndex(keptRange, edit.baseIndex)).length;
  const remarks = [`bases ${keptRange.start + 1}-${keptRange.end}`];
  if (editCount > 0) remarks.push(formatCount(editCount, 'edit'));
  const description = buildHeaderDescription(remarks, { orientation, hasQualities });
  return { name: trace.name, description, bases, quals };
}

/** Returns the rows for `formatQualityCsv`, or null without usable sequence. */
export function listTraceQualityRows(
  trace: TraceRecord,
  mixedPeakShare: number,
  { orientation, includeTrimmedEnds }: Pick<ExportOptions, 'orientation' | 'includeTrimmedEnds'>,
): QualityRow[] | null {
  const flags = findMixedPeaks(trace, mixedPeakShare);
  const read = includeTrimmedEnds
    ? buildWholeRead(trace, flags)
    : buildTraceRead(trace, trace.keptRange, flags);
  if (!hasUsableSequence(read.bases)) return null;

  const { bases, quals, origins } = orientTraceRead(read, orientation);
  return origins.map(({ baseIndex, insertionOffset, isEdited, flag }, index) => ({
    position: insertionOffset === 0 ? baseIndex + 1 : `${baseIndex + 1}+${insertionOffset}`,
    base: bases[index],
    quality: quals[index],
    isTrimmed: !containsIndex(trace.keptRange, baseIndex),
    isEdited,
    isFlagged: flag !== null,
  }));
}
