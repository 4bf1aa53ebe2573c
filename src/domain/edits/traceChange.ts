import { getReadFingerprint } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import { describeTrim } from './describeTrim';

const INVERSE_ACTIONS = { edit: 'revert', revert: 'edit', trim: 'trim' } as const;

/** The fields of a trace that edits and trims change. */
export type TraceRevision = Pick<TraceRecord, 'edits' | 'trim' | 'keptRange'>;

/** One step of the undo history. */
export interface TraceChange {
  before: TraceRevision;
  after: TraceRevision;
  action: 'edit' | 'revert' | 'trim';
  /** The log text, without the trace's name. */
  description: string;
}

export function pickRevision({ edits, trim, keptRange }: TraceRevision): TraceRevision {
  return { edits, trim, keptRange };
}

export function areRevisionsEqual(first: TraceRevision, second: TraceRevision): boolean {
  return (
    getReadFingerprint(first) === getReadFingerprint(second) &&
    describeTrim(first.trim) === describeTrim(second.trim)
  );
}

/** Returns the change that undoes `change`. */
export function invertChange({ before, after, action, description }: TraceChange): TraceChange {
  return {
    before: after,
    after: before,
    action: INVERSE_ACTIONS[action],
    description: `undo of “${description}”`,
  };
}

/** Returns the change that redoes `change`. */
export function repeatChange(change: TraceChange): TraceChange {
  return { ...change, description: `redo of “${change.description}”` };
}
