import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { MenuSheet, type MenuItem } from '../../components/sheets/MenuSheet';
import { RenameSheet } from '../../components/sheets/RenameSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { useAppNavigation } from '../routes';

interface RecordMenuProps {
  /** In lower case, such as "reference". */
  recordKind: string;
  /** Undefined while the record loads and after it is deleted, when the sheets must stay mounted. */
  name: string | undefined;
  deleteMessage: string;
  extraItems?: readonly MenuItem[];
  /** Omitted for a record that has no name of its own. */
  onRename?: (name: string) => Promise<unknown>;
  onDelete: () => Promise<unknown>;
}

/** A header button that renames the screen's record, or deletes it and goes back. */
export function RecordMenu({
  recordKind,
  name = '',
  deleteMessage,
  extraItems = [],
  onRename,
  onDelete,
}: RecordMenuProps) {
  const navigation = useAppNavigation();
  const menuSheet = useSheet();
  const renameSheet = useSheet();
  const deleteSheet = useSheet();
  const items = [
    ...extraItems,
    ...(onRename ? [{ label: 'Rename', icon: Pencil, onSelect: renameSheet.open }] : []),
    { label: 'Delete', icon: Trash, isDestructive: true, onSelect: deleteSheet.open },
  ];
  return (
    <>
      <IconButton label="More" icon={Ellipsis} isDisabled={name === ''} onPress={menuSheet.open} />
      <MenuSheet control={menuSheet} title={name} items={items} />
      {onRename && (
        <RenameSheet
          control={renameSheet}
          title={`Rename ${recordKind}`}
          currentName={name}
          onRename={onRename}
        />
      )}
      <ConfirmSheet
        control={deleteSheet}
        title={`Delete this ${recordKind}?`}
        message={deleteMessage}
        confirmLabel={`Delete ${recordKind}`}
        onConfirm={onDelete}
        onDone={navigation.goBack}
      />
    </>
  );
}
