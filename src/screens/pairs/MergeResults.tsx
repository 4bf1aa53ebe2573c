import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import { exportOutcomeCsv, exportOutcomeFasta } from '../../actions/batches/exportOutcomes';
import { forceMergePair } from '../../actions/batches/forceMergePair';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { OperationStatus } from '../../components/OperationStatus';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { useOperation } from '../../components/useOperation';
import { splitByInclusion } from '../../domain/pairing/describeOutcomes';
import type { ReadPair } from '../../domain/pairing/pairCorrections';
import type { SampleOutcome } from '../../domain/pairing/sampleOutcome';
import { formatCount } from '../../domain/text/formatNumbers';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation } from '../routes';
import { OutcomeList } from './OutcomeList';
import { OutcomeSheet } from './OutcomeSheet';

interface MergeResultsProps {
  scopeName: string;
  outcomes: readonly SampleOutcome[];
  /** True while `outcomes` are about to be replaced, after a change to a read. */
  isUpdating: boolean;
  onOutcomesChange: (outcomes: readonly SampleOutcome[]) => void;
  onEdit: (item: ReadPair | TraceSummary) => void;
  onShowPairs: () => void;
}

export function MergeResults({
  scopeName,
  outcomes,
  isUpdating,
  onOutcomesChange,
  onEdit,
  onShowPairs,
}: MergeResultsProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const operation = useOperation();
  const outcomeSheet = useSheet<SampleOutcome>();
  const [includeSingles, setIncludeSingles] = useState(true);
  const sequenceCount = splitByInclusion(outcomes, includeSingles).included.length;

  const shareTable = () => operation.run(() => dispatch(exportOutcomeCsv(outcomes, scopeName)));
  const shareFasta = () =>
    operation.run(() => dispatch(exportOutcomeFasta(outcomes, scopeName, { includeSingles })));
  const mergeAnyway = (pair: ReadPair) =>
    operation.run(async options => {
      const forced = await dispatch(forceMergePair(pair, options));
      onOutcomesChange(outcomes.map(outcome => (outcome.source === pair ? forced : outcome)));
    });

  function openOutcome(outcome: SampleOutcome) {
    const { consensusId } = outcome;
    if (consensusId) navigation.navigate('ConsensusRecord', { consensusId });
    else outcomeSheet.open(outcome);
  }

  return (
    <Screen
      title="Merge results"
      subtitle={scopeName}
      onBack={navigation.goBack}
      layout="fill"
      actions={
        <>
          <IconButton label="Edit pairs" icon={Pencil} onPress={onShowPairs} />
          <IconButton
            label="Export table as CSV"
            icon={Table}
            isDisabled={isUpdating}
            onPress={shareTable}
          />
        </>
      }
      footer={
        <>
          <OperationStatus operation={operation} label="Merging" />
          <Button
            label={`Export FASTA (${formatCount(sequenceCount, 'sequence')})`}
            icon={Share}
            isDisabled={sequenceCount === 0}
            isBusy={operation.isRunning || isUpdating}
            onPress={shareFasta}
          />
        </>
      }
    >
      <OutcomeList
        outcomes={outcomes}
        includeSingles={includeSingles}
        onIncludeSinglesChange={setIncludeSingles}
        onOpen={openOutcome}
      />
      <OutcomeSheet control={outcomeSheet} onEdit={onEdit} onMergeAnyway={mergeAnyway} />
    </Screen>
  );
}
