import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheet } from '../../components/sheets/useSheet';
import { useAppNavigation } from '../routes';

/** While `isActive`, asks before the screen is left with its typed reference. */
export function DiscardTextGuard({ isActive }: { isActive: boolean }) {
  const navigation = useAppNavigation();
  const sheet = useSheet<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => sheet.open(data.action));
  return (
    <ConfirmSheet
      control={sheet}
      title="Discard the sequence?"
      message="The reference that you entered has not been used or saved."
      confirmLabel="Discard"
      onConfirm={async () => undefined}
      onDone={() => sheet.value && navigation.dispatch(sheet.value)}
    />
  );
}
