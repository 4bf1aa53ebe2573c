import type { BackupReport } from '../../actions/backup/backUpLibrary';
import { Notice } from '../../components/Notice';
import { formatRestoreHeadline, type RestoreReport } from '../../domain/backup/restoreReport';
import { formatList } from '../../domain/text/formatList';
import { formatCount } from '../../domain/text/formatNumbers';

export function BackupNotice({ report: { incompleteTraceNames } }: { report: BackupReport }) {
  if (incompleteTraceNames.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`The backup lacks ${formatCount(incompleteTraceNames.length, 'original file')}`}
      detail={`Missing or damaged on this device: ${formatList(incompleteTraceNames)}. Import your own copies before you restore, to get their trims and edits back.`}
    />
  );
}

export function RestoreNotices({ report }: { report: RestoreReport }) {
  const { differingTraceNames, incompleteTraceNames } = report;
  const isComplete = differingTraceNames.length === 0 && incompleteTraceNames.length === 0;
  return (
    <>
      <Notice tone={isComplete ? 'success' : 'neutral'} title={formatRestoreHeadline(report)} />
      {incompleteTraceNames.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(incompleteTraceNames.length, 'trace')} not restored`}
          detail={`The backup has no original file for ${formatList(incompleteTraceNames)}. Import your own copies, then restore again.`}
        />
      )}
      {differingTraceNames.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(differingTraceNames.length, 'trace')} kept as on this device`}
          detail={`The backup has another trim or other edits for ${formatList(differingTraceNames)}. To take that version, back up this library first, then delete the trace and restore again.`}
        />
      )}
    </>
  );
}
