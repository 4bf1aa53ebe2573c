import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Dna from 'lucide-react-native/icons/dna';
import { useState } from 'react';
import { backUpLibrary, type BackupReport } from '../../actions/backup/backUpLibrary';
import { pickAndRestoreLibrary } from '../../actions/backup/restoreLibrary';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { OperationStatus } from '../../components/OperationStatus';
import { Section } from '../../components/Section';
import { useOperation } from '../../components/useOperation';
import type { RestoreReport } from '../../domain/backup/restoreReport';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation } from '../routes';
import { BackupNotice, RestoreNotices } from './BackupNotices';

export function LibrarySection() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const backup = useOperation();
  const restore = useOperation();
  const [backupReport, setBackupReport] = useState<BackupReport | null>(null);
  const [restoreReport, setRestoreReport] = useState<RestoreReport | null>(null);
  const isBusy = backup.isRunning || restore.isRunning;

  const startBackup = () =>
    backup.run(async options => {
      setBackupReport(null);
      setBackupReport(await dispatch(backUpLibrary(options)));
    });
  const startRestore = () =>
    restore.run(async options => {
      setRestoreReport(null);
      setRestoreReport(await dispatch(pickAndRestoreLibrary(options)));
    });

  return (
    <Section
      title="Your library"
      footnote="Your library is kept out of cloud backups. Back it up to move it to a new phone."
    >
      <Card>
        <ListRow title="References" icon={Dna} onPress={() => navigation.navigate('References')} />
        <ListRow
          kind="action"
          title="Back up library"
          subtitle="One zip with everything"
          icon={Archive}
          isDisabled={isBusy}
          onPress={startBackup}
        />
        <ListRow
          kind="action"
          title="Restore"
          subtitle="Adds a backup and keeps your work"
          icon={ArchiveRestore}
          isDisabled={isBusy}
          onPress={startRestore}
        />
      </Card>
      <OperationStatus operation={backup} label="Backing up" />
      <OperationStatus operation={restore} label="Checking and restoring" />
      {backupReport && <BackupNotice report={backupReport} />}
      {restoreReport && <RestoreNotices report={restoreReport} />}
    </Section>
  );
}
