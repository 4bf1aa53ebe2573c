import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { deleteConsensus } from '../../actions/consensus/deleteConsensus';
import { renameConsensus } from '../../actions/consensus/renameConsensus';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { RenameSheet } from '../../components/sheets/RenameSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { useAppDispatch } from '../../state/hooks';
import { ExportSheet } from '../export/ExportSheet';
import type { StackScreenProps } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
import { useCopyText } from '../shared/useCopyText';
import { useQuery } from '../shared/useQuery';
import { ConsensusRecordView } from './ConsensusRecordView';

export function ConsensusRecordScreen({ route, navigation }: StackScreenProps<'ConsensusRecord'>) {
  const { consensusId } = route.params;
  const source = { kind: 'consensus', id: consensusId } as const;
  const dispatch = useAppDispatch();
  const copyText = useCopyText();
  const query = useQuery(({ consensuses }) => consensuses.get(consensusId), [consensusId]);
  const record = query.data;
  const menuSheet = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();
  const exportSheet = useSheet();

  return (
    <Screen
      title={record?.name ?? 'Consensus'}
      subtitle={record ? 'Saved consensus' : undefined}
      layout="fill"
      onBack={navigation.goBack}
      actions={
        record && <IconButton label="More actions" icon={Ellipsis} onPress={menuSheet.open} />
      }
      footer={
        record && (
          <ButtonRow>
            <Button
              label="Align"
              variant="secondary"
              onPress={() => navigation.navigate('Align', { source })}
            />
            <Button label="Export" onPress={exportSheet.open} />
          </ButtonRow>
        )
      }
    >
      {record === undefined && <QueryStatus query={query} />}
      {record === null && (
        <EmptyState
          icon={Trash}
          title="This consensus has been deleted"
          hint="Go back to see the others."
        />
      )}
      {record && (
        <>
          <ConsensusRecordView record={record} />
          <MenuSheet
            control={menuSheet}
            title={record.name}
            items={[
              {
                label: 'Copy sequence',
                icon: Copy,
                onSelect: () => copyText(record.body.sequence, 'the consensus'),
              },
              { label: 'Rename', icon: Pencil, onSelect: renameSheet.open },
              { label: 'Delete', icon: Trash, isDestructive: true, onSelect: deleteSheet.open },
            ]}
          />
          <RenameSheet
            control={renameSheet}
            title="Rename consensus"
            currentName={record.name}
            onRename={name => dispatch(renameConsensus(consensusId, name))}
          />
          <ExportSheet control={exportSheet} source={source} />
        </>
      )}
      <ConfirmSheet
        control={deleteSheet}
        title="Delete this consensus?"
        message="Its alignments are deleted with it. The two traces and their edits stay."
        confirmLabel="Delete"
        onConfirm={() => dispatch(deleteConsensus(consensusId))}
        onDone={navigation.goBack}
      />
    </Screen>
  );
}
