import { alignRead } from '../../../../src/domain/alignment/alignRead';
import { createRandom, drawSequence } from '../../../../src/domain/sample/random';
import { reverseComplement } from '../../../../src/domain/sequence/iupac';
import { buildUniformRead } from '../../../../test/alignmentCases';
import { substituteBase } from '../../../../test/sequenceMutations';

const MATCH = drawSequence(createRandom(2), 120);
const REFERENCE = 'A'.repeat(500) + MATCH + 'A'.repeat(500);

/** Returns MATCH followed by bases that match nothing, one for each of `tailQuals`. */
function buildTailedRead(tailQuals) {
  return {
    bases: MATCH + 'C'.repeat(tailQuals.length),
    quals: [...repeatQuality(120, 50), ...tailQuals],
  };
}

function repeatQuality(count, quality) {
  return new Array(count).fill(quality);
}

async function getCoverage(read, reference = REFERENCE) {
  return (await alignRead(read, reference)).coverage;
}

describe('coverage of the read', () => {
  test('is full when every base aligns', async () => {
    expect(await getCoverage(buildUniformRead(MATCH))).toEqual({
      status: 'full',
      alignedBaseCount: 120,
      alignedShare: 1,
      unalignedEnds: [],
    });
  });

  test('is partial from 40 unaligned bases of mean Q20', async () => {
    expect(await getCoverage(buildTailedRead(repeatQuality(40, 20)))).toEqual({
      status: 'partial',
      alignedBaseCount: 120,
      alignedShare: 0.75,
      unalignedEnds: [{ readRange: { start: 120, end: 160 }, kind: 'unmatched' }],
    });
  });

  test.each([
    [39, 50],
    [200, 19],
  ])('is full with %i unaligned bases of Q%i', async (count, quality) => {
    expect(await getCoverage(buildTailedRead(repeatQuality(count, quality)))).toMatchObject({
      status: 'full',
      unalignedEnds: [{ kind: 'clipped' }],
    });
  });

  test('is partial when a noisy tail follows the reliable unaligned bases', async () => {
    const read = buildTailedRead([...repeatQuality(60, 40), ...repeatQuality(300, 5)]);
    expect((await getCoverage(read)).status).toBe('partial');
  });

  test('judges a read without quality values by its estimates', async () => {
    const { bases, quals } = buildTailedRead(repeatQuality(80, 30));
    const read = { ...buildUniformRead(bases, 0), effectiveQuals: quals };
    expect((await getCoverage(read)).status).toBe('partial');
  });

  test("lists a reverse read's ends in the order of the read as given", async () => {
    const bases = reverseComplement('C'.repeat(10) + MATCH + 'C'.repeat(50));
    const quals = [...repeatQuality(50, 40), ...repeatQuality(130, 5)];
    expect((await getCoverage({ bases, quals })).unalignedEnds).toEqual([
      { readRange: { start: 0, end: 50 }, kind: 'unmatched' },
      { readRange: { start: 170, end: 180 }, kind: 'clipped' },
    ]);
  });

  test.each([
    [0, 'pastReferenceEnd'],
    [39, 'pastReferenceEnd'],
    [40, 'partial'],
  ])('with %i reference bases facing a long overhang is %s', async (facingCount, status) => {
    const reference = REFERENCE.slice(0, 620 + facingCount);
    expect((await getCoverage(buildTailedRead(repeatQuality(300, 50)), reference)).status).toBe(
      status,
    );
  });

  test('is partial when one end overhangs and the other does not match', async () => {
    const read = buildUniformRead('C'.repeat(80) + MATCH + 'C'.repeat(80));
    expect(await getCoverage(read, REFERENCE.slice(500))).toMatchObject({
      status: 'partial',
      unalignedEnds: [{ kind: 'pastReferenceEnd' }, { kind: 'unmatched' }],
    });
  });

  test('leaves a mismatch in the last bases of the reference uncovered', async () => {
    const alignment = await alignRead(buildUniformRead(substituteBase(MATCH, 118)), MATCH);
    expect(alignment).toMatchObject({
      referenceRanges: [{ start: 0, end: 118 }],
      coverage: { unalignedEnds: [{ readRange: { start: 118, end: 120 }, kind: 'clipped' }] },
    });
  });
});
