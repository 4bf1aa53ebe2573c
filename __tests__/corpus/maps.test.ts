import { createHash } from 'node:crypto';
import { decodeReference } from '../../src/domain/reference/decodeReference';
import { readCorpusBytes, readCorpusJson } from '../../test/corpus';

const maps = readCorpusJson('maps.json');

function summarizeRecord({ sequence, circular, features }) {
  return {
    length: sequence.length,
    circular,
    sequenceSha256: createHash('sha256').update(sequence).digest('hex'),
    cds: features
      .filter(feature => feature.type === 'CDS')
      .map(feature => feature.parts.map(({ start, end, strand }) => [start, end, strand])),
  };
}

/** Biopython retains a CDS end that lies past the sequence (one map has one); Dyeline clips it. */
function clipCodingSequences(record) {
  const clipPart = ([start, end, strand]) => [start, Math.min(end, record.length), strand];
  return { ...record, cds: record.cds.map(parts => parts.map(clipPart)) };
}

test('the corpus has 13 maps', () => {
  expect(maps).toHaveLength(13);
});

test.each(maps)('$file agrees with Biopython', ({ file, records }) => {
  expect(decodeReference(readCorpusBytes(file)).map(summarizeRecord)).toEqual(
    records.map(clipCodingSequences),
  );
});
