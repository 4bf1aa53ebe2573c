import { findMixedPeaks } from '../mixedPeaks/findMixedPeaks';
import { buildTraceRead, type TraceRead } from './traceRead';
import type { TraceRecord } from './traceRecord';

/** Returns the trimmed and edited read, in the file's orientation, with its mixed-peak flags. */
export function getKeptRead(trace: TraceRecord, mixedPeakShare: number): TraceRead {
  return buildTraceRead(trace, trace.keptRange, findMixedPeaks(trace, mixedPeakShare));
}
