import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useSheet } from '../../../components/sheets/useSheet';
import { Toolbar, type ToolbarItem } from '../../../components/Toolbar';
import { useAppNavigation } from '../../routes';
import { BulkTrimSheet } from '../../trace/sheets/BulkTrimSheet';
import { BulkExportSheet } from './BulkExportSheet';

interface SelectionToolbarProps {
  selectedIds: ReadonlySet<string>;
  /** Defined when exactly one trace is selected. Rename then replaces Pair. */
  onRename: (() => void) | undefined;
  onDelete: () => void;
}

export function SelectionToolbar({ selectedIds, onRename, onDelete }: SelectionToolbarProps) {
  const navigation = useAppNavigation();
  const trimSheet = useSheet();
  const exportSheet = useSheet();
  const traceIds = useMemo(() => [...selectedIds], [selectedIds]);

  const pairItem = {
    label: 'Pair',
    icon: GitMerge,
    isDisabled: traceIds.length < 2,
    onPress: () => navigation.navigate('Pairs', { traceIds }),
  };
  const items: ToolbarItem[] = [
    { label: 'Trim', icon: Scissors, onPress: trimSheet.open },
    onRename ? { label: 'Rename', icon: Pencil, onPress: onRename } : pairItem,
    {
      label: 'Check',
      icon: ClipboardCheck,
      onPress: () => navigation.navigate('NewCloneCheck', { traceIds }),
    },
    { label: 'Export', icon: Share, onPress: exportSheet.open },
    { label: 'Delete', icon: Trash, onPress: onDelete },
  ];
  return (
    <>
      <Toolbar items={items.map(item => ({ isDisabled: traceIds.length === 0, ...item }))} />
      <BulkTrimSheet control={trimSheet} traceIds={traceIds} />
      <BulkExportSheet control={exportSheet} traceIds={traceIds} scopeName="Selection" />
    </>
  );
}
