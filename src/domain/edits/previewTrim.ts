import type { IndexRange } from '../sequence/indexRange';
import { formatCount, formatInteger, formatRange } from '../text/formatNumbers';
import { computeMeanQuality } from '../trace/qualityStatistics';
import { buildTraceRead } from '../trace/traceRead';
import type { TraceRecord } from '../trace/traceRecord';
import { keptRange } from '../trimming/keptRange';
import type { TrimSettings } from '../trimming/trimSettings';

interface TrimPreview {
  keptRange: IndexRange;
  headline: string;
  detail: string;
}

/** Describes the edited read that `trim` would keep. */
export function previewTrim(trace: TraceRecord, trim: TrimSettings): TrimPreview {
  const range = keptRange(trace, trim);
  const { quals } = buildTraceRead(trace, range);
  if (quals.length === 0) {
    return {
      keptRange: range,
      headline: 'No usable sequence',
      detail: 'This trim keeps no readable base.',
    };
  }
  const qualityText = trace.hasQualities
    ? `mean Q${Math.round(computeMeanQuality(quals))}`
    : 'no quality values';
  return {
    keptRange: range,
    headline: `${formatCount(quals.length, 'base')} kept`,
    detail: `${formatRange(range)} of ${formatInteger(trace.calls.length)} · ${qualityText}`,
  };
}
