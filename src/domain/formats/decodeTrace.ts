import type { DecodedTrace } from '../trace/decodedTrace';
import { ABIF_MAGIC } from './abif/abifLayout';
import { decodeAbif } from './abif/decodeAbif';
import { decodeLatin1 } from './binaryData';
import { decodeScf } from './scf/decodeScf';
import { TraceFormatError } from './traceFormatError';
import { MAXIMUM_TRACE_BYTES } from './traceLimits';

const SCF_MAGIC = '.scf';
const ZTR_MAGIC = '\xAEZTR';

function readMagic(bytes: Uint8Array): string {
  return decodeLatin1(bytes.subarray(0, 4));
}

/** Decodes an ABIF or SCF file, chosen by its magic bytes. Throws TraceFormatError. */
export function decodeTrace(bytes: Uint8Array): DecodedTrace {
  if (bytes.length === 0) throw new TraceFormatError('empty');
  if (bytes.length > MAXIMUM_TRACE_BYTES) throw new TraceFormatError('tooLarge');
  switch (readMagic(bytes)) {
    case ABIF_MAGIC:
      return decodeAbif(bytes);
    case SCF_MAGIC:
      return decodeScf(bytes);
    case ZTR_MAGIC:
      throw new TraceFormatError('ztr');
    default:
      throw new TraceFormatError('unknownFormat');
  }
}
