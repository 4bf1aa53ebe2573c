import type { ZipLimits } from '../archives/zipFormat';
import { UserError } from '../userError';

export const BACKUP_VERSION = 1;
export const BACKUP_MANIFEST_NAME = 'dyeline-backup.json';
export const SETTINGS_ENTRY_NAME = 'settings.json';

/** Without zip64, which fflate does not write, a zip ends at 65,535 entries and 4 GiB. */
export const BACKUP_LIMITS: ZipLimits = {
  maximumEntryCount: 65_000,
  maximumEntryBytes: 100 * 2 ** 20,
  maximumTotalBytes: 4000 * 2 ** 20,
};

/** Each is both a store's name and a directory of the backup. */
export const RESULT_SECTIONS = ['consensuses', 'alignments', 'cloneChecks'] as const;

/** A directory of the backup. An entry holds one record, or in 'log' one page of entries. */
export type BackupSection =
  'batches' | 'traces' | 'references' | (typeof RESULT_SECTIONS)[number] | 'log';

export function getRecordEntryName(section: BackupSection, index: number): string {
  return `${section}/${index}.json`;
}

export class DamagedBackupError extends UserError {
  constructor(entryName: string) {
    super(
      'This backup is damaged',
      `Its file “${entryName}” is missing or has been changed. Nothing was restored.`,
    );
    this.name = 'DamagedBackupError';
  }
}
