import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import { memo } from 'react';
import { useSheet } from '../../components/sheets/useSheet';
import { Toolbar, type ToolbarItem } from '../../components/Toolbar';
import { getRangeLength } from '../../domain/sequence/indexRange';
import type { Orientation } from '../../domain/sequence/read';
import { buildTraceRead, orientTraceRead } from '../../domain/trace/traceRead';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { ExportSheet } from '../export/ExportSheet';
import { useAppNavigation } from '../routes';
import { DetailsSheet } from './sheets/DetailsSheet';
import { TrimSheet } from './sheets/TrimSheet';
import { useCopyBases } from './useCopyBases';

interface TraceToolbarProps {
  trace: TraceRecord;
  orientation: Orientation;
}

/** The toolbar and the sheets that it opens. */
export const TraceToolbar = memo(function TraceToolbar({ trace, orientation }: TraceToolbarProps) {
  const navigation = useAppNavigation();
  const trimSheet = useSheet();
  const exportSheet = useSheet();
  const detailsSheet = useSheet();
  const copyBases = useCopyBases(orientation);
  const copyKeptRead = () =>
    copyBases(
      orientTraceRead(buildTraceRead(trace, trace.keptRange), orientation).bases,
      'kept base',
    );
  const source = { kind: 'trace', id: trace.id } as const;
  const items: ToolbarItem[] = [
    { label: 'Trim', icon: Scissors, onPress: trimSheet.open },
    { label: 'Align', icon: ListChecks, onPress: () => navigation.navigate('Align', { source }) },
    {
      label: 'Copy',
      icon: Copy,
      isDisabled: getRangeLength(trace.keptRange) === 0,
      onPress: copyKeptRead,
    },
    { label: 'Export', icon: Share, onPress: exportSheet.open },
    { label: 'Details', icon: Info, onPress: detailsSheet.open },
  ];
  return (
    <>
      <Toolbar items={items} />
      <TrimSheet control={trimSheet} trace={trace} />
      <ExportSheet control={exportSheet} source={source} orientation={orientation} />
      <DetailsSheet control={detailsSheet} trace={trace} />
    </>
  );
});
