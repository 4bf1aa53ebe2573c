import { buf as updateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import type { Task } from '../tasks/task';
import { DEFLATE_METHOD, STORED_METHOD, ZipError, type ZipEntry } from './zipFormat';

/** Deflate expands at most 1,032-fold, so one step produces at most about 8 MB. */
const INPUT_CHUNK_LENGTH = 8 * 1024;
/** fflate buffers at most one 64 KB stored block. More input without output is not deflate data. */
const MAXIMUM_BUFFERED_INPUT = 128 * 1024;

type ChunkDecoder = (chunk: Uint8Array, isFinal: boolean) => Uint8Array;

export function isSupportedCompression({ compressionMethod }: ZipEntry): boolean {
  return compressionMethod === STORED_METHOD || compressionMethod === DEFLATE_METHOD;
}

export function createEntryError(): ZipError {
  return new ZipError('damagedEntry', 'Download the zip again, or ask for a new copy.');
}

/** Stops as soon as the output exceeds the declared size. `onOutput` receives every real byte count. */
export function* unpackEntry(
  entry: ZipEntry,
  compressedBytes: Uint8Array,
  onOutput: (byteCount: number) => void,
): Task<Uint8Array> {
  const decodeChunk: ChunkDecoder =
    entry.compressionMethod === DEFLATE_METHOD ? createInflater() : chunk => chunk;
  const content = new Uint8Array(entry.byteLength);
  let contentLength = 0;
  let checksum = 0;
  let bufferedInputLength = 0;

  for (let offset = 0; offset < compressedBytes.length; offset += INPUT_CHUNK_LENGTH) {
    const end = Math.min(offset + INPUT_CHUNK_LENGTH, compressedBytes.length);
    const output = decodeChunk(
      compressedBytes.subarray(offset, end),
      end === compressedBytes.length,
    );
    onOutput(output.length);
    bufferedInputLength = output.length === 0 ? bufferedInputLength + INPUT_CHUNK_LENGTH : 0;
    if (bufferedInputLength > MAXIMUM_BUFFERED_INPUT) throw createEntryError();
    if (contentLength + output.length > content.length) throw createEntryError();
    content.set(output, contentLength);
    contentLength += output.length;
    checksum = updateCrc32(output, checksum);
    yield end / compressedBytes.length;
  }

  if (contentLength < content.length || checksum >>> 0 !== entry.crc32) throw createEntryError();
  return content;
}

function createInflater(): ChunkDecoder {
  let output: Uint8Array;
  // The callback runs synchronously, exactly once for each push.
  const inflater = new Inflate(chunk => (output = chunk));
  return (chunk, isFinal) => {
    try {
      inflater.push(chunk, isFinal);
    } catch {
      throw createEntryError();
    }
    return output;
  };
}
