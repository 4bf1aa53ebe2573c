import { XMLParser } from 'fast-xml-parser';
import { createDataView } from '../formats/binaryData';
import { buildFeatures, complementParts, createPart, type RawFeature } from './buildFeatures';
import { parseSequenceLines } from './parseSequenceLines';
import type { FeaturePart, Reference } from './reference';
import { ReferenceFormatError } from './referenceErrors';

const PACKET_TYPES = { sequence: 0, cookie: 9, features: 10 };
/** A type byte, then a big-endian 32-bit length. */
const PACKET_HEADER_BYTES = 5;
const COOKIE = 'SnapGene';
const CIRCULAR_FLAG = 1;
const REVERSE_DIRECTIONALITY = '2';

/** With the parser options below, an attribute is a string and a child element is an array. */
interface XmlElement {
  [attribute: `@_${string}`]: string | undefined;
  Features?: XmlElement[];
  Feature?: XmlElement[];
  Segment?: XmlElement[];
  /** Qualifiers. */
  Q?: XmlElement[];
  /** A qualifier's values. */
  V?: XmlElement[];
}

export function isSnapGene(bytes: Uint8Array): boolean {
  const cookieBytes = bytes.subarray(PACKET_HEADER_BYTES, PACKET_HEADER_BYTES + COOKIE.length);
  return bytes[0] === PACKET_TYPES.cookie && new TextDecoder().decode(cookieBytes) === COOKIE;
}

/** A SnapGene document has no name but that of its file, which the caller passes as `name`. */
export function decodeSnapGene(bytes: Uint8Array, name: string): Reference {
  const packets = readPackets(bytes);
  const sequencePacket = packets.get(PACKET_TYPES.sequence);
  if (!sequencePacket) {
    throw new ReferenceFormatError('unsupported', 'This SnapGene file holds no DNA sequence.');
  }
  const sequence = parseSequenceLines([new TextDecoder().decode(sequencePacket.subarray(1))], 0);
  if (sequence === '') throw new ReferenceFormatError('empty', `“${name}” has no bases.`);

  const featuresPacket = packets.get(PACKET_TYPES.features);
  const elements = featuresPacket ? parseFeatureElements(featuresPacket) : [];
  return {
    name,
    sequence,
    circular: (sequencePacket[0] & CIRCULAR_FLAG) !== 0,
    features: buildFeatures(elements.map(readFeature), sequence.length),
  };
}

/** Returns the data of the first packet of each type. */
function readPackets(bytes: Uint8Array): Map<number, Uint8Array> {
  const view = createDataView(bytes);
  const packets = new Map<number, Uint8Array>();
  let offset = 0;
  while (offset < bytes.length) {
    const dataStart = offset + PACKET_HEADER_BYTES;
    const dataEnd = dataStart > bytes.length ? Infinity : dataStart + view.getUint32(offset + 1);
    if (dataEnd > bytes.length) {
      throw new ReferenceFormatError('truncated', 'Save or download the SnapGene file again.');
    }
    if (!packets.has(bytes[offset])) packets.set(bytes[offset], bytes.subarray(dataStart, dataEnd));
    offset = dataEnd;
  }
  return packets;
}

function parseFeatureElements(packet: Uint8Array): XmlElement[] {
  const parser = new XMLParser({
    ignoreAttributes: false,
    htmlEntities: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  try {
    const root: XmlElement = parser.parse(new TextDecoder().decode(packet), true);
    return root.Features?.[0].Feature ?? [];
  } catch {
    throw createDamagedFeaturesError();
  }
}

function readFeature(element: XmlElement): RawFeature {
  // Segments are listed along the top strand, whatever the feature's direction.
  const parts = (element.Segment ?? [])
    .filter(segment => segment['@_type'] !== 'gap')
    .map(readSegment);
  return {
    name: element['@_name'] ?? '',
    type: element['@_type'] ?? '',
    parts: element['@_directionality'] === REVERSE_DIRECTIONALITY ? complementParts(parts) : parts,
    qualifiers: new Map((element.Q ?? []).flatMap(readQualifier)),
  };
}

function readQualifier(qualifier: XmlElement): [key: string, value: string][] {
  const key = qualifier['@_name'];
  const value = qualifier.V?.[0]['@_int'] ?? qualifier.V?.[0]['@_text'];
  return key && value ? [[key, value]] : [];
}

function readSegment(segment: XmlElement): FeaturePart {
  const range = /^(\d{1,9})-(\d{1,9})$/.exec(segment['@_range'] ?? '');
  if (!range) throw createDamagedFeaturesError();
  return createPart(Number(range[1]), Number(range[2]));
}

function createDamagedFeaturesError() {
  return new ReferenceFormatError(
    'damagedFeatures',
    'Save the map again, or export it as GenBank.',
  );
}
