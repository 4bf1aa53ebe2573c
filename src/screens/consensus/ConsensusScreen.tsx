import X from 'lucide-react-native/icons/x';
import { saveConsensus } from '../../actions/consensus/saveConsensus';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice } from '../../components/Notice';
import { ProgressRow } from '../../components/ProgressRow';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/sheets/useSheet';
import { useToast } from '../../components/Toast';
import { useOperation } from '../../components/useOperation';
import { mapRoles, ROLE_LABELS, type ReadRole } from '../../domain/consensus/consensus';
import { describeRefusal } from '../../domain/consensus/describeConsensus';
import type { ConsensusDraft } from '../../domain/results/consensusRecord';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import { differentSamplesAllowed, readsPicked } from '../../state/consensusSlice';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation } from '../routes';
import { QueryStatus } from '../shared/QueryStatus';
import { TracePickerSheet } from '../shared/TracePickerSheet';
import { ConsensusResult } from './ConsensusResult';
import { ReadPairPicker } from './ReadPairPicker';
import { SavedConsensusList } from './SavedConsensusList';
import { usePickedPair } from './usePickedPair';

export function ConsensusScreen() {
  const dispatch = useAppDispatch();
  const stackNavigation = useAppNavigation();
  const showToast = useToast();
  const { traces, query, outcome, isOutOfDate, operation, mergePair } = usePickedPair();
  const saveOperation = useOperation();
  const pickerSheet = useSheet<ReadRole>();

  const clearPair = () => dispatch(readsPicked({}));
  const openRecord = (consensusId: string) =>
    stackNavigation.navigate('ConsensusRecord', { consensusId });

  function pickTrace(role: ReadRole, trace: TraceSummary) {
    saveOperation.clearError();
    dispatch(readsPicked({ ...mapRoles(pickedRole => traces[pickedRole]?.id), [role]: trace.id }));
  }

  const saveDraft = (draft: ConsensusDraft) =>
    saveOperation.run(async () => {
      await dispatch(saveConsensus(draft));
      showToast('Consensus saved');
      openRecord(draft.id);
      clearPair();
    });

  const header = (
    <>
      <ReadPairPicker traces={traces} onBrowse={pickerSheet.open} onPick={pickTrace} />
      {query.error && <QueryStatus query={query} />}
      {operation.progress !== null && (
        <ProgressRow label="Merging" fraction={operation.progress} onCancel={clearPair} />
      )}
      <ErrorNotice error={operation.error}>
        <Button label="Try again" variant="secondary" onPress={mergePair} />
      </ErrorNotice>
      {outcome && outcome.status !== 'merged' && (
        <ErrorNotice error={describeRefusal(outcome)}>
          {outcome.status === 'differentSamples' && (
            <Button
              label="Merge anyway"
              variant="secondary"
              onPress={() => dispatch(differentSamplesAllowed())}
            />
          )}
        </ErrorNotice>
      )}
    </>
  );

  const draft = outcome?.status === 'merged' && !operation.error ? outcome.draft : null;
  const pickerRole = pickerSheet.value ?? 'forward';
  const otherRole = pickerRole === 'forward' ? 'reverse' : 'forward';
  const pickedId = traces[pickerRole]?.id;
  return (
    <Screen
      title="Consensus"
      layout="fill"
      actions={
        <>
          {(traces.forward || traces.reverse) && (
            <IconButton label="Clear reads" icon={X} color="muted" onPress={clearPair} />
          )}
          {draft && (
            <Button
              label="Save"
              isDisabled={isOutOfDate}
              isBusy={saveOperation.isRunning}
              onPress={() => saveDraft(draft)}
            />
          )}
        </>
      }
      footer={draft && saveOperation.error && <ErrorNotice error={saveOperation.error} />}
    >
      {draft ? (
        <ConsensusResult draft={draft} isUpdating={isOutOfDate} onPressRead={pickerSheet.open} />
      ) : (
        <SavedConsensusList header={header} onOpen={openRecord} />
      )}
      <TracePickerSheet
        control={pickerSheet}
        title={`${ROLE_LABELS[pickerRole]} read`}
        mode="single"
        selectedIds={pickedId ? [pickedId] : []}
        getDisabledReason={trace =>
          trace.id === traces[otherRole]?.id ? `Already the ${otherRole} read` : undefined
        }
        onPick={trace => pickTrace(pickerRole, trace)}
      />
    </Screen>
  );
}
