import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { canRefreshConsensus } from '../../domain/results/consensusRecord';
import type { SourceKey } from '../../domain/results/savedResult';
import type { Stores } from '../../storage/repository';
import { ALL_ROWS } from '../../storage/sql';
import { ReferenceChooser } from '../references/ReferenceChooser';
import { useInitialReference } from '../references/useInitialReference';
import { useReferenceChooser } from '../references/useReferenceChooser';
import type { StackScreenProps } from '../routes';
import { useQuery } from '../shared/useQuery';
import { RunAlignmentButton } from './RunAlignmentButton';
import { SavedAlignments } from './SavedAlignments';

async function loadSourceState(stores: Stores, { kind, id }: SourceKey) {
  if (kind === 'trace') {
    const [summary] = await stores.traceSummaries.list({ ids: [id] }, 'name', ALL_ROWS);
    return summary && { name: summary.name, willMergeAgain: false };
  }
  const consensus = await stores.consensuses.get(id);
  return consensus && { name: consensus.name, willMergeAgain: canRefreshConsensus(consensus) };
}

export function AlignScreen({ navigation, route }: StackScreenProps<'Align'>) {
  const { source } = route.params;
  const chooser = useReferenceChooser(useInitialReference());
  const { data: sourceState } = useQuery(stores => loadSourceState(stores, source), [source]);

  return (
    <Screen
      title="Align"
      subtitle={sourceState?.name}
      onBack={navigation.goBack}
      footer={<RunAlignmentButton source={source} submitReference={chooser.submit} />}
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
