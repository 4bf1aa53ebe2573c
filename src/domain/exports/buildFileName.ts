/** File systems allow 255 UTF-8 bytes, and one UTF-16 code unit takes at most 3. */
const MAXIMUM_BASE_NAME_LENGTH = 80;

/** Path separators, characters that Windows forbids, URL syntax and control characters. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%\s\p{Cc}\p{Cf}]+/gu;
const UNPAIRED_SURROGATES = /\p{Cs}/gu;

/** Returns a file name that is safe as one path segment and inside a file:// URL. */
export function buildFileName(baseName: string, extension: string): string {
  const safeName = shortenInMiddle(baseName.replace(UNSAFE_CHARACTERS, '_'))
    .replace(UNPAIRED_SURROGATES, '')
    .replace(/^[._]+|[._]+$/g, '');
  return `${safeName || 'dyeline'}.${extension}`;
}

/** Read names differ at the end, so both ends are retained. */
function shortenInMiddle(name: string): string {
  if (name.length <= MAXIMUM_BASE_NAME_LENGTH) return name;
  const halfLength = MAXIMUM_BASE_NAME_LENGTH / 2;
  return `${name.slice(0, halfLength - 1)}_${name.slice(-halfLength)}`;
}
