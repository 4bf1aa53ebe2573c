import { formatCount, formatInteger } from '../text/formatNumbers';
import { buildFeatures } from './buildFeatures';
import { cleanName } from './cleanName';
import { parseFeatureTable } from './parseFeatureTable';
import { parseSequenceLines } from './parseSequenceLines';
import type { Reference } from './reference';
import { ReferenceFormatError } from './referenceErrors';

/** The indent is limited, because a wrapped comment line may also start with the keyword. */
export const LOCUS_LINE = /^\s{0,8}LOCUS(\s|$)/i;
const FEATURES_LINE = /^\s*FEATURES(\s+Location.*)?\s*$/i;
const ORIGIN_LINE = /^ORIGIN\b|^\s{1,8}ORIGIN\s*$/i;
const TERMINATOR_LINE = /^\s*\/\//;
const TABLE_END_LINE = /^\s{0,8}(BASE\s+COUNT|CONTIG|COMMENT)\s/;

/** Names that editors write instead of a real one. */
const PLACEHOLDER_NAME = /^(Exported( File)?|Untitled|New_DNA|\.)$/i;

/** Parses one record. `lines[0]` is its LOCUS line, at `firstLineIndex` in the text. */
export function parseGenBankRecord(
  lines: readonly string[],
  firstLineIndex: number,
  fallbackName: string,
): Reference {
  const locus = parseLocusLine(lines[0]);
  const name = cleanName(locus.name.replace(PLACEHOLDER_NAME, ''), fallbackName);
  const originIndex = lines.findIndex(line => ORIGIN_LINE.test(line));
  if (originIndex < 0) {
    throw new ReferenceFormatError('empty', `“${name}” has no ORIGIN section with its bases.`);
  }

  const remainingLines = lines.slice(originIndex + 1);
  const sequenceLines = takeLinesBefore(remainingLines, TERMINATOR_LINE);
  const sequence = parseSequenceLines(sequenceLines, firstLineIndex + originIndex + 1);
  // Editors leave a stale length in complete records, so it counts only without the terminator.
  if (sequenceLines.length === remainingLines.length && sequence.length < locus.baseCount) {
    throw new ReferenceFormatError(
      'truncated',
      `“${name}” has ${formatInteger(sequence.length)} of its ${formatCount(locus.baseCount, 'base')}.`,
    );
  }
  if (sequence === '') throw new ReferenceFormatError('empty', `“${name}” has no bases.`);

  const tableStart = lines.findIndex(line => FEATURES_LINE.test(line)) + 1;
  const tableLines = tableStart > 0 ? lines.slice(tableStart, originIndex) : [];
  const rawFeatures = parseFeatureTable(
    takeLinesBefore(tableLines, TABLE_END_LINE),
    firstLineIndex + tableStart,
  );
  const features = buildFeatures(rawFeatures, sequence.length);
  return { name, sequence, circular: locus.circular, features };
}

/** Reads the LOCUS line by its words, since few programs keep its columns. */
function parseLocusLine(line: string) {
  const words = line
    .replace(/\s(\d{1,9})(bp|aa)\b/i, ' $1 $2')
    .trim()
    .split(/\s+/)
    .slice(1);
  const unitIndex = words.findIndex(
    (word, index) => /^(bp|aa)$/i.test(word) && /\d$/.test(words[index - 1] ?? ''),
  );
  if (/^aa$/i.test(words[unitIndex] ?? '')) {
    throw new ReferenceFormatError('unsupported', 'This record is a protein, not DNA.');
  }
  // A long name can run into the length, which is then unknown.
  const hasLength = /^\d{1,9}$/.test(words[unitIndex - 1] ?? '');
  const nameWordCount = hasLength ? unitIndex - 1 : 1;
  return {
    name: words.slice(0, nameWordCount).join(' '),
    baseCount: hasLength ? Number(words[unitIndex - 1]) : 0,
    circular: words.slice(nameWordCount).some(word => /circular/i.test(word)),
  };
}

function takeLinesBefore(lines: readonly string[], endPattern: RegExp): readonly string[] {
  const endIndex = lines.findIndex(line => endPattern.test(line));
  return endIndex < 0 ? lines : lines.slice(0, endIndex);
}
