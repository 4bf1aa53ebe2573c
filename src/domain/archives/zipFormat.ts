// Record layouts follow PKWARE's APPNOTE.TXT, section 4. All integers are little-endian.
import { createDataView } from '../formats/binaryData';
import type { IndexRange } from '../sequence/indexRange';
import { UserError } from '../userError';

/** Random access to a file that may be too large to hold in memory. */
export interface ByteSource {
  byteLength: number;
  readBytes(range: IndexRange): Promise<Uint8Array>;
}

/** A file as the central directory describes it. */
export interface ZipEntry {
  /** Untrusted text with '/' between directories. It must never be used as a path. */
  name: string;
  /** The declared uncompressed size. */
  byteLength: number;
  compressedByteLength: number;
  compressionMethod: number;
  isEncrypted: boolean;
  crc32: number;
  localHeaderOffset: number;
}

export interface ZipLimits {
  maximumEntryCount: number;
  /** Applies to the uncompressed size of one entry. */
  maximumEntryBytes: number;
  /** Applies to the declared sizes, and again to the bytes that are actually inflated. */
  maximumTotalBytes: number;
}

const MESSAGE_BY_REASON = {
  damagedArchive: 'Not a readable zip file',
  archiveTooLarge: 'This zip is too large',
  damagedEntry: 'Damaged inside the zip',
  encryptedEntry: 'Protected by a password',
  unsupportedCompression: 'Packed in a way that Dyeline cannot read',
  entryTooLarge: 'This file is too large',
};

export class ZipError extends UserError {
  readonly reason: keyof typeof MESSAGE_BY_REASON;

  constructor(reason: ZipError['reason'], detail: string) {
    super(MESSAGE_BY_REASON[reason], detail);
    this.name = 'ZipError';
    this.reason = reason;
  }
}

export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

export const SIGNATURES = {
  localHeader: 0x04034b50,
  directoryHeader: 0x02014b50,
  endRecord: 0x06054b50,
  zip64EndRecord: 0x06064b50,
  zip64Locator: 0x07064b50,
};

export const ZIP_SIGNATURE_LENGTH = 4;

/** True when `leadingBytes` start an archive, including an empty one. */
export function hasZipSignature(leadingBytes: Uint8Array): boolean {
  if (leadingBytes.length < ZIP_SIGNATURE_LENGTH) return false;
  const signature = createDataView(leadingBytes).getUint32(0, true);
  return signature === SIGNATURES.localHeader || signature === SIGNATURES.endRecord;
}

/** Returns null when the requested bytes do not lie wholly inside `source`. */
export async function readExactBytes(
  source: ByteSource,
  offset: number,
  byteLength: number,
): Promise<Uint8Array | null> {
  if (offset < 0 || offset + byteLength > source.byteLength) return null;
  return source.readBytes({ start: offset, end: offset + byteLength });
}
