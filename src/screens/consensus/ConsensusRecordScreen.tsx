import Copy from 'lucide-react-native/icons/copy';
import { deleteConsensus } from '../../actions/consensus/deleteConsensus';
import { renameConsensus } from '../../actions/consensus/renameConsensus';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { useAppDispatch } from '../../state/hooks';
import { ExportSheet } from '../export/ExportSheet';
import type { StackScreenProps } from '../routes';
import { RecordMenu } from '../shared/RecordMenu';
import { RecordStatus } from '../shared/RecordStatus';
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
  const exportSheet = useSheet();
  const copySequence = () => record && copyText(record.body.sequence, 'the consensus');

  return (
    <Screen
      title={record?.name ?? 'Consensus'}
      subtitle={record ? 'Saved consensus' : undefined}
      layout="fill"
      onBack={navigation.goBack}
      actions={
        <RecordMenu
          recordKind="consensus"
          name={record?.name}
          deleteMessage="Its alignments are deleted with it. The two traces and their edits stay."
          extraItems={[{ label: 'Copy sequence', icon: Copy, onSelect: copySequence }]}
          onRename={name => dispatch(renameConsensus(consensusId, name))}
          onDelete={() => dispatch(deleteConsensus(consensusId))}
        />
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
      {!record && <RecordStatus query={query} recordKind="consensus" />}
      {record && (
        <>
          <ConsensusRecordView record={record} />
          <ExportSheet control={exportSheet} source={source} />
        </>
      )}
    </Screen>
  );
}
