import { createDataView, findSection, requireSection } from '../binaryData';
import { TraceFormatError } from '../traceFormatError';
import {
  ENTRY_BYTE_LENGTH,
  ENTRY_FIELD_OFFSETS,
  MAXIMUM_INLINE_BYTE_LENGTH,
  ROOT_ENTRY_OFFSET,
} from './abifLayout';

export interface AbifTag {
  elementType: number;
  elementSize: number;
  elementCount: number;
  /** Null when the data ends past the end of the file. */
  data: Uint8Array | null;
}

export interface AbifDirectory {
  /** `key` is the tag's name followed by its number, such as "PBAS2". */
  findTag(key: string): AbifTag | undefined;
}

/** Instruments write under 300 entries. Any beyond this limit are not indexed. */
const MAXIMUM_ENTRY_COUNT = 10_000;

/** Indexes the entries by key. An entry is parsed only on request, so unused tags cannot fail. */
export function readAbifDirectory(bytes: Uint8Array): AbifDirectory {
  const rootEntry = createDataView(requireSection(bytes, ROOT_ENTRY_OFFSET, ENTRY_BYTE_LENGTH));
  const entryCount = rootEntry.getUint32(ENTRY_FIELD_OFFSETS.elementCount);
  const directoryOffset = rootEntry.getUint32(ENTRY_FIELD_OFFSETS.dataOffset);
  requireSection(bytes, directoryOffset, entryCount * ENTRY_BYTE_LENGTH);

  const view = createDataView(bytes);
  const entryOffsetByKey = new Map<string, number>();
  for (let index = 0; index < entryCount && index < MAXIMUM_ENTRY_COUNT; index++) {
    const offset = directoryOffset + index * ENTRY_BYTE_LENGTH;
    const name = String.fromCharCode(
      bytes[offset],
      bytes[offset + 1],
      bytes[offset + 2],
      bytes[offset + 3],
    );
    entryOffsetByKey.set(name + view.getUint32(offset + ENTRY_FIELD_OFFSETS.number), offset);
  }

  return {
    findTag(key) {
      const entryOffset = entryOffsetByKey.get(key);
      return entryOffset === undefined ? undefined : readTag(bytes, entryOffset);
    },
  };
}

function readTag(bytes: Uint8Array, entryOffset: number): AbifTag {
  const entry = createDataView(bytes.subarray(entryOffset));
  const elementSize = entry.getUint16(ENTRY_FIELD_OFFSETS.elementSize);
  const elementCount = entry.getUint32(ENTRY_FIELD_OFFSETS.elementCount);
  // Some instruments declare a `dataSize` larger than the elements need.
  const byteLength = elementSize * elementCount;
  const storedByteLength = Math.max(byteLength, entry.getUint32(ENTRY_FIELD_OFFSETS.dataSize));
  const dataOffset =
    storedByteLength <= MAXIMUM_INLINE_BYTE_LENGTH
      ? entryOffset + ENTRY_FIELD_OFFSETS.dataOffset
      : entry.getUint32(ENTRY_FIELD_OFFSETS.dataOffset);
  return {
    elementType: entry.getUint16(ENTRY_FIELD_OFFSETS.elementType),
    elementSize,
    elementCount,
    data: findSection(bytes, dataOffset, byteLength),
  };
}

export function requireTagData(tag: AbifTag): Uint8Array {
  if (!tag.data) throw new TraceFormatError('truncated');
  return tag.data;
}
