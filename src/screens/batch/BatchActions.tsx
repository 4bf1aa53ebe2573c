import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { renameBatch } from '../../actions/batches/renameBatch';
import { IconButton } from '../../components/IconButton';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { RenameSheet } from '../../components/sheets/RenameSheet';
import { useSheet } from '../../components/sheets/useSheet';
import type { Batch } from '../../domain/batches/batch';
import type { TraceSummary } from '../../domain/trace/traceRecord';
import { useAppDispatch } from '../../state/hooks';
import { BulkExportSheet } from '../library/selection/BulkExportSheet';
import { useAppNavigation } from '../routes';

interface BatchActionsProps {
  batch: Batch;
  traces: readonly TraceSummary[];
  onSelect: () => void;
  onDelete: (traceIds: readonly string[]) => void;
}

/** The batch screen's header buttons, with their sheets. */
export function BatchActions({ batch, traces, onSelect, onDelete }: BatchActionsProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const menuSheet = useSheet();
  const exportSheet = useSheet();
  const renameSheet = useSheet();
  const traceIds = useMemo(() => traces.map(trace => trace.id), [traces]);

  const menuItems: MenuItem[] = [
    { label: 'Select traces', icon: SquareCheck, onSelect },
    {
      label: 'Check as one clone',
      icon: ClipboardCheck,
      onSelect: () => navigation.navigate('NewCloneCheck', { traceIds }),
    },
    { label: 'Rename batch', icon: Pencil, onSelect: renameSheet.open },
    {
      label: 'Delete batch',
      icon: Trash,
      isDestructive: true,
      onSelect: () => onDelete(traceIds),
    },
  ];
  return (
    <>
      <IconButton label="Export batch" icon={Share} onPress={exportSheet.open} />
      <IconButton label="More" icon={Ellipsis} onPress={menuSheet.open} />
      <MenuSheet control={menuSheet} title={batch.name} items={menuItems} />
      <BulkExportSheet control={exportSheet} traceIds={traceIds} scopeName={batch.name} />
      <RenameSheet
        control={renameSheet}
        title="Rename batch"
        currentName={batch.name}
        onRename={name => dispatch(renameBatch(batch.id, name))}
      />
    </>
  );
}
