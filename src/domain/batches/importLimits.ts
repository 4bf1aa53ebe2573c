import type { ZipLimits } from '../archives/zipFormat';
import { TraceFormatError } from '../formats/traceFormatError';
import { MAXIMUM_TRACE_BYTES } from '../formats/traceLimits';
import { BYTES_PER_GIGABYTE, formatByteLimit } from '../text/formatByteLimit';
import { UserError } from '../userError';
import { hasTraceExtension } from './fileNames';

const MAXIMUM_ZIP_BYTES = BYTES_PER_GIGABYTE;

/** A 384-well plate with every companion file has about 4,000 entries and unpacks to 0.3 GB. */
export const PLATE_ZIP_LIMITS: ZipLimits = {
  maximumEntryCount: 20_000,
  maximumEntryBytes: MAXIMUM_TRACE_BYTES,
  maximumTotalBytes: 2 * BYTES_PER_GIGABYTE,
};

/** Refuses an oversized file from its name and size alone, so that it need not be copied first. */
export function checkImportSize(fileName: string, byteLength: number): void {
  if (hasTraceExtension(fileName)) checkTraceSize(byteLength);
  if (byteLength > MAXIMUM_ZIP_BYTES) {
    throw new UserError(
      'This file is too large',
      `The limit is ${formatByteLimit(MAXIMUM_TRACE_BYTES)} for a trace and ${formatByteLimit(MAXIMUM_ZIP_BYTES)} for a zip.`,
    );
  }
}

export function checkTraceSize(byteLength: number): void {
  if (byteLength > MAXIMUM_TRACE_BYTES) throw new TraceFormatError('tooLarge');
}
