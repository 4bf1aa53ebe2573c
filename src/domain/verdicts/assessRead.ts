import type { IndexRange } from '../sequence/indexRange';
import { formatCount, formatInteger } from '../text/formatNumbers';
import type { MeasuredTrace } from '../trace/measuredTrace';
import { countReliableBases } from '../trace/qualityStatistics';
import type { ReadVerdict } from './readVerdict';

export function assessRead(trace: MeasuredTrace, mixedStretch: IndexRange | null): ReadVerdict {
  const reliableCount = countReliableBases(trace.effectiveQuals);
  const reliableText = formatCount(reliableCount, 'reliable base');
  if (mixedStretch) {
    const startText = formatInteger(mixedStretch.start + 1);
    return { kind: 'mixed', reason: `Double peaks from base ${startText}.` };
  }
  if (reliableCount < 20) return { kind: 'noSignal', reason: 'No readable peaks.' };
  if (reliableCount < 0.3 * trace.calls.length) {
    return { kind: 'weak', reason: `Noisy, with only ${reliableText}.` };
  }
  if (reliableCount < 150) return { kind: 'short', reason: `Only ${reliableText}.` };
  return { kind: 'good', reason: `${reliableText}.` };
}
