import { cleanName } from './cleanName';
import { LOCUS_LINE, parseGenBankRecord } from './parseGenBankRecord';
import { parseSequenceLines } from './parseSequenceLines';
import { MAXIMUM_LINE_COUNT, MAXIMUM_RECORD_COUNT, type Reference } from './reference';
import { ReferenceFormatError } from './referenceErrors';

const FASTA_HEADER_LINE = /^\s*>/;
const OTHER_LINE_BREAKS = /\r\n?|[\u0085\u2028\u2029]/g;

interface RecordText {
  lines: string[];
  firstLineIndex: number;
}

/**
 * Parses a plain sequence, FASTA or GenBank into at least one record, or throws
 * ReferenceFormatError. A record without a name of its own gets `fallbackName`.
 */
export function parseReferenceText(text: string, fallbackName = 'Pasted sequence'): Reference[] {
  const lines = text.replace(OTHER_LINE_BREAKS, '\n').split('\n', MAXIMUM_LINE_COUNT + 1);
  if (lines.length > MAXIMUM_LINE_COUNT) {
    throw new ReferenceFormatError('tooManyLines', 'Use only the region around your reads.');
  }
  if (lines.some(line => LOCUS_LINE.test(line))) {
    return splitRecords(lines, LOCUS_LINE)
      .filter(record => LOCUS_LINE.test(record.lines[0]))
      .map(record => parseGenBankRecord(record.lines, record.firstLineIndex, fallbackName));
  }
  const records = splitRecords(lines, FASTA_HEADER_LINE);
  if (records.length === 0) {
    throw new ReferenceFormatError('empty', 'Paste a sequence or open a file.');
  }
  return records.map(record => parseFastaRecord(record, fallbackName));
}

/** Splits `lines` before each header. Text before the first header is a record unless blank. */
function splitRecords(lines: readonly string[], headerPattern: RegExp): RecordText[] {
  const records: RecordText[] = [];
  lines.forEach((line, lineIndex) => {
    if (headerPattern.test(line) || (records.length === 0 && line.trim() !== '')) {
      records.push({ lines: [], firstLineIndex: lineIndex });
    }
    if (records.length > MAXIMUM_RECORD_COUNT) {
      throw new ReferenceFormatError('tooManyRecords', 'Use only the records that you need.');
    }
    records[records.length - 1]?.lines.push(line);
  });
  return records;
}

function parseFastaRecord({ lines, firstLineIndex }: RecordText, fallbackName: string): Reference {
  const headerLineCount = FASTA_HEADER_LINE.test(lines[0]) ? 1 : 0;
  const header = headerLineCount === 1 ? lines[0].replace(FASTA_HEADER_LINE, '') : '';
  const name = cleanName(header, fallbackName);
  const sequence = parseSequenceLines(
    lines.slice(headerLineCount),
    firstLineIndex + headerLineCount,
  );
  if (sequence === '') throw new ReferenceFormatError('empty', `“${name}” has no bases.`);
  return { name, sequence, circular: false, features: [] };
}
