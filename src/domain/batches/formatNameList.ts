import { formatInteger } from '../text/formatNumbers';

/** Returns text such as "A01, B07 and 3 more", with at most `maximumCount` names. */
export function formatNameList(names: readonly string[], maximumCount: number): string {
  const listText = names.slice(0, maximumCount).join(', ');
  const remainingCount = names.length - maximumCount;
  return remainingCount > 0 ? `${listText} and ${formatInteger(remainingCount)} more` : listText;
}
