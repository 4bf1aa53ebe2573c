import Dna from 'lucide-react-native/icons/dna';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import {
  exportCloneCheck,
  type CheckExportFormat,
} from '../../actions/cloneCheck/exportCloneCheck';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetControl } from '../../components/sheets/useSheet';
import { useToast } from '../../components/Toast';
import { useOperation } from '../../components/useOperation';
import { useAppDispatch } from '../../state/hooks';
import { ExportFormatList } from '../export/ExportFormatList';

const FORMAT_ROWS = [
  {
    format: 'pdf',
    icon: FileText,
    title: 'PDF report',
    subtitle: 'Verdict, map, differences and reads',
  },
  {
    format: 'csv',
    icon: Table,
    title: 'Differences CSV',
    subtitle: 'For the whole reference, with mixed sites',
  },
  {
    format: 'fasta',
    icon: Dna,
    title: 'Assembled FASTA',
    subtitle: 'The clone’s sequence, with N where no read covers',
  },
] as const;

interface CheckExportSheetProps {
  control: SheetControl;
  checkId: string;
}

export function CheckExportSheet(props: CheckExportSheetProps) {
  return (
    <Sheet control={props.control} title="Export">
      <CheckExportForm {...props} />
    </Sheet>
  );
}

function CheckExportForm({ control, checkId }: CheckExportSheetProps) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const showToast = useToast();
  const exportFormat = (format: CheckExportFormat, title: string) =>
    operation.run(async () => {
      if ((await dispatch(exportCloneCheck(checkId, format))) === 'cancelled') return;
      await control.close();
      showToast(`${title} exported`);
    });
  return (
    <>
      <ErrorNotice error={operation.error} />
      <ExportFormatList
        rows={FORMAT_ROWS}
        isDisabled={operation.isRunning || !control.isOpen}
        onSelect={({ format, title }) => exportFormat(format, title)}
      />
    </>
  );
}
