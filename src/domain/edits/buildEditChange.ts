import type { TraceRecord } from '../trace/traceRecord';
import { applyEditCommand, type EditCommand } from './applyEditCommand';
import { pickRevision, type TraceChange } from './traceChange';

/** Returns null when `command` changes nothing. */
export function buildEditChange(
  trace: TraceRecord,
  command: EditCommand,
  editedAt: number,
): TraceChange | null {
  const result = applyEditCommand(trace, command, editedAt);
  if (!result) return null;
  const { edits, ...summary } = result;
  const before = pickRevision(trace);
  return { before, after: { ...before, edits }, ...summary };
}
