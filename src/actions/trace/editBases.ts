import type { BaseInput, EditCommand } from '../../domain/edits/applyEditCommand';
import { buildEditChange } from '../../domain/edits/buildEditChange';
import type { ReadPosition } from '../../domain/trace/readPosition';
import type { AppThunk } from '../../state/store';
import { changeTrace } from './changeTrace';

export function editBase(traceId: string, input: BaseInput): AppThunk {
  return runEditCommand(traceId, { kind: 'change', ...input });
}

/** Inserts `input.base` to the right of `input.position` on the screen. */
export function insertBase(traceId: string, input: BaseInput): AppThunk {
  return runEditCommand(traceId, { kind: 'insert', ...input });
}

export function deleteBase(traceId: string, position: ReadPosition): AppThunk {
  return runEditCommand(traceId, { kind: 'delete', position });
}

export function revertBase(traceId: string, position: ReadPosition): AppThunk {
  return runEditCommand(traceId, { kind: 'revert', position });
}

export function revertAllBases(traceId: string): AppThunk {
  return runEditCommand(traceId, { kind: 'revertAll' });
}

function runEditCommand(traceId: string, command: EditCommand): AppThunk {
  return changeTrace(traceId, trace => buildEditChange(trace, command, Date.now()));
}
