import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { redoChange, undoChange } from '../../../actions/trace/undoRedo';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/Toast';
import type { Operation } from '../../../components/useOperation';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectCanRedo, selectCanUndo } from '../../../state/openTraceSelectors';

interface HistoryButtonsProps {
  traceId: string;
  runOperation: Operation['run'];
}

/** Hidden until the first change. A toast names each step, because its base may be out of view. */
export const HistoryButtons = memo(function HistoryButtons({
  traceId,
  runOperation,
}: HistoryButtonsProps) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const canUndo = useAppSelector(state => selectCanUndo(state, traceId));
  const canRedo = useAppSelector(state => selectCanRedo(state, traceId));

  const runStep = (step: typeof undoChange, outcome: string) =>
    runOperation(async () => {
      const change = await dispatch(step(traceId));
      if (change) showToast(`${outcome}: ${change.description}`);
    });

  if (!canUndo && !canRedo) return null;
  return (
    <>
      <IconButton
        label="Undo"
        icon={Undo2}
        isDisabled={!canUndo}
        onPress={() => runStep(undoChange, 'Undone')}
      />
      <IconButton
        label="Redo"
        icon={Redo2}
        isDisabled={!canRedo}
        onPress={() => runStep(redoChange, 'Redone')}
      />
    </>
  );
});
