import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { StyleSheet } from 'react-native';
import { readClipboard } from '../../actions/clipboard';
import { pickReferenceFile } from '../../actions/references/pickReferenceFile';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { TEXT_VARIANTS } from '../../components/theme/tokens';
import { useOperation } from '../../components/useOperation';
import { describeReference } from '../../domain/reference/describeReference';
import { parseReferenceText } from '../../domain/reference/parseReferenceText';
import { UserError } from '../../domain/userError';
import { useAppDispatch } from '../../state/hooks';
import { ReferenceOptions } from './ReferenceOptions';
import type { ReferenceChooserState } from './useReferenceChooser';

/** A native text input lays out all its text at once, so Paste keeps longer text out of it. */
const MAXIMUM_EDITABLE_LENGTH = 20_000;

/** Takes a new reference from typed text, the clipboard or a file. */
export function ReferenceInput({ chooser }: { chooser: ReferenceChooserState }) {
  const dispatch = useAppDispatch();
  const operation = useOperation();
  const { source, records, reference } = chooser;

  const pasteText = () =>
    operation.run(async () => {
      const text = await dispatch(readClipboard());
      if (text.trim() === '') throw new UserError('Nothing to paste', 'Copy a sequence first.');
      if (text.length <= MAXIMUM_EDITABLE_LENGTH) chooser.changeText(text);
      else chooser.changeSource({ kind: 'loaded', records: parseReferenceText(text) });
    });

  const openFile = () =>
    operation.run(async () => {
      const fileRecords = await dispatch(pickReferenceFile());
      if (fileRecords) chooser.changeSource({ kind: 'loaded', records: fileRecords });
    });

  const hasInactiveText = source.kind !== 'text' && chooser.text.trim() !== '';
  return (
    <>
      <TextField
        label="Reference sequence"
        placeholder="Plain sequence, FASTA or GenBank"
        multiline
        spellCheck={false}
        value={chooser.text}
        hint={source.kind === 'text' && reference ? describeReference(reference) : undefined}
        errorText={chooser.textError}
        onChangeText={text => {
          operation.clearError();
          chooser.changeText(text);
        }}
        style={styles.textBox}
      />
      <ButtonRow>
        <Button label="Paste" variant="secondary" icon={ClipboardPaste} onPress={pasteText} />
        <Button label="Open file" variant="secondary" icon={FolderOpen} onPress={openFile} />
        {hasInactiveText && (
          <Button
            label="Use this text"
            variant="secondary"
            onPress={() => chooser.changeSource({ kind: 'text' })}
          />
        )}
      </ButtonRow>
      <ErrorNotice error={operation.error} />
      {(source.kind === 'loaded' || records.length > 1) && (
        <ReferenceOptions
          title={records.length > 1 ? `Choose one of ${records.length} records` : 'Opened'}
          options={records}
          selectedIndex={records.length > 1 ? chooser.recordIndex : 0}
          onSelect={chooser.setRecordIndex}
        />
      )}
      {chooser.isRecordMissing && <Notice tone="danger" title="Choose a record first" />}
    </>
  );
}

export function ReferenceNameField({ chooser }: { chooser: ReferenceChooserState }) {
  return (
    <TextField
      label="Reference name"
      placeholder={chooser.reference?.name}
      value={chooser.name}
      onChangeText={chooser.setName}
    />
  );
}

const styles = StyleSheet.create({
  textBox: { ...TEXT_VARIANTS.mono, height: 104, textAlignVertical: 'top' },
});
