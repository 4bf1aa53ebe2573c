import { formatAlignmentText } from '../../../src/domain/alignmentReport/alignmentBlocks';
import { listAlignmentViews } from '../../../src/domain/alignmentReport/alignmentViews';
import { buildAlignmentBody } from '../../../src/domain/alignmentReport/buildAlignmentBody';
import { formatAlignmentReport } from '../../../src/domain/alignmentReport/formatAlignmentReport';
import { formatAlleleFasta } from '../../../src/domain/alignmentReport/formatAlleleFasta';
import { describeOutcome, listHeadlines } from '../../../src/domain/alignmentReport/listHeadlines';
import { renderAlignmentSection } from '../../../src/domain/alignmentReport/renderAlignmentSection';
import type { AlignmentRecord } from '../../../src/domain/results/alignmentRecord';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import { runTaskSync } from '../../../src/domain/tasks/task';
import {
  buildDeletionTrace,
  buildHeterozygousForwardTrace,
  buildSubstitutionTrace,
  DELETION_ALLELES,
  GENE_REFERENCE,
  GENE_SEQUENCE,
} from '../../../test/alignmentFixtures';
import { buildMixedTrace } from '../../../test/buildMixedTrace';
import { rotateSequence, spliceBases } from '../../../test/sequenceMutations';
import { buildTestTrace } from '../../../test/traceBuilders';

const UNRELATED_SEQUENCE = `GGGGG${drawSequence(createRandom(4), 990)}GGGGG`;
const PERFECT_TRACE = buildTestTrace({ calls: GENE_SEQUENCE });

function buildRecord({ trace }, referenceFields = {}): AlignmentRecord {
  const reference = { ...GENE_REFERENCE, ...referenceFields };
  const body = runTaskSync(
    buildAlignmentBody({ kind: 'trace', trace, mate: null }, reference, 0.33),
  );
  return {
    id: 'alignment',
    name: 'alignment',
    createdAt: 0,
    referenceId: null,
    fingerprint: null,
    sources: [
      { kind: 'trace', id: trace.id, name: trace.name, fingerprint: '', status: 'current' },
    ],
    summary: { referenceName: reference.name, outcome: describeOutcome(body) },
    body,
  };
}

describe('headlines', () => {
  const listHeadlinesOn = sequence =>
    listHeadlines(buildRecord(PERFECT_TRACE, { sequence, features: [] }).body);

  test('a full match has none', () => {
    expect(listHeadlinesOn(GENE_SEQUENCE)).toEqual([]);
  });

  test('an unrelated reference gives no significant alignment', () => {
    expect(listHeadlinesOn(UNRELATED_SEQUENCE)).toMatchObject([
      { title: 'No significant alignment' },
    ]);
  });

  test('a partial match names its ranges', () => {
    expect(listHeadlinesOn(GENE_SEQUENCE.slice(0, 200) + UNRELATED_SEQUENCE)).toMatchObject([
      {
        title: 'Partial match',
        detail:
          'Only bases 1–200 match, at reference 1–200. Bases 201–402 are of good quality and do not.',
      },
    ]);
  });

  test('a short reference is not a partial match', () => {
    expect(listHeadlinesOn(GENE_SEQUENCE.slice(0, 200))).toMatchObject([
      { title: 'Runs past the reference’s end', detail: 'Bases 201–402 were not compared.' },
    ]);
  });

  test('a read across the origin says so', () => {
    expect(listHeadlinesOn(rotateSequence(GENE_SEQUENCE + UNRELATED_SEQUENCE, 200))).toMatchObject([
      { title: 'Across the origin' },
    ]);
  });

  test('a large deletion replaces the identity as the outcome', () => {
    const sequence = spliceBases(GENE_SEQUENCE, 200, 0, UNRELATED_SEQUENCE);
    expect(buildRecord(PERFECT_TRACE, { sequence }).summary.outcome).toBe(
      '1,000-base deletion at 201',
    );
  });

  test('a mixed site qualifies a perfect identity', () => {
    expect(buildRecord(buildHeterozygousForwardTrace()).summary.outcome).toBe(
      '100% identity, 0 differences, 1 mixed site',
    );
  });

  test('a mixed site on one strand is named', () => {
    expect(listHeadlines(buildRecord(buildHeterozygousForwardTrace()).body)).toMatchObject([
      { title: '1 mixed site', detail: 'Seen on one strand only: C/T at 101.' },
    ]);
  });

  test.each([4, 7])('a distant %p-base deletion in the other allele is not hidden', length => {
    const testTrace = buildMixedTrace([
      spliceBases(GENE_SEQUENCE, 290, length),
      DELETION_ALLELES[1],
    ]);
    expect(buildRecord(testTrace).summary.outcome).toMatch(
      /^Heterozygous 7-base deletion at 201; Possible further indel near read base 29\d$/,
    );
  });

  test('a heterozygous indel replaces the identity as the outcome', () => {
    expect(buildRecord(buildDeletionTrace()).summary.outcome).toBe(
      'Heterozygous 7-base deletion at 201',
    );
  });
});

