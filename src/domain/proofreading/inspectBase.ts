import type { MixedPeak } from '../mixedPeaks/mixedPeak';
import { containsIndex } from '../sequence/indexRange';
import { BASES, GAP, orientCode, type Base } from '../sequence/iupac';
import type { Orientation } from '../sequence/read';
import { formatPercent } from '../text/formatNumbers';
import type { ReadPosition } from '../trace/readPosition';
import { buildTraceRead, orientTraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';

/** The evidence for one base. Every code is in the orientation of the view. */
export interface BaseInspection {
  /** GAP for a deleted call. */
  base: string;
  /** GAP for an inserted base. */
  originalBase: string;
  isEdited: boolean;
  /** Null for a deleted call, and for a read without quality values. */
  quality: number | null;
  /** Each height is null for an inserted base, which has no peak position. */
  peakHeights: { channel: Base; height: number | null }[];
  flag: MixedPeak | null;
  isKept: boolean;
}

export function inspectBase(
  trace: TraceRecord,
  flags: readonly MixedPeak[],
  { baseIndex, insertionOffset }: ReadPosition,
  orientation: Orientation,
): BaseInspection {
  const callRange = { start: baseIndex, end: baseIndex + 1 };
  const read = orientTraceRead(buildTraceRead(trace, callRange, flags), orientation);
  const readIndex = read.origins.findIndex(origin => origin.insertionOffset === insertionOffset);
  const isDeleted = readIndex === -1;
  const isInserted = insertionOffset > 0;
  return {
    base: isDeleted ? GAP : read.bases[readIndex],
    originalBase: isInserted ? GAP : orientCode(trace.calls[baseIndex], orientation),
    isEdited: isDeleted || read.origins[readIndex].isEdited,
    quality: isDeleted || !trace.hasQualities ? null : read.quals[readIndex],
    peakHeights: BASES.map(channel => ({
      channel,
      height: isInserted ? null : trace.peakHeights[orientCode(channel, orientation)][baseIndex],
    })),
    flag: isDeleted ? null : read.origins[readIndex].flag,
    isKept: containsIndex(trace.keptRange, baseIndex),
  };
}

/** Returns text such as "Called C · Q45" or "C changed to N · Q0". */
export function describeBase({ base, originalBase, isEdited, quality }: BaseInspection): string {
  const qualityText = quality === null ? ' · no quality value' : ` · Q${quality}`;
  if (!isEdited) return `Called ${base}${qualityText}`;
  if (base === originalBase) return `Confirmed ${base}${qualityText}`;
  if (base === GAP) return `Deleted ${originalBase}`;
  if (originalBase === GAP) return `Inserted ${base}${qualityText}`;
  return `${originalBase} changed to ${base}${qualityText}`;
}

/** Returns the remarks under `describeBase`, or an empty string when there is none. */
export function describeEvidence({ flag, isKept }: BaseInspection): string {
  const remarks = [flag && `Mixed peak: ${describeFlag(flag)}`, !isKept && 'Trimmed away'];
  return remarks.filter(Boolean).join(' · ');
}

/** States the lower peak as a share of the taller one, such as "T is 62% of C". */
export function describeFlag({ primary, secondary, ratio }: MixedPeak): string {
  return ratio <= 1
    ? `${secondary} is ${formatPercent(ratio)} of ${primary}`
    : `${primary} is ${formatPercent(1 / ratio)} of ${secondary}`;
}
