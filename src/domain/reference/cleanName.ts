import { MAXIMUM_NAME_LENGTH, normalizeName } from '../text/recordName';

/** Returns a name from a file as one line of limited length, or `fallbackName` when it is blank. */
export function cleanName(text: string, fallbackName: string): string {
  const name = text.trim().slice(0, MAXIMUM_NAME_LENGTH);
  return normalizeName(name.replace(/\p{Cs}/gu, '')) || fallbackName;
}
