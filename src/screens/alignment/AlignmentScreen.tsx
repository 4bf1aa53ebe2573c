import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { deleteAlignment } from '../../actions/alignment/deleteAlignment';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { OperationStatus } from '../../components/OperationStatus';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { formatAlignmentReport } from '../../domain/alignmentReport/formatAlignmentReport';
import { useAppDispatch } from '../../state/hooks';
import { ExportSheet } from '../export/ExportSheet';
import type { StackScreenProps } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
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
  const menuSheet = useSheet();
  const deleteSheet = useSheet();

  const actions = record && (
    <>
      <IconButton label="Export" icon={Share} onPress={exportSheet.open} />
      <IconButton label="More" icon={Ellipsis} onPress={menuSheet.open} />
    </>
  );
  const status = (
    <>
      {isOutOfDate && (
        <Notice
          tone="warning"
          title="Out of date"
          detail="A read has changed since this was aligned. The peaks show it as it is now."
        >
          <Button label="Run again" isBusy={rerunOperation.isRunning} onPress={runAgain} />
        </Notice>
      )}
      <OperationStatus operation={rerunOperation} label="Aligning" />
    </>
  );

  function confirmDeletion() {
    rerunOperation.cancel();
    return dispatch(deleteAlignment(alignmentId));
  }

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
          <MenuSheet
            control={menuSheet}
            title="Alignment"
            items={[
              {
                label: 'Copy report',
                icon: Copy,
                onSelect: () => copyText(formatAlignmentReport(record), 'the report'),
              },
              {
                label: 'Run again',
                description: 'With the current reads and settings',
                icon: RefreshCw,
                onSelect: runAgain,
              },
              { label: 'Delete', icon: Trash, isDestructive: true, onSelect: deleteSheet.open },
            ]}
          />
        </>
      )}
      {query.data === null && (
        <EmptyState
          icon={Trash}
          title="This alignment has been deleted"
          hint="Go back to align the read again."
        />
      )}
      {!record && query.data === undefined && <QueryStatus query={query} />}
      <ConfirmSheet
        control={deleteSheet}
        title="Delete this alignment?"
        message="The read and any saved reference stay in your library."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
        onDone={navigation.goBack}
      />
    </Screen>
  );
}
