import { getReadFingerprint } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import type { ResultSource } from './savedResult';

export function toResultSource(trace: TraceRecord): ResultSource {
  return { kind: 'trace', id: trace.id, name: trace.name, fingerprint: getReadFingerprint(trace) };
}
