import { Keyboard } from 'react-native';
import { needsMergingAgain, type SourceKey } from '../../actions/alignment/loadAlignmentSubject';
import { runAlignment } from '../../actions/alignment/runAlignment';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OperationStatus } from '../../components/OperationStatus';
import { Screen } from '../../components/Screen';
import { useOperation } from '../../components/useOperation';
import { useAppDispatch } from '../../state/hooks';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';
import { ReferenceChooser } from '../references/ReferenceChooser';
import { useReferenceChooser } from '../references/useReferenceChooser';
import type { StackScreenProps } from '../routes';
import { useQuery } from '../shared/useQuery';
import { SavedAlignments } from './SavedAlignments';

async function loadSourceState(stores: Stores, { kind, id }: SourceKey) {
  if (kind === 'trace') {
    const [summary] = await stores.traceSummaries.list({ ids: [id] }, 'name', ALL_ROWS);
    return summary && { name: summary.name, willMergeAgain: false };
  }
  const consensus = await stores.consensuses.get(id);
  return consensus && { name: consensus.name, willMergeAgain: needsMergingAgain(consensus) };
}

export function AlignScreen({ navigation, route }: StackScreenProps<'Align'>) {
  const { source } = route.params;
  const dispatch = useAppDispatch();
  const chooser = useReferenceChooser();
  const operation = useOperation();
  const { data: sourceState } = useQuery(stores => loadSourceState(stores, source), [source]);

  function startAlignment() {
    const choice = chooser.submit();
    if (!choice) return;
    Keyboard.dismiss();
    operation.run(async options => {
      const alignmentId = await dispatch(runAlignment(source, choice, options));
      if (navigation.isFocused()) navigation.navigate('Alignment', { alignmentId });
    });
  }

  return (
    <Screen
      title="Align"
      subtitle={sourceState?.name}
      onBack={navigation.goBack}
      footer={
        <>
          <OperationStatus operation={operation} label="Aligning" />
          <Button label="Run alignment" isBusy={operation.isRunning} onPress={startAlignment} />
        </>
      }
    >
      {sourceState?.willMergeAgain && (
        <Notice
          tone="warning"
          title="This consensus is out of date"
          detail="Aligning it merges its reads again first."
        />
      )}
      <SavedAlignments sourceId={source.id} />
      <ReferenceChooser chooser={chooser} />
    </Screen>
  );
}
