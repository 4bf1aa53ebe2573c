import { formatInteger } from '../text/formatNumbers';
import { UserError } from '../userError';
import { MAXIMUM_BASE_COUNT, MAXIMUM_SAMPLE_COUNT, MAXIMUM_TRACE_MEGABYTES } from './traceLimits';

export const UNREADABLE_TRACE_MESSAGE = 'Not a readable ABIF or SCF file';

const DETAIL_BY_REASON = {
  empty: 'The file is empty.',
  unknownFormat: 'Its content is not a sequencing trace.',
  ztr: 'It is a ZTR trace. Convert it to SCF, or ask for the .ab1 file.',
  unsupportedVersion: 'Only SCF versions 2 and 3 can be read.',
  truncated: 'The file is cut short. Download or copy it again.',
  fragmentAnalysis: 'It is a fragment-analysis run, which has no base calls.',
  notBaseCalled: 'The run was never base-called. Ask for the analysed file.',
  peakCountMismatch: 'Its calls and peaks disagree in number.',
  invalidDyeOrder: 'Its dye order is missing or damaged, so the channels cannot be named.',
  invalidSignal: 'Its four signal channels are missing or damaged.',
  tooLarge: `The file is over ${MAXIMUM_TRACE_MEGABYTES} MB, the limit for one trace.`,
  tooManyBases: `It has over ${formatInteger(MAXIMUM_BASE_COUNT)} bases, the limit for one trace.`,
  tooManySamples: `Its signal is over ${formatInteger(MAXIMUM_SAMPLE_COUNT)} points long, the limit for one trace.`,
};

type TraceFormatReason = keyof typeof DETAIL_BY_REASON;

export class TraceFormatError extends UserError {
  readonly reason: TraceFormatReason;

  constructor(reason: TraceFormatReason) {
    super(UNREADABLE_TRACE_MESSAGE, DETAIL_BY_REASON[reason]);
    this.name = 'TraceFormatError';
    this.reason = reason;
  }
}
