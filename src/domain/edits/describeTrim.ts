import { getRangeLength, type IndexRange } from '../sequence/indexRange';
import { formatRange } from '../text/formatNumbers';
import type { TrimSettings } from '../trimming/trimSettings';

/** Returns the method with its values, such as "Mott, limit 0.05". */
export function describeTrim(trim: TrimSettings): string {
  switch (trim.method) {
    case 'mott':
      return `Mott, limit ${trim.limit}`;
    case 'window':
      return `Window of ${trim.windowSize}, minimum mean Q${trim.minimumMeanQ}`;
    case 'manual':
      return 'Manual range';
  }
}

export function describeKeptRange(range: IndexRange): string {
  return getRangeLength(range) === 0 ? 'no usable sequence' : `kept ${formatRange(range)}`;
}
