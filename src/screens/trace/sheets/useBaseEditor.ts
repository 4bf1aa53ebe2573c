import { useEffect, useState } from 'react';
import {
  deleteBase,
  editBase,
  insertBase,
  revertAllBases,
  revertBase,
} from '../../../actions/trace/editBases';
import { redoChange, undoChange } from '../../../actions/trace/undoRedo';
import type { Operation } from '../../../components/useOperation';
import {
  clampPosition,
  getInsertionPosition,
  stepPosition,
} from '../../../domain/edits/editPositions';
import { inspectBase } from '../../../domain/proofreading/inspectBase';
import type { Orientation } from '../../../domain/sequence/read';
import type { ReadPosition } from '../../../domain/trace/readPosition';
import type { TraceRecord } from '../../../domain/trace/traceRecord';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectCanRedo, selectCanUndo, selectFlags } from '../../../state/openTraceSelectors';

/** 'revertedAll' lasts until the next action, and offers to undo that revert. */
type EditorMode = 'changing' | 'inserting' | 'revertedAll';

interface BaseEditorOptions extends Pick<Operation, 'run' | 'clearError'> {
  isOpen: boolean;
  trace: TraceRecord;
  orientation: Orientation;
  position: ReadPosition;
  onPositionChange: (position: ReadPosition) => void;
}

export type BaseEditor = ReturnType<typeof useBaseEditor>;

/** The state and commands of the edit sheet. */
export function useBaseEditor(options: BaseEditorOptions) {
  const { isOpen, trace, orientation, onPositionChange, run, clearError } = options;
  const dispatch = useAppDispatch();
  const [mode, setMode] = useState<EditorMode>('changing');
  const flags = useAppSelector(state => selectFlags(state, trace.id));
  const canUndo = useAppSelector(state => selectCanUndo(state, trace.id));
  const canRedo = useAppSelector(state => selectCanRedo(state, trace.id));
  const position = clampPosition(trace, options.position);
  const insertionPosition = getInsertionPosition(trace, position, orientation);

  useEffect(() => {
    if (isOpen) return;
    setMode('changing');
    clearError();
  }, [isOpen, clearError]);

  function runCommand(command: () => Promise<unknown>) {
    return run(() => {
      setMode('changing');
      return command();
    });
  }

  async function revertAll() {
    await dispatch(revertAllBases(trace.id));
    setMode('revertedAll');
  }

  async function applyCode(base: string) {
    const input = { position, base, orientation };
    if (mode === 'inserting' && insertionPosition) {
      await dispatch(insertBase(trace.id, input));
      onPositionChange(insertionPosition);
    } else {
      await dispatch(editBase(trace.id, input));
    }
  }

  /** Moves to the affected base, so that no edit changes out of sight. */
  async function stepHistory(historyAction: typeof undoChange) {
    const change = await dispatch(historyAction(trace.id));
    if (change?.position) onPositionChange(change.position);
  }

  return {
    mode,
    position,
    insertionPosition,
    previousPosition: stepPosition(trace, position, 'previous', orientation),
    nextPosition: stepPosition(trace, position, 'next', orientation),
    inspection: inspectBase(trace, flags, position, orientation),
    hasEdits: trace.edits.length > 0,
    canUndo,
    canRedo,
    moveToPosition(newPosition: ReadPosition) {
      setMode('changing');
      clearError();
      onPositionChange(newPosition);
    },
    toggleInserting: () => setMode(mode === 'inserting' ? 'changing' : 'inserting'),
    selectCode: (base: string) => runCommand(() => applyCode(base)),
    deleteBase: () => runCommand(() => dispatch(deleteBase(trace.id, position))),
    revertBase: () => runCommand(() => dispatch(revertBase(trace.id, position))),
    revertAllBases: () => runCommand(revertAll),
    undoChange: () => runCommand(() => stepHistory(undoChange)),
    redoChange: () => runCommand(() => stepHistory(redoChange)),
  };
}
