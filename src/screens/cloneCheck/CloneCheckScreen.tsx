import ListPlus from 'lucide-react-native/icons/list-plus';
import Share from 'lucide-react-native/icons/share';
import { deleteCloneCheck } from '../../actions/cloneCheck/deleteCloneCheck';
import { loadJudgedCheck } from '../../actions/cloneCheck/loadJudgedCheck';
import { renameCloneCheck } from '../../actions/cloneCheck/renameCloneCheck';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { StatRow } from '../../components/StatRow';
import { listRemainingTraceIds, type JudgedCheck } from '../../domain/cloneCheck/judgedCheck';
import { listCheckStats } from '../../domain/cloneCheck/text/listCheckStats';
import { useAppDispatch } from '../../state/hooks';
import type { StackScreenProps } from '../routes';
import { RecordMenu } from '../shared/RecordMenu';
import { RecordStatus } from '../shared/RecordStatus';
import { useQuery } from '../shared/useQuery';
import { CheckExportSheet } from './CheckExportSheet';
import { CheckMap } from './CheckMap';
import { FindingList } from './FindingList';
import { VerdictNotice } from './VerdictNotice';

export function CloneCheckScreen({ navigation, route }: StackScreenProps<'CloneCheck'>) {
  const { checkId } = route.params;
  const dispatch = useAppDispatch();
  const exportSheet = useSheet();
  const query = useQuery(stores => loadJudgedCheck(stores, checkId), [checkId]);
  const check = query.data ?? undefined;

  const startSimilarCheck = ({ record, reference }: JudgedCheck) =>
    navigation.navigate('NewCloneCheck', {
      traceIds: listRemainingTraceIds(record),
      referenceId: reference.id,
    });
  const actions = (
    <>
      <IconButton label="Export" icon={Share} isDisabled={!check} onPress={exportSheet.open} />
      <RecordMenu
        recordKind="check"
        name={check?.record.name}
        deleteMessage="Its traces stay in your library."
        extraItems={[
          {
            label: 'Check with other reads',
            icon: ListPlus,
            onSelect: () => check && startSimilarCheck(check),
          },
        ]}
        onRename={name => dispatch(renameCloneCheck(checkId, name))}
        onDelete={() => dispatch(deleteCloneCheck(checkId))}
      />
    </>
  );
  return (
    <Screen
      title={check?.record.name ?? 'Clone check'}
      subtitle={check && `On ${check.reference.name}`}
      layout="fill"
      onBack={navigation.goBack}
      actions={actions}
    >
      {check ? (
        <FindingList check={check}>
          <VerdictNotice check={check} />
          <StatRow stats={listCheckStats(check)} />
          <CheckMap check={check} />
        </FindingList>
      ) : (
        <RecordStatus query={query} recordKind="check" />
      )}
      <CheckExportSheet control={exportSheet} checkId={checkId} />
    </Screen>
  );
}
