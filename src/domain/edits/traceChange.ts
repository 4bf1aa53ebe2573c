import type { ReadPosition } from '../trace/readPosition';
import { getReadFingerprint } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';

const INVERSE_ACTIONS = { edit: 'revert', revert: 'edit', trim: 'trim' } as const;

/** The fields of a trace that edits and trims change. */
export type TraceRevision = Pick<TraceRecord, 'edits' | 'trim' | 'keptRange'>;

/** One step of the undo history. */
export interface TraceChange {
  before: TraceRevision;
  after: TraceRevision;
  action: 'edit' | 'revert' | 'trim';
  /** The edited base. Null for a trim and for reverting all bases. */
  position: ReadPosition | null;
  /** The log text, without the trace's name. */
  description: string;
}

export function pickRevision({ edits, trim, keptRange }: TraceRevision): TraceRevision {
  return { edits, trim, keptRange };
}

export function areRevisionsEqual(first: TraceRevision, second: TraceRevision): boolean {
  return (
    getReadFingerprint(first) === getReadFingerprint(second) &&
    JSON.stringify(first.trim) === JSON.stringify(second.trim)
  );
}

/** Returns the change that undoes `change`. */
export function invertChange(change: TraceChange): TraceChange {
  return {
    before: change.after,
    after: change.before,
    action: INVERSE_ACTIONS[change.action],
    position: change.position,
    description: `undo of “${change.description}”`,
  };
}

/** Returns the change that redoes `change`. */
export function repeatChange(change: TraceChange): TraceChange {
  return { ...change, description: `redo of “${change.description}”` };
}
