import { createHash, randomUUID } from 'node:crypto';
import { buildAbifTags, encodeAbif } from '../src/domain/formats/abif/encodeAbif';
import { decodeTrace } from '../src/domain/formats/decodeTrace';
import { synthesizeChannels } from '../src/domain/sample/synthesizeChannels';
import { expandCode, type Base } from '../src/domain/sequence/iupac';
import { DEFAULT_SETTINGS, getDefaultTrim } from '../src/domain/settings/settings';
import { buildTraceRecord } from '../src/domain/trace/buildTraceRecord';
import type { RunDetails } from '../src/domain/trace/decodedTrace';
import type { TraceRecord } from '../src/domain/trace/traceRecord';
import { encodeScf, type ScfEncoding } from './encodeScf';

export interface SignalOptions {
  /** An ambiguity code gets a full peak in each of its channels, and N gets none. */
  calls: string;
  /** One quality per call, or one for all of them. Defaults to 40; 0 means no quality values. */
  quals?: readonly number[] | number;
  /** Secondary peaks. `position` is 0-based, and `ratio` defaults to 0.6. */
  mixedPeaks?: readonly { position: number; secondary: Base; ratio?: number }[];
  samplesPerBase?: number;
  run?: RunDetails;
}

/** The signal, and any record fields to set, such as `id`, `name`, `trim` or `edits`. */
export type TestTraceOptions = SignalOptions & Partial<Omit<TraceRecord, 'quals'>>;

export const TEST_PEAK_HEIGHT = 1000;

/** Returns evenly spaced, equally tall peaks for `calls`. */
export function buildTestSignal(options: SignalOptions) {
  const { calls, quals = 40, mixedPeaks = [], samplesPerBase = 12, run = {} } = options;
  const peaks = Array.from(calls, (_, index) => (index + 1) * samplesPerBase);
  const createPeak = (base: Base, position: number, ratio: number) => ({
    base,
    center: peaks[position],
    height: TEST_PEAK_HEIGHT * ratio,
    standardDeviation: samplesPerBase / 5,
  });
  const signalPeaks = [
    ...[...calls].flatMap((call, position) =>
      call === 'N' ? [] : expandCode(call).map(base => createPeak(base, position, 1)),
    ),
    ...mixedPeaks.map(({ position, secondary, ratio = 0.6 }) =>
      createPeak(secondary, position, ratio),
    ),
  ];
  return {
    calls,
    quals: typeof quals === 'number' ? peaks.map(() => quals) : quals,
    peaks,
    channels: synthesizeChannels(signalPeaks, (calls.length + 1) * samplesPerBase),
    run,
  };
}

export function buildAbifBytes(options: SignalOptions): Uint8Array {
  return encodeAbif(buildAbifTags(buildTestSignal(options)));
}

export function buildScfBytes(options: SignalOptions & ScfEncoding): Uint8Array {
  return encodeScf(buildTestSignal(options), options);
}

/** Builds the record that importing `bytes` with the default settings gives, then sets `fields`. */
export function decodeTestTrace(bytes: Uint8Array, fields: Partial<TraceRecord> = {}) {
  const { id = randomUUID(), name = 'read', trim = getDefaultTrim(DEFAULT_SETTINGS) } = fields;
  const decoded = decodeTrace(bytes);
  const identity = {
    id,
    name,
    fileName: `${name}.ab1`,
    sourceFile: `traces/${id}`,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    importedAt: Date.UTC(2027, 0, 7, 12),
    isSample: false,
    batchId: null,
  };
  const trace: TraceRecord = { ...buildTraceRecord(decoded, identity, trim), ...fields };
  return { trace, channels: decoded.channels, bytes };
}

/** Returns `{ trace, channels, bytes }`. */
export function buildTestTrace(options: TestTraceOptions) {
  const { calls, quals, mixedPeaks, samplesPerBase, run, ...fields } = options;
  return decodeTestTrace(buildAbifBytes(options), fields);
}

export function buildTestTraceRecord(options: TestTraceOptions): TraceRecord {
  return buildTestTrace(options).trace;
}
