const MINIMUM_PREFIX_LENGTH = 3;

/** Returns the words that all of `readNames` start with, which usually name the clone. */
export function suggestCheckName(readNames: readonly string[]): string {
  const [firstTokens, ...otherTokenLists] = readNames.map(name => name.split(/(?=[\s_.-])/));
  const mismatchIndex = firstTokens.findIndex((token, index) =>
    otherTokenLists.some(tokens => tokens[index] !== token),
  );
  if (mismatchIndex < 0) return readNames[0];
  const prefix = firstTokens.slice(0, mismatchIndex).join('');
  return prefix.length >= MINIMUM_PREFIX_LENGTH
    ? prefix
    : `${readNames[0]} and ${readNames.length - 1} more`;
}
