import { BYTES_PER_MEGABYTE } from '../text/formatByteLimit';

export const MAXIMUM_TRACE_MEGABYTES = 20;
export const MAXIMUM_TRACE_BYTES = MAXIMUM_TRACE_MEGABYTES * BYTES_PER_MEGABYTE;

/** Above the 16,384 bases that ABIF's 16-bit peak positions can address at 4 samples per base. */
export const MAXIMUM_BASE_COUNT = 20_000;

/** Per channel. Capillary runs have under 20,000. */
export const MAXIMUM_SAMPLE_COUNT = 300_000;
