import type { FileSystem } from '../../device/fileSystem';
import type { Backup } from '../../domain/backup/openBackup';
import type { RestoreReport } from '../../domain/backup/restoreReport';
import type { Stores } from '../../storage/repository';

/** What the steps of one restore share. */
export interface RestoreContext {
  backup: Backup;
  stores: Stores;
  files: FileSystem;
  /** The records that the user has trimmed, edited or renamed on this device. */
  locallyChangedIds: ReadonlySet<string>;
  /** Filled in when this device holds a trace or reference of the backup under another id. */
  localIdByBackupId: Map<string, string>;
  report: RestoreReport;
}
