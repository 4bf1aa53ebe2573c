import type { AlignableReference } from '../../../src/domain/alignment/prepareReference';
import { callGenotype } from '../../../src/domain/genotype/callGenotype';
import { describeGenotype } from '../../../src/domain/genotype/describeGenotype';
import { splitAlleles } from '../../../src/domain/genotype/splitAlleles';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { GAP, reverseComplement } from '../../../src/domain/sequence/iupac';
import { runTaskSync, TaskCancelledError } from '../../../src/domain/tasks/task';
import { buildMixedTrace, buildTraceFromSignal } from '../../../test/buildMixedTrace';
import { miscountCalls } from '../../../test/miscountCalls';
import { rotateSequence, spliceBases, substituteBase } from '../../../test/sequenceMutations';
import { simulateMixedRead } from '../../../test/simulateMixedRead';

const random = createRandom(8);
const LEFT_FLANK = drawSequence(random, 199) + 'A';
/** No A follows the left flank closely, so a short indel at index 200 has one possible position. */
const RIGHT_FLANK = 'CGTCTGGCTCGTGCTTCGCT' + drawSequence(random, 380);
const REFERENCE = LEFT_FLANK + RIGHT_FLANK;
const DELETION_ALLELE = spliceBases(REFERENCE, 200, 7);

const splitMixture = (sequences, reference: AlignableReference = REFERENCE) =>
  splitAlleles(simulateMixedRead(sequences), reference);

function describeTrace(trace, reference: AlignableReference = REFERENCE) {
  return describeGenotype(runTaskSync(callGenotype(trace, reference, 0.33)));
}

function describeMixture(sequences, reference = REFERENCE) {
  return describeTrace(buildMixedTrace(sequences).trace, reference);
}

describe('splitAlleles', () => {
  test('returns null for a clean read', async () => {
    expect(await splitMixture([REFERENCE])).toBeNull();
  });

  test('recovers both sequences past the quality trim', async () => {
    const { trace } = buildMixedTrace([REFERENCE, DELETION_ALLELE]);
    const { alleles } = await splitAlleles(trace, REFERENCE);
    expect(trace.keptRange.end).toBeLessThan(210);
    expect(alleles.map(allele => allele.sequence)).toEqual([
      REFERENCE.slice(0, 593),
      DELETION_ALLELE,
    ]);
  });

  test('reads the inserted bases', async () => {
    const split = await splitMixture([REFERENCE, spliceBases(REFERENCE, 200, 0, 'TTAGACCATG')]);
    expect(split.alleles[1].indels).toMatchObject([
      { type: 'ins', refPos: 200, read: 'TTAGACCATG' },
    ]);
  });

  test('reports the same position from the other strand', async () => {
    const split = await splitMixture([REFERENCE, DELETION_ALLELE].map(reverseComplement));
    expect(split.alleles[1].indels).toMatchObject([{ type: 'del', refPos: 201, ref: 'CGTCTGG' }]);
  });

  test.each([0.3, 0.7])('measures a share of %p', async share => {
    const signal = simulateMixedRead([REFERENCE, DELETION_ALLELE], [1 - share, share]);
    const { alleles } = await splitAlleles(signal, REFERENCE);
    expect(alleles[1].share).toBeCloseTo(share, 1);
  });

  test('left-aligns an indel in a microsatellite', async () => {
    const buildAllele = unitCount => LEFT_FLANK + 'GT'.repeat(unitCount) + RIGHT_FLANK;
    const split = await splitMixture([buildAllele(14), buildAllele(12)], buildAllele(14));
    expect(split.alleles[1].indels).toMatchObject([{ type: 'del', refPos: 201, ref: 'GTGT' }]);
  });

  test('sizes two microsatellite alleles that both differ from the reference', async () => {
    const buildAllele = unitCount => LEFT_FLANK + 'GT'.repeat(unitCount) + RIGHT_FLANK;
    const split = await splitMixture([buildAllele(12), buildAllele(15)], buildAllele(10));
    expect(split.alleles.map(allele => allele.shift)).toEqual([4, 10]);
  });

  test('returns null when the read ends in a repeat that fits two sizes', async () => {
    const unit = RIGHT_FLANK.slice(0, 50);
    const reference = LEFT_FLANK + unit.repeat(6) + RIGHT_FLANK.slice(50);
    // Within the repeat, this 20-base insertion reads like a 30-base deletion.
    const alleles = [reference, spliceBases(reference, 200, 0, unit.slice(30))];
    expect(
      await splitMixture(
        alleles.map(allele => allele.slice(0, 400)),
        reference,
      ),
    ).toBeNull();
  });

  test('does not take a homozygous indel in a false mixed stretch for two alleles', async () => {
    const { trace } = buildMixedTrace([spliceBases(REFERENCE, 200, 0, 'T')]);
    const mixedStretch = { start: 165, end: trace.calls.length };
    expect(await splitAlleles({ ...trace, mixedStretch }, REFERENCE)).toBeNull();
  });

  test('does not take a 1-base deletion with a doubled call for an insertion', async () => {
    const signal = simulateMixedRead([REFERENCE, spliceBases(REFERENCE, 200, 1)]);
    expect(
      await splitAlleles(miscountCalls(signal, { start: 199, end: 202 }, 1), REFERENCE),
    ).toBeNull();
  });

  test('finds a deletion that is longer than the clean part of the read', async () => {
    const alleles = [REFERENCE, spliceBases(REFERENCE, 200, 150)].map(allele => allele.slice(130));
    expect(await splitMixture(alleles)).toMatchObject({ shift: -150 });
  });

  test('follows the alleles across the origin of a circular reference', async () => {
    const reference = { sequence: rotateSequence(REFERENCE, 215), circular: true };
    const split = await splitMixture([REFERENCE, DELETION_ALLELE], reference);
    expect(split.alleles[1].indels).toMatchObject([{ refPos: 586, ref: 'CGTCTGG' }]);
  });

  test.each([100, 300])(
    'gives both alleles the code of a heterozygous site at index %p',
    async index => {
      const { alleles } = await splitMixture([
        REFERENCE,
        spliceBases(substituteBase(REFERENCE, index), 200, 7),
      ]);
      const typesAtSite = alleles.map(
        ({ alignment }) => alignment.diffs.find(({ refPos }) => refPos === index + 1)?.type,
      );
      expect(typesAtSite).toEqual(['amb', 'amb']);
    },
  );

  test('rejects when cancelled', async () => {
    const signal = simulateMixedRead([REFERENCE, DELETION_ALLELE]);
    const splitting = splitAlleles(signal, REFERENCE, { signal: { aborted: true } });
    await expect(splitting).rejects.toThrow(TaskCancelledError);
  });
});

