import { strFromU8 } from 'fflate';
import { TraceFormatError } from './traceFormatError';

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns a view of the section, or null when it ends past the end of `bytes`. */
export function findSection(
  bytes: Uint8Array,
  offset: number,
  byteLength: number,
): Uint8Array | null {
  return offset + byteLength <= bytes.length ? bytes.subarray(offset, offset + byteLength) : null;
}

export function requireSection(bytes: Uint8Array, offset: number, byteLength: number): Uint8Array {
  const section = findSection(bytes, offset, byteLength);
  if (!section) throw new TraceFormatError('truncated');
  return section;
}

/**
 * Returns a copy of `bytes`, padded to a multiple of 4, with each 16-bit value's bytes swapped.
 * Both trace formats are big-endian, and typed arrays are little-endian on iOS and Android.
 */
export function swapByteOrder16(bytes: Uint8Array): ArrayBuffer {
  // Two values per iteration: on Hermes a DataView call per value is several times slower.
  const wordCount = Math.ceil(bytes.length / 4);
  const words = new Int32Array(wordCount);
  new Uint8Array(words.buffer).set(bytes);
  for (let index = 0; index < wordCount; index++) {
    const word = words[index];
    words[index] = ((word & 0x00ff00ff) << 8) | ((word >> 8) & 0x00ff00ff);
  }
  return words.buffer;
}

export function decodeLatin1(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}
