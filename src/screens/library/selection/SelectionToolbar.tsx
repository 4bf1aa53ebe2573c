import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GitMerge from 'lucide-react-native/icons/git-merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { Toolbar, type ToolbarItem } from '../../../components/Toolbar';
import { useAppNavigation } from '../../routes';

interface SelectionToolbarProps {
  traceIds: readonly string[];
  /** Defined when exactly one trace is selected. Rename then takes the place of Pair. */
  onRename: (() => void) | undefined;
  onDelete: () => void;
}

export function SelectionToolbar({ traceIds, onRename, onDelete }: SelectionToolbarProps) {
  const navigation = useAppNavigation();
  const pairItem = {
    label: 'Pair',
    icon: GitMerge,
    isDisabled: traceIds.length < 2,
    onPress: () => navigation.navigate('Pairs', { traceIds }),
  };
  const items: ToolbarItem[] = [
    onRename ? { label: 'Rename', icon: Pencil, onPress: onRename } : pairItem,
    {
      label: 'Check',
      icon: ClipboardCheck,
      onPress: () => navigation.navigate('NewCloneCheck', { traceIds }),
    },
    { label: 'Delete', icon: Trash2, onPress: onDelete },
  ];
  return <Toolbar items={items.map(item => ({ isDisabled: traceIds.length === 0, ...item }))} />;
}