describe('alignment text', () => {
  const formatText = (testTrace, sequence) =>
    formatAlignmentText(
      listAlignmentViews(buildRecord(testTrace, { sequence, features: [] }).body)[0],
    );

  test("numbers a trimmed reverse read by the file's calls", () => {
    const calls = `NNNNN${reverseComplement('GATTACAGGCTTAACYGTCAGTCCATGAACGTTAGCATG')}`;
    const testTrace = buildTestTrace({ calls, keptRange: { start: 5, end: calls.length } });
    expect(formatText(testTrace, 'GATTACAGGCTTAACCGTCAGTACCATGAACGTTAGCATG').split('\n')).toEqual([
      'Ref          1  GATTACAGGCTTAACCGTCAGTACCATGAACGTTAGCATG  40',
      '                |||||||||||||||:|||||| |||||||||||||||||',
      'Read        44  GATTACAGGCTTAACYGTCAGT-CCATGAACGTTAGCATG  6',
    ]);
  });

  test('omits the lines inside a large deletion', () => {
    const text = formatText(PERFECT_TRACE, spliceBases(GENE_SEQUENCE, 200, 0, UNRELATED_SEQUENCE));
    expect(text).toContain('(960 deleted bases not shown)');
  });
});

describe('reports', () => {
  test('list a difference with its meaning', () => {
    expect(formatAlignmentReport(buildRecord(buildSubstitutionTrace()))).toMatch(
      /^101 +Substitution +C +T +40 +orf: missense A34V/m,
    );
  });

  test('list a mixed site with both bases, the share and the evidence', () => {
    expect(formatAlignmentReport(buildRecord(buildHeterozygousForwardTrace()))).toMatch(
      /^101 +C +C\/T +T 60% +Other strand not read +orf: missense A34V/m,
    );
  });

  test('give the genotype and both alleles before the read as called', () => {
    expect(formatAlignmentReport(buildRecord(buildDeletionTrace()))).toMatch(
      /Heterozygous 7-base.*Allele 1: No indel.*Allele 2: 7-base deletion at 201, frameshift.*Read as called/s,
    );
  });

  test('escape names in HTML', () => {
    const record = buildRecord(buildSubstitutionTrace({ name: '<script>' }), { name: '<img>' });
    expect(renderAlignmentSection(record).markup).toMatch(/&lt;script&gt;.*&lt;img&gt;/s);
  });
});

test("the FASTA has both alleles of a reverse read on the reference's strand", () => {
  const fasta = formatAlleleFasta(
    buildRecord(buildMixedTrace(DELETION_ALLELES.map(reverseComplement))),
  );
  const sequences = fasta
    .split(/^>.*$/m)
    .slice(1)
    .map(lines => lines.replaceAll('\n', ''));
  expect(sequences).toEqual([GENE_SEQUENCE.slice(7), DELETION_ALLELES[1]]);
});
