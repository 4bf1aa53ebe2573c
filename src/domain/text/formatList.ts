import { formatInteger } from './formatNumbers';

/** Returns text such as "a, b and 3 more". */
export function formatList(items: readonly string[], maximumCount = Infinity): string {
  const listed = items.slice(0, maximumCount).join(', ');
  const omittedCount = items.length - maximumCount;
  return omittedCount > 0 ? `${listed} and ${formatInteger(omittedCount)} more` : listed;
}
