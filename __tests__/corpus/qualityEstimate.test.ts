import { alignRead } from '../../src/domain/alignment/alignRead';
import { getRangeLength } from '../../src/domain/sequence/indexRange';
import { estimateQualities } from '../../src/domain/trace/estimateQualities';
import { getKeptRead } from '../../src/domain/trace/getKeptRead';
import { findMottRange } from '../../src/domain/trimming/mottRange';
import { readCorpusSequence } from '../../test/corpus';
import { listReadableCorpusPaths, loadCorpusTrace } from '../../test/corpusTraces';

/** Copies of other reads, and files whose values are not an instrument's Phred qualities. */
const EXCLUDED_PATH_PATTERN = /derived|version3|synth|pilE|_11c/;

describe.each([1, 2, 3, 4, 5, 6, 7, 8, 9])('pearl read %i, which has no qualities', number => {
  const { trace } = loadCorpusTrace(`traces/pearl/sample_${number}.abi`);

  test('keeps 450 to 750 bases', () => {
    expect(getRangeLength(trace.keptRange)).toBeGreaterThanOrEqual(450);
    expect(getRangeLength(trace.keptRange)).toBeLessThanOrEqual(750);
  });

  test('matches its reference over 90% of what it keeps', async () => {
    const read = getKeptRead(trace, 0.33);
    const { readRow } = await alignRead(read, readCorpusSequence('traces/pearl/sample.fa'));
    expect(readRow.replaceAll('-', '').length / read.bases.length).toBeGreaterThan(0.9);
  });
});

test('estimated and instrument qualities give nearly the same Mott range', () => {
  const overlaps = listReadableCorpusPaths()
    .filter(path => !EXCLUDED_PATH_PATTERN.test(path))
    .map(path => loadCorpusTrace(path).trace)
    .filter(trace => trace.hasQualities)
    .map(trace => {
      const ranges = [trace.keptRange, findMottRange(estimateQualities(trace), 0.05)];
      const starts = ranges.map(range => range.start);
      const ends = ranges.map(range => range.end);
      return (Math.min(...ends) - Math.max(...starts)) / (Math.max(...ends) - Math.min(...starts));
    })
    .sort((first, second) => first - second);
  expect(overlaps).toHaveLength(39);
  expect(overlaps[19]).toBeGreaterThan(0.97);
  expect(overlaps.filter(overlap => overlap >= 0.9).length).toBeGreaterThanOrEqual(32);
});
