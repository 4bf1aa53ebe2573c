import { decodeTrace } from '../../../src/domain/formats/decodeTrace';
import { encodeScf } from '../../../test/encodeScf';
import { buildScfBytes, buildTestSignal } from '../../../test/traceBuilders';

const SIGNAL = buildTestSignal({ calls: 'ACGTA', quals: [10, 20, 30, 40, 50] });
const HEADER_OFFSETS = {
  sampleCount: 4,
  samples: 8,
  baseCount: 12,
  bases: 24,
  comments: 32,
  version: 36,
  sampleSize: 40,
};

describe.each([2, 3])('version %i', version => {
  test('decodes calls, qualities and peaks', () => {
    const { calls, quals, peaks } = SIGNAL;
    expect(decodeTrace(encodeScf(SIGNAL, { version }))).toMatchObject({
      format: `scf${version}`,
      calls,
      quals,
      peaks,
    });
  });

  test('decodes unsigned 16-bit samples', () => {
    const channels = {
      A: Uint16Array.of(0, 65_535, 1),
      C: Uint16Array.of(40_000, 2, 3),
      G: Uint16Array.of(4, 5, 6),
      T: Uint16Array.of(9, 8, 7),
    };
    expect(decodeTrace(encodeScf({ ...SIGNAL, channels }, { version })).channels).toEqual(channels);
  });

  test('decodes 8-bit samples', () => {
    const { channels } = decodeTrace(encodeScf(SIGNAL, { version, bytesPerSample: 1 }));
    expect([...channels.G]).toEqual([...SIGNAL.channels.G].map(sample => sample >> 3));
  });
});

test.each([
  ['the called channel', 'C', 7],
  ['the largest of the four for an ambiguous call', 'R', 31],
])('takes as quality the probability of %s', (_, calls, expectedQuality) => {
  const bytes = Buffer.from(buildScfBytes({ calls, version: 2 }));
  bytes.set([5, 7, 9, 31], bytes.readUInt32BE(HEADER_OFFSETS.bases) + 4);
  expect(decodeTrace(bytes).quals).toEqual([expectedQuality]);
});

test('reads bases that precede the samples', () => {
  const original = Buffer.from(encodeScf(SIGNAL));
  const samplesOffset = original.readUInt32BE(HEADER_OFFSETS.samples);
  const basesOffset = original.readUInt32BE(HEADER_OFFSETS.bases);
  const bases = original.subarray(basesOffset);
  const reordered = Buffer.concat([
    original.subarray(0, samplesOffset),
    bases,
    original.subarray(samplesOffset, basesOffset),
  ]);
  reordered.writeUInt32BE(samplesOffset, HEADER_OFFSETS.bases);
  reordered.writeUInt32BE(samplesOffset + bases.length, HEADER_OFFSETS.samples);
  expect(decodeTrace(reordered)).toEqual(decodeTrace(original));
});

test('reads run details from the comments', () => {
  const comments =
    'NAME=pGEM \r\nMACH=lab-3\r\nMODL=3730\r\nLANE=15\r\nRUND=20020910.190551 - 20020911.012211\0';
  expect(decodeTrace(encodeScf(SIGNAL, { comments })).run).toEqual({
    sampleName: 'pGEM',
    instrument: '3730',
    lane: 15,
    runDate: '2002-09-10',
  });
});

test('ignores comments that lie past the end of the file', () => {
  const bytes = Buffer.from(encodeScf(SIGNAL, { comments: 'NAME=pGEM' }));
  bytes.writeUInt32BE(0xffffffff, HEADER_OFFSETS.comments);
  expect(decodeTrace(bytes).run).toEqual({});
});

test.each([
  ['unsupportedVersion', 'version', Buffer.from('1.00').readUInt32BE()],
  ['invalidSignal', 'sampleSize', 3],
  ['invalidSignal', 'sampleCount', 0],
  ['notBaseCalled', 'baseCount', 0],
  ['truncated', 'sampleCount', 0xffffffff],
  ['truncated', 'baseCount', 0xffffffff],
])('refuses a file as %s when its %s is %i', (reason, field, value) => {
  const bytes = Buffer.from(encodeScf(SIGNAL));
  bytes.writeUInt32BE(value, HEADER_OFFSETS[field]);
  expect(() => decodeTrace(bytes)).toThrow(expect.objectContaining({ reason }));
});
