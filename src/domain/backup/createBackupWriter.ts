import { buf as computeCrc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import { formatByteLimit } from '../text/formatByteLimit';
import { STORED_METHOD } from '../archives/zipFormat';
import { formatInteger } from '../text/formatNumbers';
import { UserError } from '../userError';
import { BACKUP_LIMITS, BACKUP_MANIFEST_NAME, BACKUP_VERSION } from './backupFormat';

export interface BackupWriter {
  addBytes(entryName: string, bytes: Uint8Array): Promise<void>;
  addJson(entryName: string, value: unknown): Promise<void>;
  /** Writes the manifest and the zip directory. */
  finish(createdAt: number): Promise<void>;
}

/**
 * Streams a backup to `appendBytes`, holding one entry at a time. Entries are not compressed,
 * because deflating a trace takes many times longer on Hermes than the rest of its backup.
 */
export function createBackupWriter(
  appendBytes: (bytes: Uint8Array) => Promise<void>,
): BackupWriter {
  const crc32ByEntryName: Record<string, number> = {};
  const pendingChunks: Uint8Array[] = [];
  let entryCount = 0;
  let totalByteLength = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  function flushChunks() {
    return appendBytes(concatenateChunks(pendingChunks.splice(0)));
  }

  async function addBytes(entryName: string, bytes: Uint8Array) {
    entryCount += 1;
    totalByteLength += bytes.length;
    checkLimits(entryCount, bytes.length, totalByteLength);
    // fflate's ZipPassThrough would compute the checksum itself, four times slower on Hermes.
    const entry: ZipInputFile = {
      filename: entryName,
      size: bytes.length,
      crc: computeCrc32(bytes),
      compression: STORED_METHOD,
    };
    zip.add(entry);
    entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
    crc32ByEntryName[entryName] = entry.crc >>> 0;
    await flushChunks();
  }

  function addJson(entryName: string, value: unknown) {
    return addBytes(entryName, new TextEncoder().encode(JSON.stringify(value)));
  }

  async function finish(createdAt: number) {
    await addJson(BACKUP_MANIFEST_NAME, { version: BACKUP_VERSION, createdAt, crc32ByEntryName });
    zip.end();
    await flushChunks();
  }

  return { addBytes, addJson, finish };
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A backup that Restore would refuse is never written. */
function checkLimits(entryCount: number, entryByteLength: number, totalByteLength: number): void {
  const { maximumEntryCount, maximumEntryBytes, maximumTotalBytes } = BACKUP_LIMITS;
  if (
    entryCount > maximumEntryCount ||
    entryByteLength > maximumEntryBytes ||
    totalByteLength > maximumTotalBytes
  ) {
    throw new UserError(
      'This library is too large for one backup',
      `A backup holds up to ${formatByteLimit(maximumTotalBytes)} in ${formatInteger(maximumEntryCount)} files.`,
    );
  }
}
