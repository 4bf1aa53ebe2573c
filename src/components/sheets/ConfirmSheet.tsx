import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ErrorNotice } from '../Notice';
import { Text } from '../Text';
import { useOperation } from '../useOperation';
import { Sheet } from './Sheet';
import type { SheetControl } from './useSheet';

interface ConfirmSheetProps {
  control: SheetControl;
  title: string;
  /** Says what will be lost. */
  message: string;
  confirmLabel: string;
  /** The sheet closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  /** Called after a successful `onConfirm`, once the sheet has closed. */
  onDone?: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet(props: ConfirmSheetProps) {
  return (
    <Sheet control={props.control} title={props.title}>
      <ConfirmForm {...props} />
    </Sheet>
  );
}

function ConfirmForm({ control, message, confirmLabel, onConfirm, onDone }: ConfirmSheetProps) {
  const operation = useOperation();
  const confirmAction = () =>
    operation.run(async () => {
      await onConfirm();
      await control.close();
      onDone?.();
    });
  return (
    <>
      <Text>{message}</Text>
      <ErrorNotice error={operation.error} />
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={control.close} />
        <Button
          label={confirmLabel}
          variant="danger"
          isBusy={operation.isRunning}
          onPress={confirmAction}
        />
      </ButtonRow>
    </>
  );
}
