import { GAP, orientCode } from '../sequence/iupac';
import type { Orientation } from '../sequence/read';
import { formatCount } from '../text/formatNumbers';
import { compareReadPositions, formatReadPosition, type ReadPosition } from '../trace/readPosition';
import { UserError } from '../userError';
import { describeBaseChange, describeRevert } from './describeEdit';
import type { Edit } from './edit';
import { findEdit, getInsertionPosition, hasPosition, type EditedCalls } from './editPositions';
import type { TraceChange } from './traceChange';

/** A letter that the user chose, as it reads in a view of the given orientation. */
export interface BaseInput {
  position: ReadPosition;
  base: string;
  orientation: Orientation;
}

export type EditCommand =
  | ({ kind: 'change' } & BaseInput)
  /** Like 'change', but stores an edit even for the file's own call. It then outranks a flag. */
  | ({ kind: 'confirm' } & BaseInput)
  /** Inserts to the right of `position` on the screen. */
  | ({ kind: 'insert' } & BaseInput)
  | { kind: 'delete'; position: ReadPosition }
  | { kind: 'revert'; position: ReadPosition }
  | { kind: 'revertAll' };

interface EditResult extends Pick<TraceChange, 'action' | 'position' | 'description'> {
  edits: readonly Edit[];
}

/** Returns the trace's new edits with the log text, or null when `command` changes nothing. */
export function applyEditCommand(
  trace: EditedCalls,
  command: EditCommand,
  editedAt: number,
): EditResult | null {
  switch (command.kind) {
    case 'change':
      return setBase(trace, command.position, getFileCode(command), editedAt);
    case 'confirm':
      return putEdit(trace, command.position, getFileCode(command), editedAt);
    case 'insert':
      return addInsertion(trace, command, editedAt);
    case 'delete':
      return setBase(trace, command.position, GAP, editedAt);
    case 'revert':
      return removeEdit(trace, command.position);
    case 'revertAll':
      return removeAllEdits(trace);
  }
}

function getFileCode({ base, orientation }: BaseInput): string {
  return orientCode(base, orientation);
}

function getOriginalBase(trace: EditedCalls, position: ReadPosition): string {
  return position.insertionOffset > 0 ? GAP : trace.calls[position.baseIndex];
}

/** Setting the original base reverts the position. */
function setBase(trace: EditedCalls, position: ReadPosition, newBase: string, editedAt: number) {
  return newBase === getOriginalBase(trace, position)
    ? removeEdit(trace, position)
    : putEdit(trace, position, newBase, editedAt);
}

function putEdit(
  trace: EditedCalls,
  position: ReadPosition,
  newBase: string,
  editedAt: number,
): EditResult | null {
  requirePosition(trace, position);
  const previousEdit = findEdit(trace, position);
  if (previousEdit?.newBase === newBase) return null;

  const { baseIndex, insertionOffset } = position;
  const originalBase = getOriginalBase(trace, position);
  const newEdit = { baseIndex, insertionOffset, originalBase, newBase, editedAt };
  const otherEdits = trace.edits.filter(edit => edit !== previousEdit);
  return {
    edits: [...otherEdits, newEdit].sort(compareReadPositions),
    action: 'edit',
    position,
    description: describeBaseChange(position, previousEdit?.newBase ?? originalBase, newBase),
  };
}

function removeEdit(trace: EditedCalls, position: ReadPosition): EditResult | null {
  const removedEdit = findEdit(trace, position);
  if (!removedEdit) return null;
  const otherEdits = trace.edits.filter(edit => edit !== removedEdit);
  return {
    edits: position.insertionOffset > 0 ? shiftInsertions(otherEdits, position, -1) : otherEdits,
    action: 'revert',
    position,
    description: describeRevert(removedEdit),
  };
}

function addInsertion(trace: EditedCalls, input: BaseInput, editedAt: number): EditResult {
  requirePosition(trace, input.position);
  const position = getInsertionPosition(trace, input.position, input.orientation);
  if (!position) throw new UserError('A base cannot be inserted before base 1');

  const newBase = getFileCode(input);
  const edit = { ...position, originalBase: GAP, newBase, editedAt };
  return {
    edits: [...shiftInsertions(trace.edits, position, 1), edit].sort(compareReadPositions),
    action: 'edit',
    position,
    description: describeBaseChange(position, GAP, newBase),
  };
}

function removeAllEdits({ edits }: EditedCalls): EditResult | null {
  if (edits.length === 0) return null;
  const description = `all bases reverted (${formatCount(edits.length, 'edit')})`;
  return { edits: [], action: 'revert', position: null, description };
}

/** Renumbers the insertions of one call from `start` on, which keeps their offsets consecutive. */
function shiftInsertions(edits: readonly Edit[], start: ReadPosition, shift: 1 | -1): Edit[] {
  return edits.map(edit =>
    edit.baseIndex === start.baseIndex && edit.insertionOffset >= start.insertionOffset
      ? { ...edit, insertionOffset: edit.insertionOffset + shift }
      : edit,
  );
}

function requirePosition(trace: EditedCalls, position: ReadPosition): void {
  if (!hasPosition(trace, position)) {
    throw new UserError(`This read has no base ${formatReadPosition(position)}`);
  }
}
