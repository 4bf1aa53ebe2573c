import { buildAbifTags, encodeAbif } from '../src/domain/formats/abif/encodeAbif';
import type { CalledSignal } from '../src/domain/trace/measureTrace';
import type { TraceRecord } from '../src/domain/trace/traceRecord';
import { simulateMixedRead } from './simulateMixedRead';
import { decodeTestTrace } from './traceBuilders';

/** Returns `{ trace, channels, bytes }` for the imported ABIF file of `signal`. */
export function buildTraceFromSignal(signal: CalledSignal, fields: Partial<TraceRecord> = {}) {
  return decodeTestTrace(encodeAbif(buildAbifTags({ ...signal, run: {} })), fields);
}

/** As `buildTraceFromSignal`, for an equal mixture of `sequences`. */
export function buildMixedTrace(sequences: readonly string[], fields: Partial<TraceRecord> = {}) {
  return buildTraceFromSignal(simulateMixedRead(sequences), fields);
}
