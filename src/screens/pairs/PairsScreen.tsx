import GitMerge from 'lucide-react-native/icons/git-merge';
import { mergeAllPairs } from '../../actions/batches/mergeAllPairs';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { OperationStatus } from '../../components/OperationStatus';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { useOperation } from '../../components/useOperation';
import type { PairChange, ReadPair } from '../../domain/pairing/pairCorrections';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import { useAppDispatch } from '../../state/hooks';
import type { StackScreenProps } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
import { MergeResults } from './MergeResults';
import { PairEditor } from './PairEditor';
import { PairList } from './PairList';
import { useMergeOutcomes } from './useMergeOutcomes';
import { usePairing } from './usePairing';

/** Shows the pairs for correction, then the outcome of merging them. */
export function PairsScreen({ navigation, route }: StackScreenProps<'Pairs'>) {
  const dispatch = useAppDispatch();
  const mergeOperation = useOperation();
  const correctionOperation = useOperation();
  const { query, filter, pairing, scopeName, applyChange } = usePairing(route.params);
  const { outcomes, isOutOfDate, setOutcomes, clearOutcomes } = useMergeOutcomes(pairing);
  const editorSheet = useSheet<ReadPair | TraceSummary>();

  if (!pairing) {
    return (
      <Screen title="Pairs" onBack={navigation.goBack}>
        <QueryStatus query={query} />
      </Screen>
    );
  }

  const startMerge = () =>
    mergeOperation.run(async options =>
      setOutcomes(await dispatch(mergeAllPairs(pairing, scopeName, options))),
    );

  function correctPairing(change: PairChange) {
    mergeOperation.cancel();
    clearOutcomes();
    correctionOperation.run(() => applyChange(change));
  }

  const footer = (
    <>
      <ErrorNotice error={correctionOperation.error} />
      <OperationStatus operation={mergeOperation} label="Merging" />
      <Button
        label={isOutOfDate ? 'Merge again with your changes' : 'Merge all pairs'}
        icon={GitMerge}
        isDisabled={pairing.pairs.length === 0}
        isBusy={mergeOperation.isRunning}
        onPress={startMerge}
      />
    </>
  );

  return (
    <>
      {outcomes ? (
        <MergeResults
          scopeName={scopeName}
          outcomes={outcomes}
          onOutcomesChange={setOutcomes}
          onEdit={editorSheet.open}
          onShowPairs={clearOutcomes}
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
