import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';
import { exportAlleles } from '../../actions/alignment/exportAlleles';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { useOperation } from '../../components/useOperation';
import type { AlignmentView } from '../../domain/alignmentReport/alignmentViews';
import type { AlignmentRecord } from '../../domain/results/alignmentRecord';
import { formatPercent } from '../../domain/text/formatNumbers';
import { useAppDispatch } from '../../state/hooks';

interface AlleleChooserProps {
  record: AlignmentRecord;
  isOutOfDate: boolean;
  views: readonly AlignmentView[];
  selectedView: AlignmentView;
  onSelect: (view: AlignmentView) => void;
}

/** Chooses which allele of a split read the screen shows, and exports both. */
export function AlleleChooser({
  record,
  isOutOfDate,
  views,
  selectedView,
  onSelect,
}: AlleleChooserProps) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  return (
    <>
      <View role="radiogroup" aria-label="Sequence shown">
        <Card>
          {views.map(view => (
            <ListRow
              key={view.title}
              kind="radio"
              title={
                view.allele ? `${view.title} · ${formatPercent(view.allele.share)}` : view.title
              }
              subtitle={view.allele ? view.description : undefined}
              isChecked={view === selectedView}
              onPress={() => onSelect(view)}
            />
          ))}
        </Card>
      </View>
      <Button
        label="Export alleles as FASTA"
        variant="secondary"
        icon={Share}
        isDisabled={isOutOfDate}
        isBusy={operation.isRunning}
        onPress={() => operation.run(() => dispatch(exportAlleles(record)))}
      />
      <ErrorNotice error={operation.error} />
    </>
  );
}
