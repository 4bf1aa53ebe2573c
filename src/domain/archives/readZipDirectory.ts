import { createDataView } from '../formats/binaryData';
import { formatInteger } from '../text/formatNumbers';
import { readExactBytes, SIGNATURES, ZipError, type ByteSource, type ZipEntry } from './zipFormat';

const END_RECORD_LENGTH = 22;
const MAXIMUM_COMMENT_LENGTH = 0xffff;
const ZIP64_LOCATOR_LENGTH = 20;
const ZIP64_END_RECORD_LENGTH = 56;
const DIRECTORY_HEADER_LENGTH = 46;
/** Bounds the directory's allocation. A header with its name typically takes about 150 bytes. */
const MAXIMUM_MEAN_HEADER_LENGTH = 512;

/** A 32-bit field with this value is stored in the zip64 extra field instead. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_FIELD_ID = 0x0001;
const ENCRYPTED_FLAG = 0x0001;

interface DirectoryLocation {
  entryCount: number;
  byteLength: number;
  offset: number;
}

/**
 * Lists the files of an archive. The central directory holds every size and checksum, so entries
 * that were written with data descriptors need no special handling.
 */
export async function readZipDirectory(
  source: ByteSource,
  maximumEntryCount: number,
): Promise<ZipEntry[]> {
  const { entryCount, byteLength, offset } = await locateDirectory(source);
  if (entryCount > maximumEntryCount) {
    const limitText = formatInteger(maximumEntryCount);
    throw new ZipError('archiveTooLarge', `It holds more than ${limitText} files.`);
  }
  if (byteLength > maximumEntryCount * MAXIMUM_MEAN_HEADER_LENGTH) throw createDirectoryError();
  const directory = await readExactBytes(source, offset, byteLength);
  if (!directory) throw createDirectoryError();

  const entries: ZipEntry[] = [];
  let headerOffset = 0;
  while (entries.length < entryCount) {
    const { entry, headerLength } = parseDirectoryHeader(directory.subarray(headerOffset));
    entries.push(entry);
    headerOffset += headerLength;
  }
  // A damaged count would otherwise drop the remaining files silently.
  const hasUnlistedData = headerOffset !== directory.length || (entryCount === 0 && offset > 0);
  if (hasUnlistedData) throw createDirectoryError();
  return entries.filter(entry => entry.byteLength > 0 || !entry.name.endsWith('/'));
}

async function locateDirectory(source: ByteSource): Promise<DirectoryLocation> {
  const searchLength = ZIP64_LOCATOR_LENGTH + END_RECORD_LENGTH + MAXIMUM_COMMENT_LENGTH;
  const start = Math.max(0, source.byteLength - searchLength);
  const tail = createDataView(await source.readBytes({ start, end: source.byteLength }));
  const recordOffset = findEndRecord(tail);

  const locatorOffset = recordOffset - ZIP64_LOCATOR_LENGTH;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === SIGNATURES.zip64Locator) {
    return readZip64EndRecord(source, getUint64(tail, locatorOffset + 8));
  }
  return {
    entryCount: tail.getUint16(recordOffset + 10, true),
    byteLength: tail.getUint32(recordOffset + 12, true),
    offset: tail.getUint32(recordOffset + 16, true),
  };
}

function findEndRecord(tail: DataView): number {
  for (let offset = tail.byteLength - END_RECORD_LENGTH; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === SIGNATURES.endRecord) return offset;
  }
  throw new ZipError('damagedArchive', 'The file is cut short. Download it again.');
}

async function readZip64EndRecord(source: ByteSource, offset: number): Promise<DirectoryLocation> {
  const bytes = await readExactBytes(source, offset, ZIP64_END_RECORD_LENGTH);
  const record = bytes && createDataView(bytes);
  if (record?.getUint32(0, true) !== SIGNATURES.zip64EndRecord) throw createDirectoryError();
  return {
    entryCount: getUint64(record, 32),
    byteLength: getUint64(record, 40),
    offset: getUint64(record, 48),
  };
}

/** Parses the header at the start of `bytes`. */
function parseDirectoryHeader(bytes: Uint8Array): { entry: ZipEntry; headerLength: number } {
  const header = createDataView(bytes);
  if (bytes.length < DIRECTORY_HEADER_LENGTH) throw createDirectoryError();
  if (header.getUint32(0, true) !== SIGNATURES.directoryHeader) throw createDirectoryError();
  const nameEnd = DIRECTORY_HEADER_LENGTH + header.getUint16(28, true);
  const extraEnd = nameEnd + header.getUint16(30, true);
  const headerLength = extraEnd + header.getUint16(32, true);

  const name = new TextDecoder().decode(bytes.subarray(DIRECTORY_HEADER_LENGTH, nameEnd));
  const [byteLength, compressedByteLength, localHeaderOffset] = resolveZip64Values(
    [header.getUint32(24, true), header.getUint32(20, true), header.getUint32(42, true)],
    findZip64Field(bytes.subarray(nameEnd, extraEnd)),
  );
  const entry = {
    // Some Windows tools write backslashes.
    name: name.replace(/\\/g, '/'),
    byteLength,
    compressedByteLength,
    compressionMethod: header.getUint16(10, true),
    isEncrypted: (header.getUint16(8, true) & ENCRYPTED_FLAG) !== 0,
    crc32: header.getUint32(16, true),
    localHeaderOffset,
  };
  return { entry, headerLength };
}

function findZip64Field(bytes: Uint8Array): Uint8Array | undefined {
  const view = createDataView(bytes);
  let offset = 0;
  while (offset + 4 <= bytes.length) {
    const fieldEnd = offset + 4 + view.getUint16(offset + 2, true);
    if (view.getUint16(offset, true) === ZIP64_FIELD_ID)
      return bytes.subarray(offset + 4, fieldEnd);
    offset = fieldEnd;
  }
  return undefined;
}

/** Replaces each placeholder in `values` with the next 64-bit integer of `zip64Field`. */
function resolveZip64Values(values: number[], zip64Field: Uint8Array | undefined): number[] {
  let nextOffset = 0;
  return values.map(value => {
    if (value !== ZIP64_PLACEHOLDER) return value;
    const valueOffset = nextOffset;
    nextOffset += 8;
    if (!zip64Field || nextOffset > zip64Field.length) throw createDirectoryError();
    return getUint64(createDataView(zip64Field), valueOffset);
  });
}

/** Loses precision above 2^53, where any offset or size fails its bounds check regardless. */
function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function createDirectoryError(): ZipError {
  return new ZipError('damagedArchive', 'Its list of files is damaged. Download it again.');
}
