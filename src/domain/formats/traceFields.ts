import dayjs from 'dayjs';
import { IUPAC_CODES } from '../sequence/iupac';
import { MAXIMUM_NAME_LENGTH, normalizeName } from '../text/recordName';
import { decodeLatin1 } from './binaryData';
import { TraceFormatError } from './traceFormatError';
import { MAXIMUM_BASE_COUNT, MAXIMUM_SAMPLE_COUNT } from './traceLimits';

const NON_IUPAC_PATTERN = new RegExp(`[^${IUPAC_CODES.join('')}]`, 'gi');

export function validateBaseCount(baseCount: number): void {
  if (baseCount === 0) throw new TraceFormatError('notBaseCalled');
  if (baseCount > MAXIMUM_BASE_COUNT) throw new TraceFormatError('tooManyBases');
}

export function validateSampleCount(sampleCount: number): void {
  if (sampleCount === 0) throw new TraceFormatError('invalidSignal');
  if (sampleCount > MAXIMUM_SAMPLE_COUNT) throw new TraceFormatError('tooManySamples');
}

/** Returns one upper-case IUPAC code per byte. Replaces first, since "ß" upper-cases to "SS". */
export function decodeCalls(callBytes: Uint8Array): string {
  return decodeLatin1(callBytes).replace(NON_IUPAC_PATTERN, 'N').toUpperCase();
}

/** Limits each peak to the last sample, so that every peak is a valid index into the channels. */
export function clampPeaks(peaks: ArrayLike<number>, sampleCount: number): number[] {
  const clampedPeaks: number[] = [];
  for (let index = 0; index < peaks.length; index++) {
    clampedPeaks[index] = peaks[index] < sampleCount ? peaks[index] : sampleCount - 1;
  }
  return clampedPeaks;
}

/** Returns a run detail as one line of limited length, or undefined when it is blank. */
export function normalizeRunText(text: string): string | undefined {
  return [...normalizeName(text)].slice(0, MAXIMUM_NAME_LENGTH).join('') || undefined;
}

/** Returns YYYY-MM-DD, or undefined when the values are not a calendar date. `month` is 1-based. */
export function formatRunDate(year: number, month: number, day: number): string | undefined {
  const date = dayjs(new Date(year, month - 1, day));
  const isCalendarDate = date.month() === month - 1 && date.date() === day;
  return isCalendarDate && year >= 1000 && year <= 9999 ? date.format('YYYY-MM-DD') : undefined;
}
