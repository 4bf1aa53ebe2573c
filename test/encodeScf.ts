import { areCodesCompatible, BASES } from '../src/domain/sequence/iupac';
import type { CalledSignal } from '../src/domain/trace/measureTrace';

export interface ScfEncoding {
  version?: 2 | 3;
  /** With 1, samples are divided by 8 to fit. */
  bytesPerSample?: 1 | 2;
  /** KEY=value lines. */
  comments?: string;
}

const HEADER_BYTE_LENGTH = 128;

function encodeUnsigned(value: number, byteCount: number): number[] {
  return Array.from(
    { length: byteCount },
    (_, index) => (value >> (8 * (byteCount - 1 - index))) & 0xff,
  );
}

function encodeText(text: string): number[] {
  return Array.from(text, character => character.charCodeAt(0));
}

function computeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function transposeMatrix<Value>(rows: Value[][]): Value[][] {
  return (rows[0] ?? []).map((_, columnIndex) => rows.map(row => row[columnIndex]));
}

/** Writes an SCF file with its sections in the usual order: samples, bases, comments. */
export function encodeScf(
  { calls, quals, peaks, channels }: CalledSignal,
  { version = 3, bytesPerSample = 2, comments = '' }: ScfEncoding = {},
): Uint8Array {
  const channelRows = BASES.map(base =>
    Array.from(channels[base], sample => (bytesPerSample === 1 ? sample >> 3 : sample)),
  );
  const sampleRows =
    version === 2
      ? transposeMatrix(channelRows)
      : channelRows.map(samples => computeDeltas(computeDeltas(samples)));
  const sampleBytes = sampleRows.flat().flatMap(value => encodeUnsigned(value, bytesPerSample));

  const baseRecords = Array.from(calls, (call, index) => [
    encodeUnsigned(peaks[index], 4),
    ...BASES.map(base => [areCodesCompatible(base, call) ? quals[index] : 0]),
    encodeText(call),
    [0, 0, 0],
  ]);
  const baseBytes = (version === 2 ? baseRecords : transposeMatrix(baseRecords)).flat(2);

  const basesOffset = HEADER_BYTE_LENGTH + sampleBytes.length;
  const commentsOffset = basesOffset + baseBytes.length;
  const bytes = new Uint8Array(commentsOffset + comments.length);
  const view = new DataView(bytes.buffer);
  bytes.set(encodeText('.scf'));
  view.setUint32(4, channels.A.length);
  view.setUint32(8, HEADER_BYTE_LENGTH);
  view.setUint32(12, calls.length);
  view.setUint32(24, basesOffset);
  view.setUint32(28, comments.length);
  view.setUint32(32, commentsOffset);
  bytes.set(encodeText(`${version}.00`), 36);
  view.setUint32(40, bytesPerSample);
  bytes.set(sampleBytes, HEADER_BYTE_LENGTH);
  bytes.set(baseBytes, basesOffset);
  bytes.set(encodeText(comments), commentsOffset);
  return bytes;
}
