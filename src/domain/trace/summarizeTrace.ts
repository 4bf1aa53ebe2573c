import { computeMeanQuality, computeQualityProfile, countReliableBases } from './qualityStatistics';
import { buildTraceRead, getReadFingerprint } from './traceRead';
import type { TraceMetadata, TraceRecord, TraceSummary } from './traceRecord';

const PROFILE_BIN_COUNT = 36;

export function summarizeTrace(trace: TraceRecord): TraceSummary {
  const { quals: keptQuals } = buildTraceRead(trace, trace.keptRange);
  return {
    ...pickTraceMetadata(trace),
    baseCount: trace.calls.length,
    keptLength: keptQuals.length,
    meanQ: computeMeanQuality(keptQuals),
    q20Count: countReliableBases(keptQuals),
    editCount: trace.edits.length,
    qualityProfile: computeQualityProfile(trace.quals, PROFILE_BIN_COUNT),
    readFingerprint: getReadFingerprint(trace),
  };
}

/** Returns the fields that a TraceRecord and a TraceSummary share, and no others. */
export function pickTraceMetadata(trace: TraceMetadata): TraceMetadata {
  return {
    id: trace.id,
    name: trace.name,
    fileName: trace.fileName,
    format: trace.format,
    isSample: trace.isSample,
    batchId: trace.batchId,
    importedAt: trace.importedAt,
    run: trace.run,
    hasQualities: trace.hasQualities,
    keptRange: trace.keptRange,
    mixedStretch: trace.mixedStretch,
    verdict: trace.verdict,
  };
}
