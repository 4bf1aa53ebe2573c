import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo } from 'react';
import { Toolbar, type ToolbarItem } from '../../components/Toolbar';
import type { Orientation } from '../../domain/sequence/read';
import type { TraceRecord } from '../../domain/trace/traceRecord';
import { useAppNavigation } from '../routes';

interface TraceToolbarProps {
  trace: TraceRecord;
  orientation: Orientation;
}

/** The toolbar and the sheets that it opens. */
export const TraceToolbar = memo(function TraceToolbar({ trace }: TraceToolbarProps) {
  const navigation = useAppNavigation();
  const source = { kind: 'trace', id: trace.id } as const;
  const items: ToolbarItem[] = [
    { label: 'Align', icon: ListChecks, onPress: () => navigation.navigate('Align', { source }) },
  ];
  return (
    <>
      <Toolbar items={items} />
    </>
  );
});
