import type { IndexRange } from '../sequence/indexRange';
import { formatInteger, formatRange } from './formatNumbers';

/** Returns text such as "a, b and 3 more". Items with commas of their own get semicolons. */
export function formatList(items: readonly string[], maximumCount = Infinity): string {
  const separator = items.some(item => item.includes(',')) ? '; ' : ', ';
  const listed = items.slice(0, maximumCount).join(separator);
  const omittedCount = items.length - maximumCount;
  return omittedCount > 0 ? `${listed} and ${formatInteger(omittedCount)} more` : listed;
}

/** Returns text such as "1–120, 480–512 and 3 more". */
export function formatRanges(ranges: readonly IndexRange[], maximumCount = Infinity): string {
  return formatList(ranges.map(formatRange), maximumCount);
}
