import GitMerge from 'lucide-react-native/icons/git-merge';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { OperationStatus } from '../../components/OperationStatus';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { useOperation } from '../../components/useOperation';
import type { PairChange, ReadPair } from '../../domain/pairing/pairCorrections';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import type { StackScreenProps } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
import { MergeResults } from './MergeResults';
import { PairEditor } from './PairEditor';
import { PairList } from './PairList';
import { useMergeOutcomes } from './useMergeOutcomes';
import { usePairing } from './usePairing';

/** Shows the pairs for correction, then the outcome of merging them. */
export function PairsScreen({ navigation, route }: StackScreenProps<'Pairs'>) {
  const correctionOperation = useOperation();
  const { query, filter, pairing, scopeName, applyChange } = usePairing(route.params);
  const merge = useMergeOutcomes(pairing, scopeName);
  const editorSheet = useSheet<ReadPair | TraceSummary>();

  if (!pairing) {
    return (
      <Screen title="Pairs" onBack={navigation.goBack}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  function correctPairing(change: PairChange) {
    merge.clearOutcomes();
    correctionOperation.run(() => applyChange(change));
  }

  const footer = (
    <>
      <ErrorNotice error={correctionOperation.error} />
      <OperationStatus operation={merge.operation} label="Merging" />
      <Button
        label="Merge all pairs"
        icon={GitMerge}
        isDisabled={pairing.pairs.length === 0}
        isBusy={merge.operation.isRunning}
        onPress={merge.startMerge}
      />
    </>
  );

  return (
    <>
      {merge.outcomes ? (
        <MergeResults
          scopeName={scopeName}
          outcomes={merge.outcomes}
          isUpdating={merge.isOutOfDate}
          onOutcomesChange={merge.setOutcomes}
          onEdit={editorSheet.open}
          onShowPairs={merge.clearOutcomes}
        />
      ) : (
        <Screen
          title="Pairs"
          subtitle={scopeName}
          onBack={navigation.goBack}
          layout="fill"
          footer={footer}
        >
          <PairList pairing={pairing} onEdit={editorSheet.open} />
        </Screen>
      )}
      <PairEditor control={editorSheet} filter={filter} onChange={correctPairing} />
    </>
  );
}
