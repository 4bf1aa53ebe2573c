import { alignRead } from '../../src/domain/alignment/alignRead';
import { getRangeLength } from '../../src/domain/sequence/indexRange';
import { estimateQualities } from '../../src/domain/trace/estimateQualities';
import { getKeptRead } from '../../src/domain/trace/getKeptRead';
import { countReliableBases } from '../../src/domain/trace/qualityStatistics';
import { findMottRange } from '../../src/domain/trimming/mottRange';
import { readCorpusSequence } from '../../test/corpus';
import { listReadableCorpusPaths, loadCorpusTrace } from '../../test/corpusTraces';

/** Copies of other reads, and files whose values are not an instrument's Phred qualities. */
const EXCLUDED_PATH_PATTERN = /derived|version3|synth|pilE|_11c/;

const PEARL_READ_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9];

const loadPearlTrace = number => loadCorpusTrace(`traces/pearl/sample_${number}.abi`).trace;
const alignToPearlReference = read => alignRead(read, readCorpusSequence('traces/pearl/sample.fa'));

describe.each(PEARL_READ_NUMBERS)('pearl read %i, which has no qualities', number => {
  const trace = loadPearlTrace(number);

  test('keeps 450 to 750 bases', () => {
    expect(getRangeLength(trace.keptRange)).toBeGreaterThanOrEqual(450);
    expect(getRangeLength(trace.keptRange)).toBeLessThanOrEqual(750);
  });

  test('matches its reference over 90% of what it keeps', async () => {
    const read = getKeptRead(trace, 0.33);
    const { readRow } = await alignToPearlReference(read);
    expect(readRow.replaceAll('-', '').length / read.bases.length).toBeGreaterThan(0.9);
  });
});

test('under 0.3% of the pearl calls estimated as reliable differ from the reference', async () => {
  let reliableCount = 0;
  let differenceCount = 0;
  for (const number of PEARL_READ_NUMBERS) {
    const read = getKeptRead(loadPearlTrace(number), 0.33);
    const { diffs, readRange } = await alignToPearlReference(read);
    reliableCount += countReliableBases(read.effectiveQuals.slice(readRange.start, readRange.end));
    differenceCount += countReliableBases(diffs.map(diff => diff.effectiveQ));
  }
  expect(reliableCount).toBeGreaterThan(4000);
  expect(differenceCount / reliableCount).toBeLessThan(0.003);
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
