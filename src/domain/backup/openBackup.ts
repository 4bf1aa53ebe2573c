import type { ZodMiniType } from 'zod/mini';
import { openZipArchive } from '../archives/openZipArchive';
import {
  hasZipSignature,
  ZIP_SIGNATURE_LENGTH,
  ZipError,
  type ByteSource,
} from '../archives/zipFormat';
import { UserError } from '../userError';
import {
  BACKUP_LIMITS,
  BACKUP_MANIFEST_NAME,
  BACKUP_VERSION,
  DamagedBackupError,
  type BackupSection,
} from './backupFormat';
import { MANIFEST_SCHEMA, VERSION_SCHEMA } from './backupSchemas';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Each read verifies its entry and rejects with DamagedBackupError. */
export interface Backup {
  /** Unix time in milliseconds. */
  createdAt: number;
  listEntryNames(section: BackupSection): string[];
  readBytes(entryName: string): Promise<Uint8Array>;
  /** Every id that is a key of `replacementById` is replaced, wherever it occurs in the entry. */
  readJson<Value>(
    entryName: string,
    schema: ZodMiniType<Value>,
    replacementById?: ReadonlyMap<string, string>,
  ): Promise<Value>;
}

function createNotABackupError(): UserError {
  return new UserError(
    'Not a Dyeline backup',
    'Choose a zip that was made with “Back up library”.',
  );
}

/** Checks the version, and that the zip's directory lists every entry of the manifest unchanged. */
export async function openBackup(source: ByteSource): Promise<Backup> {
  const signature = await source.readBytes({ start: 0, end: ZIP_SIGNATURE_LENGTH });
  if (!hasZipSignature(signature)) throw createNotABackupError();
  const archive = await openZipArchive(source, BACKUP_LIMITS);
  const entryByName = new Map(archive.entries.map(entry => [entry.name, entry]));
  if (!entryByName.has(BACKUP_MANIFEST_NAME)) throw createNotABackupError();

  const readBytes: Backup['readBytes'] = async entryName => {
    const entry = entryByName.get(entryName);
    if (!entry) throw new DamagedBackupError(entryName);
    return archive.readEntry(entry).catch(error => {
      throw error instanceof ZipError ? new DamagedBackupError(entryName) : error;
    });
  };

  const readJson: Backup['readJson'] = async (entryName, schema, replacementById) => {
    const text = new TextDecoder().decode(await readBytes(entryName));
    try {
      return schema.parse(JSON.parse(replaceIds(text, replacementById)));
    } catch {
      throw new DamagedBackupError(entryName);
    }
  };

  const { version } = await readJson(BACKUP_MANIFEST_NAME, VERSION_SCHEMA);
  if (version > BACKUP_VERSION) {
    throw new UserError('This backup needs a newer Dyeline', 'Update the app, then restore it.');
  }
  const { createdAt, crc32ByEntryName } = await readJson(BACKUP_MANIFEST_NAME, MANIFEST_SCHEMA);
  const entryNames = Object.keys(crc32ByEntryName);
  for (const entryName of entryNames) {
    if (entryByName.get(entryName)?.crc32 !== crc32ByEntryName[entryName]) {
      throw new DamagedBackupError(entryName);
    }
  }

  return {
    createdAt,
    listEntryNames: section => entryNames.filter(name => name.startsWith(`${section}/`)),
    readBytes,
    readJson,
  };
}

function replaceIds(
  text: string,
  replacementById: ReadonlyMap<string, string> | undefined,
): string {
  if (!replacementById?.size) return text;
  return text.replace(UUID_PATTERN, id => replacementById.get(id) ?? id);
}
