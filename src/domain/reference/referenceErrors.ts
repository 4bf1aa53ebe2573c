import { formatInteger } from '../text/formatNumbers';
import { UserError } from '../userError';
import {
  MAXIMUM_FEATURE_PART_COUNT,
  MAXIMUM_LINE_COUNT,
  MAXIMUM_RECORD_COUNT,
  MAXIMUM_REFERENCE_LENGTH,
  MAXIMUM_REFERENCE_MEGABYTES,
} from './reference';

const MESSAGE_BY_REASON = {
  empty: 'The reference is empty',
  tooLong: `The reference is over ${formatInteger(MAXIMUM_REFERENCE_LENGTH)} bases`,
  tooLarge: `The reference file is over ${MAXIMUM_REFERENCE_MEGABYTES} MB`,
  tooManyLines: `The reference text is over ${formatInteger(MAXIMUM_LINE_COUNT)} lines`,
  tooManyRecords: `There are over ${MAXIMUM_RECORD_COUNT} records`,
  tooManyFeatures: `The map has over ${formatInteger(MAXIMUM_FEATURE_PART_COUNT)} feature segments`,
  invalidCharacter: 'The reference has a character that is not an IUPAC letter',
  unsupported: 'Not a readable FASTA, GenBank or SnapGene file',
  truncated: 'The reference is cut short',
  damagedFeatures: 'The map’s features could not be read',
};

export class ReferenceFormatError extends UserError {
  readonly reason: keyof typeof MESSAGE_BY_REASON;

  constructor(reason: keyof typeof MESSAGE_BY_REASON, detail: string) {
    super(MESSAGE_BY_REASON[reason], detail);
    this.name = 'ReferenceFormatError';
    this.reason = reason;
  }
}
