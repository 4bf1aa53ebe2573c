import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ErrorNotice } from '../../../components/Notice';
import { Sheet } from '../../../components/sheets/Sheet';
import type { SheetControl } from '../../../components/sheets/useSheet';
import { SPACING } from '../../../components/theme/tokens';
import { useOperation } from '../../../components/useOperation';
import type { Orientation } from '../../../domain/sequence/read';
import { formatReadPosition, type ReadPosition } from '../../../domain/trace/readPosition';
import type { TraceRecord } from '../../../domain/trace/traceRecord';
import { TraceExcerpt } from '../../shared/TraceExcerpt';
import type { OperationProps } from '../operationProps';
import { BaseKeypad } from './BaseKeypad';
import { EditStatus } from './EditStatus';
import { EditTools } from './EditTools';
import { PeakHeightRow } from './PeakHeightRow';
import { useBaseEditor } from './useBaseEditor';

interface EditSheetProps {
  control: SheetControl;
  /** From `useOpenTrace`. */
  trace: TraceRecord;
  orientation: Orientation;
  /** Undefined until the sheet first opens. */
  position: ReadPosition | undefined;
  onPositionChange: (position: ReadPosition) => void;
}

export function EditSheet({ position, ...props }: EditSheetProps) {
  const { run, error, clearError } = useOperation();
  if (!position) return null;
  return (
    <PositionedEditSheet
      {...props}
      position={position}
      run={run}
      error={error}
      clearError={clearError}
    />
  );
}

const PositionedEditSheet = memo(function PositionedEditSheet({
  control,
  error,
  ...editorOptions
}: EditSheetProps & OperationProps & { position: ReadPosition }) {
  const { trace, orientation } = editorOptions;
  const editor = useBaseEditor({ ...editorOptions, isOpen: control.isOpen });
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const columnStyle = [styles.column, isLandscape && styles.halfWidth];
  return (
    <Sheet
      control={control}
      title={`Base ${formatReadPosition(editor.position)}`}
      actions={
        <>
          <IconButton
            label="Undo"
            icon={Undo2}
            isDisabled={!editor.canUndo}
            onPress={editor.undoChange}
          />
          <IconButton
            label="Redo"
            icon={Redo2}
            isDisabled={!editor.canRedo}
            onPress={editor.redoChange}
          />
        </>
      }
      footer={error && <ErrorNotice error={error} />}
    >
      <View style={isLandscape ? styles.row : styles.column}>
        <View style={columnStyle}>
          <Card>
            <TraceExcerpt trace={trace} orientation={orientation} focus={editor.position} />
            <PeakHeightRow editor={editor} />
          </Card>
          <EditStatus editor={editor} />
        </View>
        <View style={columnStyle}>
          {editor.mode === 'inserting' ? (
            <BaseKeypad actionLabel="Insert" onSelect={editor.selectCode} />
          ) : (
            <BaseKeypad
              actionLabel="Change to"
              currentCode={editor.inspection.base}
              suggestedCode={editor.inspection.flag?.iupac}
              onSelect={editor.selectCode}
            />
          )}
          <EditTools editor={editor} />
        </View>
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.sm },
  halfWidth: { flex: 1 },
});
