import { formatInteger } from '../text/formatNumbers';
import { MAXIMUM_REFERENCE_LENGTH } from './reference';
import { ReferenceFormatError } from './referenceErrors';

const LEADING_POSITION_NUMBER = /^\s*\d+/;
const INVALID_CHARACTER = /[^ACGTURYSWKMBDHVNacgturyswkmbdhvn\s]/;

/**
 * Returns the bases in `lines` as upper-case IUPAC codes, ignoring white space and a position number
 * at the start of a line. `firstLineIndex` is the index of `lines[0]` in the text, for errors.
 */
export function parseSequenceLines(lines: readonly string[], firstLineIndex: number): string {
  const chunks: string[] = [];
  let baseCount = 0;
  lines.forEach((line, lineOffset) => {
    const content = line.replace(LEADING_POSITION_NUMBER, '');
    const invalidIndex = content.search(INVALID_CHARACTER);
    if (invalidIndex >= 0) {
      const columnIndex = line.length - content.length + invalidIndex;
      throw createCharacterError(line, firstLineIndex + lineOffset, columnIndex);
    }
    const bases = content.replace(/\s+/g, '');
    baseCount += bases.length;
    if (baseCount > MAXIMUM_REFERENCE_LENGTH) {
      throw new ReferenceFormatError('tooLong', 'Use only the region around your reads.');
    }
    chunks.push(bases);
  });
  return chunks.join('').toUpperCase().replace(/U/g, 'T');
}

function createCharacterError(line: string, lineIndex: number, columnIndex: number) {
  const [character] = line.slice(columnIndex, columnIndex + 2);
  const location = `line ${formatInteger(lineIndex + 1)}, column ${formatInteger(columnIndex + 1)}`;
  return new ReferenceFormatError(
    'invalidCharacter',
    `Found ${describeCharacter(character)} at ${location}.`,
  );
}

function describeCharacter(character: string): string {
  if (!/[\p{C}\p{M}]/u.test(character)) return `“${character}”`;
  const hexadecimal = Number(character.codePointAt(0)).toString(16).toUpperCase();
  return `an invisible character (U+${hexadecimal.padStart(4, '0')})`;
}