describe('a doubled call just after the indel', () => {
  function buildTraceWithDoubledCall(fields = {}) {
    const { calls, quals, peaks, channels } = simulateMixedRead([REFERENCE, DELETION_ALLELE]);
    const signal = {
      channels,
      calls: spliceBases(calls, 204, 0, calls[203]),
      quals: quals.toSpliced(204, 0, 5),
      peaks: peaks.toSpliced(204, 0, peaks[203] + 3),
    };
    return buildTraceFromSignal(signal, fields).trace;
  }

  test('is not reported as an indel in each allele', async () => {
    expect(await splitAlleles(buildTraceWithDoubledCall(), REFERENCE)).toBeNull();
  });

  test('is resolved once the user has deleted it', async () => {
    const edit = { baseIndex: 204, insertionOffset: 0, newBase: GAP };
    const split = await splitAlleles(buildTraceWithDoubledCall({ edits: [edit] }), REFERENCE);
    expect(split.alleles.map(allele => allele.shift)).toEqual([0, -7]);
  });
});

describe('describeGenotype', () => {
  test('names a deletion and its frameshift', () => {
    expect(describeMixture([REFERENCE, DELETION_ALLELE])).toEqual({
      title: 'Heterozygous 7-base deletion at 201',
      detail: 'If in a coding sequence: frameshift.',
    });
  });

  test('names an insertion that keeps the frame', () => {
    expect(describeMixture([REFERENCE, spliceBases(REFERENCE, 200, 0, 'TAG')])).toEqual({
      title: 'Heterozygous 3-base insertion at 200',
      detail: 'If in a coding sequence: in frame.',
    });
  });

  test('names an indel in each allele', () => {
    expect(describeMixture([spliceBases(REFERENCE, 200, 0, 'T'), DELETION_ALLELE]).title).toBe(
      'An indel in each allele: 1-base insertion at 200 and 7-base deletion at 201',
    );
  });

  describe('when a weak peak decides the position', () => {
    function buildTraceWithWeakPeak() {
      const signal = simulateMixedRead([REFERENCE, spliceBases(REFERENCE, 200, 1)]);
      const weakPeak = signal.channels.G.subarray(signal.peaks[200] - 6, signal.peaks[200] + 7);
      weakPeak.set(weakPeak.map(height => height / 6));
      return buildTraceFromSignal(signal).trace;
    }

    test('states the range', () => {
      expect(describeTrace(buildTraceWithWeakPeak()).title).toBe(
        'Heterozygous 1-base deletion starting between 201 and 203',
      );
    });

    test('states a range across the origin', () => {
      const reference = { sequence: rotateSequence(REFERENCE, 201), circular: true };
      expect(describeTrace(buildTraceWithWeakPeak(), reference).title).toBe(
        'Heterozygous 1-base deletion starting between 600 and 2',
      );
    });
  });

  test('states a range beside an ambiguity code in the reference', () => {
    const reference = spliceBases(REFERENCE, 197, 1, 'N');
    expect(describeMixture([REFERENCE, DELETION_ALLELE], reference).title).toBe(
      'Heterozygous 7-base deletion starting between 196 and 208',
    );
  });

  test.each([
    ['an unrelated sequence', [REFERENCE, LEFT_FLANK + 'T' + drawSequence(random, 399)]],
    ['three alleles', [REFERENCE, DELETION_ALLELE, spliceBases(REFERENCE, 200, 2)]],
  ])('leaves a mixture with %s unresolved', (_name, sequences) => {
    expect(describeMixture(sequences).title).toBe(
      'Mixed from base 201 on, and could not be resolved',
    );
  });

  describe('after a long run of one base', () => {
    const buildAllele = runLength => LEFT_FLANK + 'T'.repeat(runLength) + RIGHT_FLANK;

    test.each([[[12, 11]], [[12, 11, 13]]])('reports slippage for run lengths %j', runLengths => {
      const { title } = describeMixture(runLengths.map(buildAllele), buildAllele(12));
      expect(title).toMatch(/^Slippage is likely after a run of 1[12] T$/);
    });

    test('still reports a deletion of other bases', () => {
      const alleles = [buildAllele(12), spliceBases(buildAllele(12), 212, 6)];
      expect(describeMixture(alleles, buildAllele(12)).title).toBe(
        'Heterozygous 6-base deletion at 213',
      );
    });
  });
});
