import type { Read } from '../sequence/read';
import { formatSequenceHeader, type SequenceHeader } from './sequenceHeader';

const PHRED_OFFSET = 33;
/** Q93 is "~", the last printable ASCII character. */
const MAXIMUM_QUALITY = 93;

export interface FastqRecord extends SequenceHeader, Read {}

export function formatFastq(records: readonly FastqRecord[]): string {
  return records.map(formatRecord).join('');
}

function formatRecord(record: FastqRecord): string {
  const qualityLine = record.quals.map(encodeQuality).join('');
  return `@${formatSequenceHeader(record)}\n${record.bases}\n+\n${qualityLine}\n`;
}

function encodeQuality(quality: number): string {
  return String.fromCharCode(Math.min(quality, MAXIMUM_QUALITY) + PHRED_OFFSET);
}
