import { decodeReference, isReferenceFile } from '../../../src/domain/reference/decodeReference';
import {
  buildFeature,
  buildSnapGeneBytes,
  SAMPLE_FASTA,
  SAMPLE_GENBANK,
  SAMPLE_SEQUENCE,
} from '../../../test/referenceSamples';

const PNG_BYTES = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const EXPECTED_REFERENCE = {
  name: 'pDemo',
  sequence: SAMPLE_SEQUENCE,
  circular: true,
  features: [
    buildFeature('reporter', [[0, 30, 1]], { geneticCodeId: 11 }),
    buildFeature(
      'spliced',
      [
        [45, 52, -1],
        [36, 42, -1],
      ],
      { codonStart: 2 },
    ),
    buildFeature(
      'origin promoter',
      [
        [90, 100, 1],
        [0, 5, 1],
      ],
      { type: 'promoter' },
    ),
  ],
};

const decodeText = (text, fileName?) => decodeReference(Buffer.from(text), fileName);

function expectRefusal(content, reason) {
  expect(() => decodeReference(Buffer.from(content))).toThrow(expect.objectContaining({ reason }));
}

function decodeFirstFeature(location) {
  return decodeText(SAMPLE_GENBANK.replace('1..30', location))[0].features[0];
}

describe('GenBank', () => {
  test.each([
    ['standard columns', text => text],
    ['CRLF line ends', text => text.replace(/\n/g, '\r\n')],
    ['CR line ends', text => text.replace(/\n/g, '\r')],
    ['a byte-order mark', text => `\ufeff${text}`],
    ['blank lines', text => text.replace(/\n/g, '\n\n')],
    ['trailing spaces', text => text.replace(/\n/g, '  \n')],
    ['collapsed spaces', text => text.replace(/ +/g, ' ')],
    ['tabs', text => text.replace(/ {2,}/g, '\t')],
    ['no indentation', text => text.replace(/^ +/gm, '')],
    ['extra indentation', text => text.replace(/^/gm, '    ')],
    ['no-break spaces', text => text.replace(/ /g, '\u00a0')],
    ['a title above it', text => `Here is the map\n\n${text}`],
    ['no terminator', text => text.replace('//\n', '')],
    ['a bare LOCUS line', text => text.replace(/^.*/, 'LOCUS pDemo 100bp Circular')],
    ['an unclosed quote', text => text.replace('bases 1..30"', 'bases')],
  ])('reads a record with %s', (_description, transform) => {
    expect(decodeText(transform(SAMPLE_GENBANK))).toEqual([EXPECTED_REFERENCE]);
  });

  test.each([
    ['7', [[6, 7, 1]]],
    ['<4..>9', [[3, 9, 1]]],
    ['4^5', [[3, 5, 1]]],
    [
      'join(complement(20..25),complement(1..3))',
      [
        [19, 25, -1],
        [0, 3, -1],
      ],
    ],
    [
      '95..6',
      [
        [94, 100, 1],
        [0, 6, 1],
      ],
    ],
    [
      'complement(95..6)',
      [
        [0, 6, -1],
        [94, 100, -1],
      ],
    ],
    ['91..108', [[90, 100, 1]]],
  ])('reads the location %s', (location, expectedParts) => {
    const { parts } = decodeFirstFeature(location);
    expect(parts.map(({ start, end, strand }) => [start, end, strand])).toEqual(expectedParts);
  });

  test('preserves the frame of a reverse CDS that is clipped at the end of the sequence', () => {
    expect(decodeFirstFeature('complement(90..101)').codonStart).toBe(3);
  });

  test.each(['200..300', 'join(1..9,J00194.1:100..202)'])(
    'omits a feature at %s, outside the record',
    location => {
      expect(decodeFirstFeature(location).name).toBe('spliced');
    },
  );

  test('does not take the topology from the name', () => {
    const text = SAMPLE_GENBANK.replace(/^.*/, 'LOCUS circular 100 bp DNA linear');
    expect(decodeText(text)).toMatchObject([{ name: 'circular', circular: false }]);
  });

  test('replaces a placeholder name with the file name', () => {
    expect(decodeText(SAMPLE_GENBANK.replace('pDemo', 'Exported'), 'pUC19.gb')[0].name).toBe(
      'pUC19',
    );
  });

  test('refuses a record that is cut short', () => {
    expectRefusal(SAMPLE_GENBANK.slice(0, -20), 'truncated');
  });

  test('refuses a malformed location', () => {
    expectRefusal(SAMPLE_GENBANK.replace('46..52))', '46..52)'), 'damagedFeatures');
  });

  test('refuses a protein', () => {
    expectRefusal(SAMPLE_GENBANK.replace('100 bp', '100 aa'), 'unsupported');
  });
});

describe('SnapGene', () => {
  test('reads the same map as GenBank', () => {
    expect(decodeReference(buildSnapGeneBytes(), 'pDemo.dna')).toEqual([EXPECTED_REFERENCE]);
  });

  test('takes the topology from bit 0 alone', () => {
    expect(decodeReference(buildSnapGeneBytes({ flags: 0b11110 }))[0].circular).toBe(false);
  });

  test('decodes entities in a name', () => {
    const featuresXml =
      '<Features><Feature name="lacZ&#945; &amp; 5&apos;"><Segment range="1-9"/></Feature></Features>';
    expect(decodeReference(buildSnapGeneBytes({ featuresXml }))[0].features[0].name).toBe(
      "lacZα & 5'",
    );
  });

  test('refuses a packet that is cut short', () => {
    expectRefusal(buildSnapGeneBytes().subarray(0, -1), 'truncated');
  });

  test('refuses malformed XML', () => {
    expectRefusal(buildSnapGeneBytes({ featuresXml: '<Features><Feature' }), 'damagedFeatures');
  });
});

test.each([
  ['an image', PNG_BYTES],
  ['UTF-16 text', Buffer.from(SAMPLE_FASTA, 'utf16le')],
])('refuses %s', (_description, bytes) => {
  expectRefusal(bytes, 'unsupported');
});

test('refuses a file over 20 MB', () => {
  expectRefusal(new Uint8Array(20 * 1024 * 1024 + 1), 'tooLarge');
});

describe('isReferenceFile', () => {
  test.each([
    ['FASTA', SAMPLE_FASTA],
    ['GenBank', SAMPLE_GENBANK],
    ['a plain sequence', SAMPLE_SEQUENCE],
    ['SnapGene', buildSnapGeneBytes()],
  ])('recognises %s without an extension', (_format, content) => {
    expect(isReferenceFile('attachment', Buffer.from(content))).toBe(true);
  });

  test('rejects an image', () => {
    expect(isReferenceFile('picture.ab1', PNG_BYTES)).toBe(false);
  });
});
