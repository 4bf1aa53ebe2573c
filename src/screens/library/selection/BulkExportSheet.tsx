import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import { exportTraces, type BulkExportFormat } from '../../../actions/library/exportTraces';
import { Notice } from '../../../components/Notice';
import { OperationStatus } from '../../../components/OperationStatus';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetControl } from '../../../components/sheets/useSheet';
import { useOperation } from '../../../components/useOperation';
import { formatList } from '../../../domain/text/formatList';
import { formatCount } from '../../../domain/text/formatNumbers';
import { ALL_ROWS } from '../../../storage/sql';
import { useAppDispatch } from '../../../state/hooks';
import { ExportFormatList } from '../../export/ExportFormatList';
import { useQuery } from '../../shared/useQuery';

const MAXIMUM_LISTED_NAME_COUNT = 5;

const FORMAT_ROWS = [
  {
    format: 'fasta',
    title: 'FASTA',
    subtitle: 'The trimmed and edited reads in one file',
    icon: FileText,
  },
  {
    format: 'fastq',
    title: 'FASTQ',
    subtitle: 'The same reads with their qualities',
    icon: FileChartColumn,
  },
  {
    format: 'csv',
    title: 'Summary CSV',
    subtitle: 'Verdicts, figures and which wells to repeat',
    icon: Table,
  },
] as const;

interface BulkExportSheetProps {
  control: SheetControl;
  /** Must keep its identity between renders. */
  traceIds: readonly string[];
  /** Names the file. */
  scopeName: string;
}

export function BulkExportSheet(props: BulkExportSheetProps) {
  return (
    <Sheet control={props.control} title={`Export ${formatCount(props.traceIds.length, 'trace')}`}>
      <BulkExportForm {...props} />
    </Sheet>
  );
}

function BulkExportForm({ control, traceIds, scopeName }: BulkExportSheetProps) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const { data: emptyNames = [] } = useQuery(
    async stores => {
      const traces = await stores.traceSummaries.list({ ids: traceIds }, 'name', ALL_ROWS);
      return traces.filter(trace => trace.keptLength === 0).map(trace => trace.name);
    },
    [traceIds],
  );

  const exportFormat = (format: BulkExportFormat) =>
    operation.run(async options => {
      const outcome = await dispatch(exportTraces({ traceIds, format, scopeName }, options));
      if (outcome === 'shared') await control.close();
    });

  return (
    <>
      {emptyNames.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(emptyNames.length, 'trace has', 'traces have')} no usable sequence`}
          detail={`FASTA and FASTQ leave out ${formatList(emptyNames, MAXIMUM_LISTED_NAME_COUNT)}.`}
        />
      )}
      <OperationStatus operation={operation} label="Preparing the file" />
      <ExportFormatList
        rows={FORMAT_ROWS}
        isDisabled={operation.isRunning}
        onSelect={({ format }) => exportFormat(format)}
      />
    </>
  );
}
