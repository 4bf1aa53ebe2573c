import {
  ENTRY_BYTE_LENGTH,
  ENTRY_FIELD_OFFSETS,
  ROOT_ENTRY_OFFSET,
} from '../src/domain/formats/abif/abifLayout';
import { buildAbifTags, encodeAbif } from '../src/domain/formats/abif/encodeAbif';
import { createDataView } from '../src/domain/formats/binaryData';
import { createRandom, drawInteger, drawSequence, type Random } from '../src/domain/sample/random';
import { simulateRun } from '../src/domain/sample/simulateRun';
import { isBase } from '../src/domain/sequence/iupac';
import { encodeScf } from './encodeScf';
import { drawItem } from './sequenceMutations';

interface ValidFile {
  bytes: Uint8Array;
  /** The offsets of its 32-bit counts, offsets, lengths, names and types. */
  fieldOffsets: number[];
}

const BASE_COUNTS = [1, 7, 130];
const BOUNDARY_VALUES = [
  0, 1, 2, 4, 5, 0x7fff, 0xffff, 0x10000, 0x7fffffff, 0x80000000, 0xffffffff,
];
const SCF_HEADER_FIELDS_END = 56;
const RUN = {
  sampleName: 'fuzz',
  instrument: '3730xl',
  runDate: '2027-01-07',
  lane: 3,
  well: 'A3',
};
const COMMENTS = 'NAME=fuzz\nLANE=3\nRUND=20270107.120000\nTUBE=A3';

function listWordOffsets(start: number, end: number): number[] {
  return Array.from({ length: (end - start) / 4 }, (_, index) => start + 4 * index);
}

function buildValidFiles(baseCount: number): ValidFile[] {
  const random = createRandom(baseCount);
  const signal = simulateRun(
    random,
    [...drawSequence(random, baseCount)].filter(isBase),
    new Map(),
  );
  const abifFiles = [signal, { ...signal, quals: [] }].map(abifSignal => {
    const bytes = encodeAbif(buildAbifTags({ ...abifSignal, run: RUN }));
    const directoryOffset = createDataView(bytes).getUint32(
      ROOT_ENTRY_OFFSET + ENTRY_FIELD_OFFSETS.dataOffset,
    );
    const fieldOffsets = [
      ...listWordOffsets(ROOT_ENTRY_OFFSET, ROOT_ENTRY_OFFSET + ENTRY_BYTE_LENGTH),
      ...listWordOffsets(directoryOffset, bytes.length),
    ];
    return { bytes, fieldOffsets };
  });
  const scfFiles = ([2, 3] as const).flatMap(version =>
    ([1, 2] as const).map(bytesPerSample => ({
      bytes: encodeScf(signal, { version, bytesPerSample, comments: COMMENTS }),
      fieldOffsets: listWordOffsets(4, SCF_HEADER_FIELDS_END),
    })),
  );
  return [...abifFiles, ...scfFiles];
}

function damageField(random: Random, { bytes, fieldOffsets }: ValidFile): void {
  const view = createDataView(bytes);
  const offset = drawItem(random, fieldOffsets);
  const values = [
    drawItem(random, BOUNDARY_VALUES),
    view.getUint32(offset) + drawInteger(random, -3, 3),
    view.getUint32(drawItem(random, fieldOffsets)),
    drawInteger(random, 0, bytes.length),
    drawInteger(random, 0, 0xffffffff),
  ];
  view.setUint32(offset, drawItem(random, values));
}

function fillRange(random: Random, { bytes }: ValidFile): void {
  const start = drawInteger(random, 0, bytes.length);
  bytes.fill(drawItem(random, [0, 0x80, 0xff]), start, start + drawInteger(random, 1, 2000));
}

function randomizeBytes(random: Random, { bytes }: ValidFile): void {
  for (let count = drawInteger(random, 1, bytes.length / 100); count > 0; count--) {
    bytes[drawInteger(random, 0, bytes.length - 1)] = drawInteger(random, 0, 0xff);
  }
}

/** Returns a function that gives, for each seed, a valid ABIF or SCF file with 1 to 3 faults. */
export function createDamagedFileGenerator(): (seed: number) => Uint8Array {
  const validFiles = BASE_COUNTS.flatMap(buildValidFiles);
  return seed => {
    const random = createRandom(seed);
    const validFile = drawItem(random, validFiles);
    const file = { ...validFile, bytes: validFile.bytes.slice() };
    const isTruncated = random() < 0.2;
    for (let count = drawInteger(random, isTruncated ? 0 : 1, 2); count > 0; count--) {
      drawItem(random, [damageField, damageField, fillRange, randomizeBytes])(random, file);
    }
    return isTruncated
      ? file.bytes.slice(0, drawInteger(random, 0, file.bytes.length - 1))
      : file.bytes;
  };
}
