import { useRef, useState, type Ref } from 'react';
import { MAXIMUM_NAME_LENGTH, normalizeName } from '../../domain/text/recordName';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { TextField, type TextInputHandle } from '../TextField';
import { useOperation } from '../useOperation';
import { Sheet } from './Sheet';
import type { SheetControl } from './useSheet';

interface RenameSheetProps {
  control: SheetControl;
  title: string;
  currentName: string;
  /** Receives a normalised, non-empty name that differs from `currentName`. */
  onRename: (name: string) => Promise<unknown>;
}

export function RenameSheet(props: RenameSheetProps) {
  const inputRef = useRef<TextInputHandle>(null);
  return (
    <Sheet control={props.control} title={props.title} onShow={() => inputRef.current?.focus()}>
      <RenameForm {...props} inputRef={inputRef} />
    </Sheet>
  );
}

interface RenameFormProps extends RenameSheetProps {
  inputRef: Ref<TextInputHandle>;
}

function RenameForm({ control, currentName, onRename, inputRef }: RenameFormProps) {
  const operation = useOperation();
  const [text, setText] = useState(currentName);
  const name = normalizeName(text);
  const submitName = () =>
    operation.run(async () => {
      if (name === '') return;
      if (name !== currentName) await onRename(name);
      await control.close();
    });
  return (
    <>
      <TextField
        label="Name"
        ref={inputRef}
        enterKeyHint="done"
        maxLength={MAXIMUM_NAME_LENGTH}
        value={text}
        errorText={name === '' ? 'Enter a name.' : undefined}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <ErrorNotice error={operation.error} />
      <Button
        label="Save name"
        isDisabled={name === ''}
        isBusy={operation.isRunning}
        onPress={submitName}
      />
    </>
  );
}
