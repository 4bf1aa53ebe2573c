import BetweenVerticalStart from 'lucide-react-native/icons/between-vertical-start';
import Delete from 'lucide-react-native/icons/delete';
import ListRestart from 'lucide-react-native/icons/list-restart';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Icon } from '../../../components/Icon';
import { GAP } from '../../../domain/sequence/iupac';
import { KeypadKey, KeypadRow } from './KeypadKey';
import type { BaseEditor } from './useBaseEditor';

export function EditTools({ editor }: { editor: BaseEditor }) {
  const { base, isEdited } = editor.inspection;
  const isInserting = editor.mode === 'inserting';
  return (
    <KeypadRow>
      <KeypadKey
        accessibleName={isInserting ? 'Cancel insert' : 'Insert a base'}
        caption={isInserting ? 'Cancel' : 'Insert'}
        highlight={isInserting ? 'active' : null}
        isDisabled={!editor.insertionPosition}
        onPress={editor.toggleInserting}
      >
        <Icon icon={BetweenVerticalStart} color="accent" />
      </KeypadKey>
      <KeypadKey
        accessibleName="Delete this base"
        caption="Delete"
        isDisabled={base === GAP}
        onPress={editor.deleteBase}
      >
        <Icon icon={Delete} color="accent" />
      </KeypadKey>
      <KeypadKey
        accessibleName="Revert this base"
        caption="Revert"
        isDisabled={!isEdited}
        onPress={editor.revertBase}
      >
        <Icon icon={RotateCcw} color="accent" />
      </KeypadKey>
      <KeypadKey
        accessibleName="Revert all bases"
        caption="Revert all"
        isDisabled={!editor.hasEdits}
        onPress={editor.revertAllBases}
      >
        <Icon icon={ListRestart} color="accent" />
      </KeypadKey>
    </KeypadRow>
  );
}
