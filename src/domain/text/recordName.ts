export const MAXIMUM_NAME_LENGTH = 200;

/** Returns `text` as one trimmed line, which is empty when `text` has no visible character. */
export function normalizeName(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}
