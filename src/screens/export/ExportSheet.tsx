import FileIcon from 'lucide-react-native/icons/file';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Table from 'lucide-react-native/icons/table';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { exportRead } from '../../actions/exports/exportRead';
import { shareOriginalFile } from '../../actions/exports/shareOriginalFile';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetControl } from '../../components/sheets/useSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useTheme } from '../../components/theme/theme';
import { useToast } from '../../components/Toast';
import { useOperation, type Operation } from '../../components/useOperation';
import type { ShareOutcome } from '../../device/services';
import { EXPORT_FORMAT_LABELS, type ExportFormat } from '../../domain/exports/exportOptions';
import type { SourceKey } from '../../domain/results/savedResult';
import type { Orientation } from '../../domain/sequence/read';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation } from '../routes';
import { AlignmentReportRow } from './AlignmentReportRow';
import { ExportFormatList } from './ExportFormatList';

const FORMAT_ROWS = [
  { format: 'fasta', icon: FileText, subtitle: 'The trimmed and edited sequence' },
  { format: 'fastq', icon: FileChartColumn, subtitle: 'With Phred+33 qualities' },
  { format: 'qualityCsv', icon: Table, subtitle: 'One row for each base' },
  { format: 'pdf', icon: NotebookText, subtitle: 'With peaks, for a lab notebook' },
] as const;

interface ExportSheetProps {
  control: SheetControl;
  source: SourceKey;
  /** Presets the orientation switch. */
  orientation?: Orientation;
  /** See `ExportOptions.alignmentId`. */
  alignmentId?: string;
}

export function ExportSheet(props: ExportSheetProps) {
  const { control } = props;
  const { colors } = useTheme();
  const operation = useOperation();
  const { cancel, error, isRunning } = operation;
  useEffect(() => {
    if (!control.isOpen) cancel();
  }, [control.isOpen, cancel]);
  return (
    <Sheet
      control={control}
      title="Export"
      actions={
        isRunning && (
          <ActivityIndicator accessibilityLabel="Preparing the file" color={colors.accent} />
        )
      }
      footer={error && <ErrorNotice error={error} />}
    >
      <ExportForm {...props} operation={operation} />
    </Sheet>
  );
}

function ExportForm(props: ExportSheetProps & { operation: Operation }) {
  const { control, source, alignmentId, operation } = props;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [orientation, setOrientation] = useState(props.orientation ?? 'fwd');
  const [includeTrimmedEnds, setIncludeTrimmedEnds] = useState(false);
  const isTrace = source.kind === 'trace';
  // A tap can still arrive while the sheet fades out.
  const isDisabled = operation.isRunning || !control.isOpen;

  /** A cancelled share leaves the sheet open, for another format. */
  async function finishShare(outcome: ShareOutcome, label: string) {
    if (outcome === 'cancelled') return;
    await control.close();
    showToast(`${label} exported`);
  }

  const exportFormat = (format: ExportFormat) =>
    operation.run(async taskOptions => {
      const options = { format, orientation, includeTrimmedEnds, alignmentId };
      const outcome = await dispatch(exportRead(source, options, taskOptions));
      await finishShare(outcome, EXPORT_FORMAT_LABELS[format]);
    });

  const exportOriginal = () =>
    operation.run(async () =>
      finishShare(await dispatch(shareOriginalFile(source.id)), 'Original file'),
    );

  async function openAlignScreen() {
    await control.close();
    navigation.navigate('Align', { source });
  }

  return (
    <>
      <Card>
        <SwitchRow
          label="Reverse complement"
          description={isTrace ? undefined : 'In FASTA, FASTQ and the quality CSV'}
          isChecked={orientation === 'rev'}
          onChange={isReversed => setOrientation(isReversed ? 'rev' : 'fwd')}
        />
        {isTrace && (
          <SwitchRow
            label="Trimmed ends in the CSV"
            isChecked={includeTrimmedEnds}
            onChange={setIncludeTrimmedEnds}
          />
        )}
      </Card>
      <ExportFormatList
        rows={FORMAT_ROWS.map(row => ({ ...row, title: EXPORT_FORMAT_LABELS[row.format] }))}
        isDisabled={isDisabled}
        onSelect={({ format }) => exportFormat(format)}
      >
        <AlignmentReportRow
          sourceId={source.id}
          alignmentId={alignmentId}
          isDisabled={isDisabled}
          onExport={() => exportFormat('alignmentReport')}
          onAlign={openAlignScreen}
        />
        {isTrace && (
          <ListRow
            kind="action"
            title="Original file"
            subtitle="As imported, without edits or trim"
            icon={FileIcon}
            isDisabled={isDisabled}
            onPress={exportOriginal}
          />
        )}
      </ExportFormatList>
    </>
  );
}
