import ListChecks from 'lucide-react-native/icons/list-checks';
import { findExportAlignment } from '../../actions/exports/findExportAlignment';
import { ListRow } from '../../components/ListRow';
import { EXPORT_FORMAT_LABELS } from '../../domain/exports/exportOptions';
import { useQuery } from '../shared/useQuery';

interface AlignmentReportRowProps {
  sourceId: string;
  alignmentId: string | undefined;
  isDisabled: boolean;
  onExport: () => void;
  /** Called instead of `onExport` when the read has no up-to-date alignment. */
  onAlign: () => void;
}

export function AlignmentReportRow({
  sourceId,
  alignmentId,
  isDisabled,
  onExport,
  onAlign,
}: AlignmentReportRowProps) {
  const { data: alignment } = useQuery(
    stores => findExportAlignment(stores, sourceId, alignmentId),
    [sourceId, alignmentId],
  );
  const rowProps = { title: EXPORT_FORMAT_LABELS.alignmentReport, icon: ListChecks, isDisabled };
  if (alignment === null) {
    return <ListRow {...rowProps} subtitle="Align to a reference first" onPress={onAlign} />;
  }
  if (alignment?.isOutOfDate) {
    return <ListRow {...rowProps} subtitle="Out of date: align again first" onPress={onAlign} />;
  }
  const subtitle = `Differences from ${alignment?.record.summary.referenceName ?? 'the reference'}`;
  return <ListRow {...rowProps} kind="action" subtitle={subtitle} onPress={onExport} />;
}
