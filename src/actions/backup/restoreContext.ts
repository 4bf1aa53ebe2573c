import type { FileSystem } from '../../device/fileSystem';
import type { Backup } from '../../domain/backup/openBackup';
import type { RestoreReport } from '../../domain/backup/restoreReport';
import type { Stores } from '../../storage/repository';

/** What the steps of one restore share. */
export interface RestoreContext {
  backup: Backup;
  stores: Stores;
  files: FileSystem;
  /** The traces that were trimmed or edited, according to this device's log before the restore. */
  locallyChangedIds: ReadonlySet<string>;
  /** Likewise, the records that were renamed. */
  locallyRenamedIds: ReadonlySet<string>;
  /** Filled in from the backup's log. Any other trace has the default trim of its import. */
  backupTrimmedIds: Set<string>;
  /** Filled in when this device holds a trace or reference of the backup under another id. */
  localIdByBackupId: Map<string, string>;
  report: RestoreReport;
}
