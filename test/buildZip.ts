import { crc32, deflateRawSync } from 'node:zlib';
import type { ByteSource } from '../src/domain/archives/zipFormat';

export interface TestZipEntry {
  /** A string is written as UTF-8, without the UTF-8 flag. */
  name: string | Uint8Array;
  bytes: Uint8Array;
  /** 8 (the default) deflates `bytes`. Any other method stores them. */
  method?: number;
  isEncrypted?: boolean;
  extraField?: Uint8Array;
  /** These replace the correct values. */
  declaredLength?: number;
  declaredCrc?: number;
  compressedBytes?: Uint8Array;
}

interface TestZipOptions {
  hasDataDescriptors?: boolean;
  isZip64?: boolean;
  comment?: string;
  /** Entries with the same `bytes` object point to one copy, which keeps a large archive small. */
  sharesEqualData?: boolean;
}

const PLACEHOLDER = 0xffffffff;

function encodeIntegers(byteWidth: number, values: number[]): Buffer {
  return Buffer.concat(
    values.map(value => Buffer.from(BigUint64Array.of(BigInt(value)).buffer, 0, byteWidth)),
  );
}

function encodeEntry(entry: TestZipEntry, offset: number, options: TestZipOptions) {
  const { bytes, method = 8, declaredLength = bytes.length, declaredCrc = crc32(bytes) } = entry;
  const name = Buffer.from(entry.name);
  const data = entry.compressedBytes ?? (method === 8 ? deflateRawSync(bytes) : bytes);
  const flags = (entry.isEncrypted ? 1 : 0) | (options.hasDataDescriptors ? 8 : 0);
  const commonFields = encodeIntegers(2, [45, flags, method, 0, 33]);
  const descriptor = [declaredCrc, data.length, declaredLength];
  const zip64Field = [
    encodeIntegers(2, [1, 24]),
    encodeIntegers(8, [declaredLength, data.length, offset]),
  ];
  const extra = Buffer.concat([
    entry.extraField ?? Buffer.alloc(0),
    ...(options.isZip64 ? zip64Field : []),
  ]);

  const localRecord = Buffer.concat([
    encodeIntegers(4, [0x04034b50]),
    commonFields,
    encodeIntegers(4, options.hasDataDescriptors ? [0, 0, 0] : descriptor),
    encodeIntegers(2, [name.length, 0]),
    name,
    data,
    encodeIntegers(4, options.hasDataDescriptors ? [0x08074b50, ...descriptor] : []),
  ]);
  const directoryHeader = Buffer.concat([
    encodeIntegers(4, [0x02014b50]),
    encodeIntegers(2, [45]),
    commonFields,
    encodeIntegers(4, options.isZip64 ? [declaredCrc, PLACEHOLDER, PLACEHOLDER] : descriptor),
    encodeIntegers(2, [name.length, extra.length, 0, 0, 0]),
    encodeIntegers(4, [0, options.isZip64 ? PLACEHOLDER : offset]),
    name,
    extra,
  ]);
  return { localRecord, directoryHeader };
}

function encodeEndRecords(
  entryCount: number,
  length: number,
  offset: number,
  options: TestZipOptions,
) {
  const comment = Buffer.from(options.comment ?? '');
  const shortCount = options.isZip64 ? 0xffff : entryCount;
  const zip64Records = [
    encodeIntegers(4, [0x06064b50]),
    encodeIntegers(8, [44]),
    encodeIntegers(2, [45, 45]),
    encodeIntegers(4, [0, 0]),
    encodeIntegers(8, [entryCount, entryCount, length, offset]),
    encodeIntegers(4, [0x07064b50, 0]),
    encodeIntegers(8, [offset + length]),
    encodeIntegers(4, [1]),
  ];
  return Buffer.concat([
    ...(options.isZip64 ? zip64Records : []),
    encodeIntegers(4, [0x06054b50]),
    encodeIntegers(2, [0, 0, shortCount, shortCount]),
    encodeIntegers(4, options.isZip64 ? [PLACEHOLDER, PLACEHOLDER] : [length, offset]),
    encodeIntegers(2, [comment.length]),
    comment,
  ]);
}

/** Writes a zip with Node's zlib, independently of fflate, in the variants that real tools produce. */
export function buildZip(entries: TestZipEntry[], options: TestZipOptions = {}): Uint8Array {
  const localRecords = [];
  const directoryHeaders = [];
  const offsetByBytes = new Map<Uint8Array, number>();
  let offset = 0;
  for (const entry of entries) {
    const sharedOffset = options.sharesEqualData ? offsetByBytes.get(entry.bytes) : undefined;
    const { localRecord, directoryHeader } = encodeEntry(entry, sharedOffset ?? offset, options);
    directoryHeaders.push(directoryHeader);
    if (sharedOffset !== undefined) continue;
    offsetByBytes.set(entry.bytes, offset);
    localRecords.push(localRecord);
    offset += localRecord.length;
  }
  const directory = Buffer.concat(directoryHeaders);
  const endRecords = encodeEndRecords(entries.length, directory.length, offset, options);
  return new Uint8Array(Buffer.concat([...localRecords, directory, endRecords]));
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteLength: bytes.length,
    readBytes: async ({ start, end }) => bytes.subarray(start, end),
  };
}
