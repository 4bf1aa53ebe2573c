import { splitIntoChunks } from '../text/splitIntoChunks';
import { formatSequenceHeader, type SequenceHeader } from './sequenceHeader';

const LINE_LENGTH = 60;

export interface FastaRecord extends SequenceHeader {
  bases: string;
}

export function formatFasta(records: readonly FastaRecord[]): string {
  return records.map(formatRecord).join('');
}

function formatRecord(record: FastaRecord): string {
  const sequenceLines = splitIntoChunks(record.bases, LINE_LENGTH);
  return `>${formatSequenceHeader(record)}\n${sequenceLines.join('\n')}\n`;
}
