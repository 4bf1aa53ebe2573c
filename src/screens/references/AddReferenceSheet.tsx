import { saveReference } from '../../actions/references/saveReference';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetControl } from '../../components/sheets/useSheet';
import { useOperation } from '../../components/useOperation';
import { useAppDispatch } from '../../state/hooks';
import { useAppNavigation } from '../routes';
import { DiscardTextGuard } from './DiscardTextGuard';
import { ReferenceInput, ReferenceNameField } from './ReferenceInput';
import { useReferenceChooser } from './useReferenceChooser';

/** Saves a new reference, then opens it. Closing the sheet retains what was typed. */
export function AddReferenceSheet({ control }: { control: SheetControl }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const operation = useOperation();
  const chooser = useReferenceChooser();

  const submitReference = () =>
    operation.run(async () => {
      const choice = chooser.submit();
      if (!choice) return;
      const referenceId = await dispatch(saveReference(choice.reference));
      await control.close();
      chooser.reset();
      navigation.navigate('Reference', { referenceId });
    });
  const footer = (
    <>
      <ErrorNotice error={operation.error} />
      <Button label="Save reference" isBusy={operation.isRunning} onPress={submitReference} />
    </>
  );
  return (
    <>
      <Sheet control={control} title="Add reference" footer={footer}>
        <ReferenceInput chooser={chooser} />
        <ReferenceNameField chooser={chooser} />
      </Sheet>
      <DiscardTextGuard isActive={chooser.hasUnusedText} />
    </>
  );
}
