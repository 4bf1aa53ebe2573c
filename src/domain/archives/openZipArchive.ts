import { createDataView } from '../formats/binaryData';
import { runTask, type TaskOptions } from '../tasks/task';
import { formatByteLimit } from '../text/formatByteLimit';
import { readZipDirectory } from './readZipDirectory';
import { createEntryError, isSupportedCompression, unpackEntry } from './unpackEntry';
import {
  readExactBytes,
  SIGNATURES,
  ZipError,
  type ByteSource,
  type ZipEntry,
  type ZipLimits,
} from './zipFormat';

const LOCAL_HEADER_LENGTH = 30;
const UNZIP_HINT = 'Unzip it with another app, then import the files.';

export interface ZipArchive {
  /** The files in directory order. Directories are omitted. */
  entries: readonly ZipEntry[];
  /**
   * Returns the content after verifying its size and checksum, or rejects with ZipError. Other
   * entries stay readable after any reason but 'archiveTooLarge'.
   */
  readEntry(entry: ZipEntry, options?: TaskOptions): Promise<Uint8Array>;
}

/**
 * Reads only the directory, so memory use is that of one entry at a time. fflate's own readers
 * either need the whole archive in memory or ignore the directory, and neither verifies checksums.
 */
export async function openZipArchive(source: ByteSource, limits: ZipLimits): Promise<ZipArchive> {
  const entries = await readZipDirectory(source, limits.maximumEntryCount);
  const readableEntries = entries.filter(entry => entry.byteLength <= limits.maximumEntryBytes);
  checkTotalBytes(
    readableEntries.reduce((sum, entry) => sum + entry.byteLength, 0),
    limits,
  );

  let unpackedByteCount = 0;
  function countUnpackedBytes(byteCount: number) {
    unpackedByteCount += byteCount;
    checkTotalBytes(unpackedByteCount, limits);
  }

  return {
    entries,
    async readEntry(entry, options) {
      checkEntryIsReadable(entry, limits);
      const compressedBytes = await readCompressedBytes(source, entry);
      return runTask(unpackEntry(entry, compressedBytes, countUnpackedBytes), options);
    },
  };
}

function checkTotalBytes(byteCount: number, { maximumTotalBytes }: ZipLimits): void {
  if (byteCount <= maximumTotalBytes) return;
  throw new ZipError(
    'archiveTooLarge',
    `It unpacks to more than ${formatByteLimit(maximumTotalBytes)}.`,
  );
}

function checkEntryIsReadable(entry: ZipEntry, { maximumEntryBytes }: ZipLimits): void {
  if (entry.isEncrypted) throw new ZipError('encryptedEntry', UNZIP_HINT);
  if (!isSupportedCompression(entry)) throw new ZipError('unsupportedCompression', UNZIP_HINT);
  if (entry.byteLength > maximumEntryBytes) {
    throw new ZipError('entryTooLarge', `The limit is ${formatByteLimit(maximumEntryBytes)}.`);
  }
  // Deflate expands incompressible data slightly, and never doubles it.
  if (entry.compressedByteLength > 2 * maximumEntryBytes) throw createEntryError();
}

async function readCompressedBytes(source: ByteSource, entry: ZipEntry): Promise<Uint8Array> {
  const headerBytes = await readExactBytes(source, entry.localHeaderOffset, LOCAL_HEADER_LENGTH);
  const header = headerBytes && createDataView(headerBytes);
  if (header?.getUint32(0, true) !== SIGNATURES.localHeader) throw createEntryError();
  const nameLength = header.getUint16(26, true);
  const extraLength = header.getUint16(28, true);
  const dataOffset = entry.localHeaderOffset + LOCAL_HEADER_LENGTH + nameLength + extraLength;
  const compressedBytes = await readExactBytes(source, dataOffset, entry.compressedByteLength);
  if (!compressedBytes) throw createEntryError();
  return compressedBytes;
}
