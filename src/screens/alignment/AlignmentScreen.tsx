import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { deleteAlignment } from '../../actions/alignment/deleteAlignment';
import { IconButton } from '../../components/IconButton';
import { OperationStatus } from '../../components/OperationStatus';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { formatAlignmentReport } from '../../domain/alignmentReport/formatAlignmentReport';
import { useAppDispatch } from '../../state/hooks';
import { ExportSheet } from '../export/ExportSheet';
import type { StackScreenProps } from '../routes';
import { OutOfDateNotice } from '../shared/OutOfDateNotice';
import { RecordMenu } from '../shared/RecordMenu';
import { RecordStatus } from '../shared/RecordStatus';
import { useCopyText } from '../shared/useCopyText';
import { AlignmentResult } from './AlignmentResult';
import { useAlignment } from './useAlignment';

export function AlignmentScreen({ navigation, route }: StackScreenProps<'Alignment'>) {
  const { alignmentId } = route.params;
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const { query, record, isOutOfDate, rerunOperation, runAgain, openTrace } =
    useAlignment(alignmentId);
  const exportSheet = useSheet();

  function confirmDeletion() {
    rerunOperation.cancel();
    return dispatch(deleteAlignment(alignmentId));
  }

  const actions = (
    <>
      <IconButton label="Export" icon={Share} isDisabled={!record} onPress={exportSheet.open} />
      <RecordMenu
        recordKind="alignment"
        name={record && 'Alignment'}
        deleteMessage="The read and any saved reference stay in your library."
        extraItems={[
          {
            label: 'Copy report',
            icon: Copy,
            onSelect: () => record && copyText(formatAlignmentReport(record), 'the report'),
          },
          {
            label: 'Run again',
            description: 'With the current reads and settings',
            icon: RefreshCw,
            onSelect: runAgain,
          },
        ]}
        onDelete={confirmDeletion}
      />
    </>
  );
  const status = isOutOfDate ? (
    <OutOfDateNotice
      detail="A read has changed since this was aligned. The peaks show it as it is now."
      operation={rerunOperation}
      progressLabel="Aligning"
      onRunAgain={runAgain}
    />
  ) : (
    <OperationStatus operation={rerunOperation} label="Aligning" />
  );

  return (
    <Screen
      layout="fill"
      title="Alignment"
      subtitle={record && `${record.sources[0].name} on ${record.body.referenceName}`}
      onBack={navigation.goBack}
      actions={actions}
    >
      {record && (
        <>
          <AlignmentResult
            record={record}
            isOutOfDate={isOutOfDate}
            status={status}
            onOpenTrace={openTrace}
          />
          <ExportSheet control={exportSheet} source={record.sources[0]} alignmentId={alignmentId} />
        </>
      )}
      {!record && (
        <RecordStatus
          query={query}
          recordKind="alignment"
          deletedHint="Go back to align the read again."
        />
      )}
    </Screen>
  );
}
