import { strToU8 } from 'fflate';
import type { Base } from '../../sequence/iupac';
import type { DecodedTrace, RunDetails } from '../../trace/decodedTrace';
import { createDataView, swapByteOrder16 } from '../binaryData';
import {
  ABIF_MAGIC,
  CHANNEL_TAG_KEYS,
  ELEMENT_TYPES,
  ENTRY_BYTE_LENGTH,
  ENTRY_FIELD_OFFSETS,
  MAXIMUM_INLINE_BYTE_LENGTH,
  ROOT_ENTRY_OFFSET,
} from './abifLayout';

interface TagValue {
  elementType: number;
  elementSize: number;
  data: Uint8Array;
}

/** Keyed by the tag's name followed by its number, such as "PBAS2". */
type TagValues = Record<string, TagValue>;

const ABIF_VERSION = 101;
const HEADER_BYTE_LENGTH = 128;
const DIRECTORY_ELEMENT_TYPE = 1023;
const TAG_NAME_LENGTH = 4;
const DYE_ORDER: readonly Base[] = ['G', 'A', 'T', 'C'];

export function encodeCharTag(data: Uint8Array): TagValue {
  return { elementType: ELEMENT_TYPES.char, elementSize: 1, data };
}

export function encodeShortTag(values: ArrayLike<number>): TagValue {
  const nativeBytes = new Uint8Array(new Int16Array(values).buffer);
  const data = new Uint8Array(swapByteOrder16(nativeBytes), 0, nativeBytes.length);
  return { elementType: ELEMENT_TYPES.short, elementSize: 2, data };
}

function encodeTextTag(text: string): TagValue {
  const textBytes = strToU8(text);
  const data = Uint8Array.of(textBytes.length, ...textBytes);
  return { elementType: ELEMENT_TYPES.pascalString, elementSize: 1, data };
}

function encodeDateTag(isoDate: string): TagValue {
  const [year, month, day] = isoDate.split('-').map(Number);
  const data = Uint8Array.of(year >> 8, year & 0xff, month, day);
  return { elementType: ELEMENT_TYPES.date, elementSize: data.length, data };
}

function buildRunTags(run: RunDetails): TagValues {
  const tags: TagValues = {};
  if (run.dyeSet) tags.DySN1 = encodeTextTag(run.dyeSet);
  if (run.instrument) {
    const data = strToU8(`${run.instrument}\0`);
    tags.HCFG3 = { elementType: ELEMENT_TYPES.cString, elementSize: 1, data };
  }
  if (run.lane) tags.LANE1 = encodeShortTag([run.lane]);
  if (run.runDate) tags.RUND1 = encodeDateTag(run.runDate);
  if (run.sampleName) tags.SMPL1 = encodeTextTag(run.sampleName);
  if (run.well) tags.TUBE1 = encodeTextTag(run.well);
  return tags;
}

/** Returns the tags of a base-called run, with identical call sets 1 and 2. */
export function buildAbifTags(
  trace: Omit<DecodedTrace, 'format' | 'hasAlternateCalls'>,
): TagValues {
  const tags = buildRunTags(trace.run);
  tags.FWO_1 = encodeCharTag(strToU8(DYE_ORDER.join('')));
  DYE_ORDER.forEach((base, index) => {
    tags[CHANNEL_TAG_KEYS[index]] = encodeShortTag(trace.channels[base]);
  });
  tags.PBAS1 = tags.PBAS2 = encodeCharTag(strToU8(trace.calls));
  tags.PCON1 = tags.PCON2 = encodeCharTag(Uint8Array.from(trace.quals));
  tags.PLOC1 = tags.PLOC2 = encodeShortTag(trace.peaks);
  return tags;
}

function isInline({ data }: TagValue): boolean {
  return data.length <= MAXIMUM_INLINE_BYTE_LENGTH;
}

function writeEntry(entry: Uint8Array, key: string, tag: TagValue, dataOffset: number): void {
  const view = createDataView(entry);
  entry.set(strToU8(key.slice(0, TAG_NAME_LENGTH)), ENTRY_FIELD_OFFSETS.name);
  view.setUint32(ENTRY_FIELD_OFFSETS.number, Number(key.slice(TAG_NAME_LENGTH)));
  view.setUint16(ENTRY_FIELD_OFFSETS.elementType, tag.elementType);
  view.setUint16(ENTRY_FIELD_OFFSETS.elementSize, tag.elementSize);
  view.setUint32(ENTRY_FIELD_OFFSETS.elementCount, tag.data.length / tag.elementSize);
  view.setUint32(ENTRY_FIELD_OFFSETS.dataSize, tag.data.length);
  if (isInline(tag)) entry.set(tag.data, ENTRY_FIELD_OFFSETS.dataOffset);
  else view.setUint32(ENTRY_FIELD_OFFSETS.dataOffset, dataOffset);
}

/** Writes the header, the tags' data, then the directory sorted by key. */
export function encodeAbif(tags: TagValues): Uint8Array {
  const keys = Object.keys(tags).sort();
  const directoryOffset = Object.values(tags)
    .filter(tag => !isInline(tag))
    .reduce((offset, tag) => offset + tag.data.length, HEADER_BYTE_LENGTH);
  const bytes = new Uint8Array(directoryOffset + keys.length * ENTRY_BYTE_LENGTH);
  const directory = bytes.subarray(directoryOffset);

  bytes.set(strToU8(ABIF_MAGIC));
  createDataView(bytes).setUint16(ABIF_MAGIC.length, ABIF_VERSION);
  const rootTag = {
    elementType: DIRECTORY_ELEMENT_TYPE,
    elementSize: ENTRY_BYTE_LENGTH,
    data: directory,
  };
  writeEntry(bytes.subarray(ROOT_ENTRY_OFFSET), 'tdir1', rootTag, directoryOffset);

  let dataOffset = HEADER_BYTE_LENGTH;
  keys.forEach((key, index) => {
    const tag = tags[key];
    writeEntry(directory.subarray(index * ENTRY_BYTE_LENGTH), key, tag, dataOffset);
    if (!isInline(tag)) {
      bytes.set(tag.data, dataOffset);
      dataOffset += tag.data.length;
    }
  });
  return bytes;
}
