import { findMixedStretch } from '../genotype/findMixedStretch';
import { keptRange } from '../trimming/keptRange';
import type { TrimSettings } from '../trimming/trimSettings';
import { assessRead } from '../verdicts/assessRead';
import type { DecodedTrace } from './decodedTrace';
import { measureTrace } from './measureTrace';
import type { TraceRecord } from './traceRecord';

/** The fields of a TraceRecord that do not come from the file's content. */
export type TraceIdentity = Pick<
  TraceRecord,
  'id' | 'name' | 'fileName' | 'sourceFile' | 'sha256' | 'importedAt' | 'isSample' | 'batchId'
>;

/** Measures, trims and assesses a decoded file. The result has no edits. */
export function buildTraceRecord(
  decoded: DecodedTrace,
  identity: TraceIdentity,
  trim: TrimSettings,
): TraceRecord {
  const measured = measureTrace(decoded);
  const mixedStretch = findMixedStretch(measured, decoded.channels);
  return {
    ...identity,
    ...measured,
    format: decoded.format,
    run: decoded.run,
    hasAlternateCalls: decoded.hasAlternateCalls,
    trim,
    keptRange: keptRange(measured, trim),
    mixedStretch,
    verdict: assessRead(measured, mixedStretch),
    edits: [],
  };
}
