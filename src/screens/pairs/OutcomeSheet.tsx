import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetState } from '../../components/sheets/useSheet';
import { describeRefusal } from '../../domain/consensus/describeConsensus';
import { isReadPair, type ReadPair } from '../../domain/pairing/pairCorrections';
import type { SampleOutcome } from '../../domain/pairing/sampleOutcome';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import { useAppNavigation } from '../routes';
import { getVerdictBadge } from '../shared/verdictBadge';

interface OutcomeSheetProps {
  control: SheetState<SampleOutcome>;
  onEdit: (item: ReadPair | TraceSummary) => void;
  onMergeAnyway: (pair: ReadPair) => void;
}

/** Says why a sample has no consensus, and leads to its traces. */
export function OutcomeSheet({ control, onEdit, onMergeAnyway }: OutcomeSheetProps) {
  const navigation = useAppNavigation();
  if (!control.value) return null;
  const { sample, source, note, refusal } = control.value;
  const traces = isReadPair(source) ? [source.forward, source.reverse] : [source];
  const runAfterClosing = (nextStep: () => void) => () => control.close().then(nextStep);

  return (
    <Sheet control={control} title={sample}>
      <Notice tone="warning" title={note} detail={refusal && describeRefusal(refusal).detail} />
      <Card>
        {traces.map(({ id, name, verdict }) => (
          <ListRow
            key={id}
            title={name}
            isName
            subtitle={verdict.reason}
            badge={getVerdictBadge(verdict.kind)}
            onPress={runAfterClosing(() => navigation.navigate('Trace', { traceId: id }))}
          />
        ))}
      </Card>
      <ButtonRow>
        <Button
          label="Change pairing"
          variant="secondary"
          onPress={runAfterClosing(() => onEdit(source))}
        />
        {refusal?.status === 'differentSamples' && isReadPair(source) && (
          <Button
            label="Merge anyway"
            variant="secondary"
            onPress={runAfterClosing(() => onMergeAnyway(source))}
          />
        )}
      </ButtonRow>
    </Sheet>
  );
}
