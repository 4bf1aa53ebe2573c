import type { TraceRecord } from '../trace/traceRecord';
import { keptRange } from '../trimming/keptRange';
import type { TrimSettings } from '../trimming/trimSettings';
import { describeKeptRange, describeTrim } from './describeTrim';
import { pickRevision, type TraceChange } from './traceChange';

/** Edits in the trimmed ends are retained. */
export function buildTrimChange(trace: TraceRecord, trim: TrimSettings): TraceChange {
  const before = pickRevision(trace);
  const after = { ...before, trim, keptRange: keptRange(trace, trim) };
  const description = `${describeKeptRange(after.keptRange)} (${describeTrim(trim)})`;
  return { before, after, action: 'trim', position: null, description };
}
