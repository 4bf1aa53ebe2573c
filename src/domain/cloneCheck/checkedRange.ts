import type { IndexRange } from '../sequence/indexRange';
import type { TraceRecord } from '../trace/traceRecord';

/** The kept calls before any mixed stretch. Calls inside one describe no single molecule. */
export function getCheckedRange({ keptRange, mixedStretch }: TraceRecord): IndexRange {
  const end = Math.min(keptRange.end, mixedStretch?.start ?? Infinity);
  return { start: Math.min(keptRange.start, end), end };
}
