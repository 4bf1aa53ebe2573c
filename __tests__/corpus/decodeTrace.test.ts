import { createHash } from 'node:crypto';
import { decodeTrace } from '../../src/domain/formats/decodeTrace';
import { readCorpusBytes, readCorpusJson } from '../../test/corpus';
import { listReadableCorpusPaths } from '../../test/corpusTraces';

const REFUSAL_REASONS = {
  'traces/biopython/fake.ab1': 'unknownFormat',
  'traces/biopython/test.fsa': 'fragmentAnalysis',
  'traces/fragalyseqt/SeqStudio_GlobalFiler_AllelicLadder_GOOD.fsa': 'fragmentAnalysis',
  'traces/seqtrace/forward.ztr': 'ztr',
  'traces/seqtrace/error-missing_bases.scf': 'truncated',
  'traces/seqtrace/error-wrong_version.ab1': 'truncated',
};

/** LANE 1 is declared as two 1-byte elements in these files, so Biopython gives no lane. */
const MISDECLARED_LANES = { 'traces/staden/Sample_671.ab1': 6, 'traces/staden/Sample 545': 45 };

const readablePaths = listReadableCorpusPaths();
const readExpected = path => readCorpusJson(`${path.replace(/^traces/, 'expected')}.json`);
const decodeCorpusFile = path => decodeTrace(readCorpusBytes(path));
const hashSamples = samples => createHash('sha256').update(samples.join(',')).digest('hex');

test('every corpus file has expected values or an expected refusal', () => {
  const manifestPaths = readCorpusJson('manifest.json').map(entry => entry.file);
  expect(manifestPaths).toHaveLength(78);
  expect([...readablePaths, ...Object.keys(REFUSAL_REASONS)].sort()).toEqual(manifestPaths.sort());
});

test.each(readablePaths)('%s equals the reading of Biopython or io_lib', path => {
  const expected = readExpected(path);
  const { calls, quals, peaks, channels } = decodeCorpusFile(path);
  expect(calls).toBe(expected.calls.toUpperCase().replaceAll('-', 'N'));
  expect(quals).toEqual(expected.quals ?? expected.peaks.map(() => 0));
  expect(peaks).toEqual(expected.peaks);
  for (const base of 'ACGT') expect(hashSamples(channels[base])).toBe(expected.channels[base]);
});

test.each(readablePaths.filter(path => readExpected(path).format === 'abif'))(
  '%s has the run details that Biopython reads',
  path => {
    const { run } = readExpected(path);
    expect(decodeCorpusFile(path).run).toEqual({
      sampleName: run.sampleName ?? undefined,
      instrument: run.instrument ?? run.model ?? undefined,
      dyeSet: run.dyeSet ?? undefined,
      runDate: run.runDate ?? undefined,
      lane: run.lane ?? MISDECLARED_LANES[path],
      well: run.well ?? undefined,
    });
  },
);

test.each(Object.entries(REFUSAL_REASONS))('%s is refused as %s', (path, reason) => {
  expect(() => decodeCorpusFile(path)).toThrow(expect.objectContaining({ reason }));
});

test('only files whose call sets differ in more than letter case have alternate calls', () => {
  expect(readablePaths.filter(path => decodeCorpusFile(path).hasAlternateCalls)).toEqual([
    'traces/seqtrace/mismatch_base_calls.ab1',
    'traces/editr/RP272_cdna_ko.ab1',
    'traces/editr/RP272_cdna_wt.ab1',
  ]);
});
