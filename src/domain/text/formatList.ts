import { formatInteger } from './formatNumbers';

/** Returns text such as "a, b and 3 more". Items with commas of their own get semicolons. */
export function formatList(items: readonly string[], maximumCount = Infinity): string {
  const separator = items.some(item => item.includes(',')) ? '; ' : ', ';
  const listed = items.slice(0, maximumCount).join(separator);
  const omittedCount = items.length - maximumCount;
  return omittedCount > 0 ? `${listed} and ${formatInteger(omittedCount)} more` : listed;
}
