import { measureTrace } from '../../src/domain/trace/measureTrace';
import { assessRead } from '../../src/domain/verdicts/assessRead';
import { listReadableCorpusPaths, loadCorpusTrace } from '../../test/corpusTraces';

/** Model-labelled from plots of the traces. Every other readable file is good. */
const EXPECTED_KINDS = {
  'traces/biopython/empty.ab1': 'noSignal',
  'traces/bioperl/13-pilE-F.scf': 'noSignal',
  'traces/biopython/310.ab1': 'weak',
  'traces/biopython/no_smpl1.ab1': 'weak',
  'traces/staden/Sample_671.ab1': 'weak',
  'traces/staden/Sample 545': 'weak',
  'traces/bioperl/version2.scf': 'short',
  'traces/bioperl/version3.scf': 'short',
  'traces/sangerseqR/heterozygous.ab1': 'mixed',
  'traces/sangerseqR/heterozygous.scf': 'mixed',
  'traces/indigo/sample.abi': 'mixed',
  'traces/nim-abif/Dunedin-Fwd.ab1': 'mixed',
};

test.each(listReadableCorpusPaths())('%s gets the verdict that its plot shows', path => {
  expect(loadCorpusTrace(path).trace.verdict.kind).toBe(EXPECTED_KINDS[path] ?? 'good');
});

/** Assesses the calls from `start` on as if they were a whole read. */
function assessTail(path, start) {
  const { trace, channels } = loadCorpusTrace(`traces/${path}`);
  const [calls, quals, peaks] = [trace.calls, trace.quals, trace.peaks].map(values =>
    values.slice(start),
  );
  return assessRead(measureTrace({ calls, quals, peaks, channels }), null).kind;
}

test.each([
  ['sangerseqR/heterozygous.ab1', 210],
  ['sangerseqR/heterozygous.scf', 210],
  ['indigo/sample.abi', 262],
  ['nim-abif/Dunedin-Fwd.ab1', 326],
])('the two templates of %s from index %i are mixed from the start', (path, start) => {
  expect(assessTail(path, start)).toBe('mixed');
});

test.each([
  ['editr/BE MAFB5.ab1', 330],
  ['editr/4d.ab1', 480],
  ['editr/PD-1_2.ab1', 480],
  ['bioperl/version2.scf', 330],
  ['pearl/sample_1.abi', 850],
  ['pearl/sample_4.abi', 600],
  ['cutepeaks/abcZ_F.scf', 535],
])('the noise of %s from index %i is weak or no signal', (path, start) => {
  expect(['weak', 'noSignal']).toContain(assessTail(path, start));
});
