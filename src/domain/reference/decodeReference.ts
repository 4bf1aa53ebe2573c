import { BYTES_PER_MEGABYTE } from '../text/formatByteLimit';
import { cleanName } from './cleanName';
import { decodeSnapGene, isSnapGene } from './decodeSnapGene';
import { parseReferenceText } from './parseReferenceText';
import { MAXIMUM_REFERENCE_MEGABYTES, type Reference } from './reference';
import { ReferenceFormatError } from './referenceErrors';

const SNIFFED_BYTE_COUNT = 1024;
const REFERENCE_TEXT_START = /^\s*(>|LOCUS\s)/;
const PLAIN_SEQUENCE_START = /^[\d\s]*([ACGTUN][\d\s]*){20}/i;
const REFERENCE_EXTENSION = /\.(fa|fas|fasta|fna|seq|gb|gbk|gbff|genbank|ape|dna)$/i;

/** True when the content or the extension is a reference's. Test for a trace's magic bytes first. */
export function isReferenceFile(fileName: string, bytes: Uint8Array): boolean {
  const startText = new TextDecoder().decode(bytes.subarray(0, SNIFFED_BYTE_COUNT));
  return (
    isSnapGene(bytes) ||
    REFERENCE_TEXT_START.test(startText) ||
    PLAIN_SEQUENCE_START.test(startText) ||
    REFERENCE_EXTENSION.test(fileName)
  );
}

export function checkReferenceFileSize(byteLength: number): void {
  if (byteLength > MAXIMUM_REFERENCE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ReferenceFormatError('tooLarge', 'Save only the region around your reads.');
  }
}

/**
 * Decodes a FASTA, GenBank, SnapGene or plain sequence file into at least one record, or throws
 * ReferenceFormatError. The content chooses the format; `fileName` only names unnamed records.
 */
export function decodeReference(bytes: Uint8Array, fileName = ''): Reference[] {
  checkReferenceFileSize(bytes.length);
  const fallbackName = cleanName(fileName.replace(/\.[a-z]+$/i, ''), 'Reference');
  if (isSnapGene(bytes)) return [decodeSnapGene(bytes, fallbackName)];
  if (bytes.subarray(0, SNIFFED_BYTE_COUNT).includes(0)) {
    throw new ReferenceFormatError(
      'unsupported',
      'It is not plain text. If it came from a text editor, save it again as UTF-8.',
    );
  }
  return parseReferenceText(new TextDecoder().decode(bytes), fallbackName);
}
