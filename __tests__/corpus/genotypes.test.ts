import { prepareReference } from '../../src/domain/alignment/prepareReference';
import { buildAlignmentBody } from '../../src/domain/alignmentReport/buildAlignmentBody';
import { describeOutcome } from '../../src/domain/alignmentReport/listHeadlines';
import { splitAlleles } from '../../src/domain/genotype/splitAlleles';
import { areCodesCompatible, IUPAC_CODES, mergeCodes } from '../../src/domain/sequence/iupac';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { runTaskSync } from '../../src/domain/tasks/task';
import { readCorpusJson, readCorpusSequence } from '../../test/corpus';
import { listReadableCorpusPaths, loadCorpusTrace } from '../../test/corpusTraces';
import { substituteBase } from '../../test/sequenceMutations';

const WORKFLOWS = readCorpusJson('workflows.json');

function alignCorpusTrace(tracePath, referencePath, matePath = null) {
  const { trace } = loadCorpusTrace(tracePath);
  const mate = matePath && loadCorpusTrace(matePath).trace;
  const sequence = readCorpusSequence(referencePath);
  const reference = { name: 'reference', sequence, circular: false, features: [] };
  return runTaskSync(
    buildAlignmentBody({ kind: 'trace', trace, mate }, reference, DEFAULT_SETTINGS.mixedPeakShare),
  );
}

test('only the traces that turn mixed have a mixed stretch', () => {
  const mixedStarts = listReadableCorpusPaths().map(path => [
    path,
    loadCorpusTrace(path).trace.mixedStretch?.start,
  ]);
  expect(Object.fromEntries(mixedStarts)).toEqual({
    'traces/indigo/sample.abi': 260,
    'traces/nim-abif/Dunedin-Fwd.ab1': 325,
    'traces/sangerseqR/heterozygous.ab1': 208,
    'traces/sangerseqR/heterozygous.scf': 208,
  });
});

test.each([
  ['indigo/sample.abi', 'indigo/sample.fa', '7-base deletion at 1,225'],
  ['sangerseqR/heterozygous.ab1', 'sangerseqR/exampleref.fasta', '10-base deletion at 231'],
  ['sangerseqR/heterozygous.scf', 'sangerseqR/exampleref.fasta', '10-base deletion at 231'],
])('%s on %s has a heterozygous %s', (tracePath, referencePath, indel) => {
  const body = alignCorpusTrace(`traces/${tracePath}`, `traces/${referencePath}`);
  expect(describeOutcome(body)).toBe(`Heterozygous ${indel}`);
});

test("Indigo's second allele is compatible with the published one", async () => {
  const { reads, reference, published } = WORKFLOWS.find(workflow => workflow.published?.altRow);
  const { alleles } = await splitAlleles(
    loadCorpusTrace(reads[0]).trace,
    readCorpusSequence(reference),
  );
  const codeClasses = [...published.altRow.replaceAll('-', '')].map(
    base => `[${IUPAC_CODES.filter(code => areCodesCompatible(code, base)).join('')}]`,
  );
  expect(alleles[1].sequence).toMatch(new RegExp(codeClasses.join('')));
});

test('the reference does not hide a substitution in the mixed stretch', async () => {
  const { trace } = loadCorpusTrace('traces/sangerseqR/heterozygous.ab1');
  const sequence = readCorpusSequence('traces/sangerseqR/exampleref.fasta');
  for (let index = 270; index < 590; index += 9) {
    const { alleles } = await splitAlleles(trace, substituteBase(sequence, index));
    expect(alleles[0].alignment.diffs.map(({ refPos }) => refPos)).toContain(index + 1);
  }
});

describe('BRCA1', () => {
  const cases = WORKFLOWS.filter(workflow => workflow.kind === 'het-snp').flatMap(workflow => [
    [workflow.reads[0], workflow.reads[1], workflow],
    [workflow.reads[1], workflow.reads[0], workflow],
  ]);

  test.each(cases)(
    '%s has the published genotypes',
    (tracePath, matePath, { reference, published }) => {
      const sequence = readCorpusSequence(reference);
      const { mixedSites, differences } = alignCorpusTrace(tracePath, reference, matePath);
      for (const refPos of [2430, 2731]) {
        const site = mixedSites.find(({ referenceIndex }) => referenceIndex === refPos - 1);
        const difference = differences.find(candidate => candidate.refPos === refPos);
        const variant = published.variants.find(candidate => candidate.refPos === refPos);
        const call = site ? mergeCodes(...site.bases) : (difference?.read ?? sequence[refPos - 1]);
        expect({ call, otherStrand: site?.otherStrand }).toEqual({
          call: variant?.call ?? sequence[refPos - 1],
          otherStrand: variant?.call === 'Y' ? 'mixed' : undefined,
        });
      }
    },
  );
});

describe('reads without a heterozygous indel', () => {
  const cases = WORKFLOWS.filter(workflow => workflow.reference).flatMap(
    ({ kind, reads = [], edited, control, reference }) =>
      [...(kind === 'het-indel' ? [] : reads), edited, control]
        .filter(Boolean)
        .map(path => [path, reference]),
  );

  test.each(cases)('%s has no genotype headline on %s', (tracePath, referencePath) => {
    expect(alignCorpusTrace(tracePath, referencePath).genotypes).toEqual([]);
  });

  test.each(cases)(
    '%s is not split at a false mixed stretch on %s',
    async (tracePath, referencePath) => {
      const { trace } = loadCorpusTrace(tracePath);
      const reference = runTaskSync(prepareReference(readCorpusSequence(referencePath)));
      const end = trace.calls.length;
      const splitStarts = [];
      for (let start = trace.keptRange.start + 60; start < trace.keptRange.end; start += 20) {
        const split = await splitAlleles({ ...trace, mixedStretch: { start, end } }, reference);
        if (split) splitStarts.push(start);
      }
      expect(splitStarts).toEqual([]);
    },
  );
});
