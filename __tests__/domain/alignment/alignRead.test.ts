import { listAlignmentColumns } from '../../../src/domain/alignment/alignmentColumns';
import { alignRead } from '../../../src/domain/alignment/alignRead';
import { listChanges } from '../../../src/domain/alignment/listChanges';
import { prepareReference } from '../../../src/domain/alignment/prepareReference';
import { MAXIMUM_BASE_COUNT } from '../../../src/domain/formats/traceLimits';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import { runTaskSync, TaskCancelledError } from '../../../src/domain/tasks/task';
import { buildUniformRead } from '../../../test/alignmentCases';
import { spliceBases, substituteBase } from '../../../test/sequenceMutations';

const random = createRandom(1);
const LEFT = `${drawSequence(random, 59)}G`;
const RIGHT = `G${drawSequence(random, 59)}`;
const LONG_REFERENCE = drawSequence(random, 100_000);

const addFlanks = middle => LEFT + middle + RIGHT;
const alignBases = (bases, reference, options?) =>
  alignRead(buildUniformRead(bases), reference, options);

describe('scoring', () => {
  test.each([
    ['a match', 'A', 'A', 2],
    ['a mismatch', 'C', 'A', -3],
    ['a compatible code in the read', 'R', 'A', 0],
    ['a compatible code in the reference', 'A', 'N', 0],
    ['the same code in both', 'R', 'R', 0],
    ['an incompatible code', 'Y', 'A', -3],
    ['a one-base deletion', '', 'A', -7],
    ['a three-base insertion', 'ACT', '', -11],
  ])('scores %s', async (_, readMiddle, referenceMiddle, expectedScore) => {
    const { score } = await alignBases(addFlanks(readMiddle), addFlanks(referenceMiddle));
    expect(score).toBe(240 + expectedScore);
  });

  test('counts ambiguous and gap columns against identity', async () => {
    const alignment = await alignBases(addFlanks('RC'), addFlanks('ACTT'));
    expect(alignment).toMatchObject({
      matchCount: 121,
      alignedColumnCount: 124,
      identity: 121 / 124,
    });
  });

  test('does not overflow on the longest read', async () => {
    const bases = substituteBase(LONG_REFERENCE.slice(500, 500 + MAXIMUM_BASE_COUNT), 9000);
    const { score } = await alignBases(bases, LONG_REFERENCE);
    expect(score).toBe(2 * MAXIMUM_BASE_COUNT - 5);
  });
});

describe('significance', () => {
  const padRead = bases => bases.padEnd(700, 'N');

  test.each([
    [1000, 22],
    [100_000, 26],
  ])('needs, on %i bases, %i matches of a 700-base read', async (length, matchCount) => {
    const reference = LONG_REFERENCE.slice(0, length);
    const match = reference.slice(100, 100 + matchCount);
    expect(await alignBases(padRead(match), reference)).toMatchObject({ score: 2 * matchCount });
    expect(await alignBases(padRead(match.slice(1)), reference)).toBeNull();
  });

  test.each([
    ['an unrelated read', drawSequence(random, 300), LEFT + RIGHT],
    ['an empty read', '', LEFT],
    ['a read of only N', 'N'.repeat(100), LEFT],
    ['a one-base reference', LEFT, 'A'],
    ['a reference of only N', LEFT, 'N'.repeat(500)],
  ])('finds nothing for %s', async (_, bases, reference) => {
    expect(await alignBases(bases, reference)).toBeNull();
  });
});

describe('orientation and ties', () => {
  test('gives a reverse read in reference coordinates, with indexes in the read as given', async () => {
    const bases = reverseComplement(`${LEFT.slice(10)}C${RIGHT}NNN`);
    expect(await alignBases(bases, addFlanks('A'))).toMatchObject({
      orientation: 'rev',
      referenceRanges: [{ start: 10, end: 121 }],
      readRange: { start: 3, end: 114 },
      diffs: [{ refPos: 61, type: 'sub', ref: 'A', read: 'C', readIndex: 63, column: 50 }],
    });
  });

  test('prefers the forward strand in a tie', async () => {
    const { orientation } = await alignBases(LEFT, reverseComplement(LEFT) + RIGHT + LEFT);
    expect(orientation).toBe('fwd');
  });

  test('prefers the first of two equal copies', async () => {
    const { referenceRanges } = await alignBases(LEFT, RIGHT + LEFT + RIGHT + LEFT);
    expect(referenceRanges).toEqual([{ start: 60, end: 120 }]);
  });
});

describe.each([
  ['forward', bases => bases],
  ['reverse', reverseComplement],
])('differences of a %s read', (_, orient) => {
  const listDiffs = async (readMiddle, referenceMiddle) =>
    (await alignBases(orient(addFlanks(readMiddle)), addFlanks(referenceMiddle))).diffs;

  test('reports a deletion at the leftmost base of a run', async () => {
    expect(await listDiffs('AAAA', 'AAAAA')).toMatchObject([
      { refPos: 61, type: 'del', ref: 'A', read: '-' },
    ]);
  });

  test('reports an insertion at the reference base before the repeat', async () => {
    expect(await listDiffs('CACACA', 'CACA')).toMatchObject([
      { refPos: 60, type: 'ins', ref: '-', read: 'C' },
      { refPos: 60, type: 'ins', ref: '-', read: 'A' },
    ]);
  });

  test('reports a compatible code as ambiguous', async () => {
    expect(await listDiffs('Y', 'T')).toMatchObject([
      { refPos: 61, type: 'amb', ref: 'T', read: 'Y' },
    ]);
  });

  test('reports an incompatible code as a substitution', async () => {
    expect(await listDiffs('Y', 'A')).toMatchObject([{ refPos: 61, type: 'sub' }]);
  });
});

describe('qualities', () => {
  const buildRampRead = bases => ({ bases, quals: [...bases].map((_, index) => index) });

  test("takes a substitution's quality from the base as it was read", async () => {
    const read = buildRampRead(reverseComplement(`${LEFT}C${RIGHT.slice(0, 30)}`));
    expect((await alignRead(read, addFlanks('A'))).diffs).toMatchObject([{ q: 30 }]);
  });

  test.each([59, 60])('gives a deletion the lower quality of its neighbour %i', async index => {
    const quals = new Array(120).fill(50).fill(7, index, index + 1);
    const { diffs } = await alignRead({ bases: addFlanks(''), quals }, addFlanks('AT'));
    expect(diffs.map(difference => difference.q)).toEqual([7, 7]);
  });

  test('keeps an estimated quality out of q', async () => {
    const read = {
      ...buildUniformRead(addFlanks('C'), 0),
      effectiveQuals: new Array(121).fill(35),
    };
    expect((await alignRead(read, addFlanks('A'))).diffs).toMatchObject([{ q: 0, effectiveQ: 35 }]);
  });
});

describe('listChanges', () => {
  test('lists a gap as one change', async () => {
    const alignment = await alignBases(addFlanks(''), addFlanks('ACT'));
    expect(listChanges(alignment)).toMatchObject([
      { type: 'del', refPos: 61, ref: 'ACT', read: '-', column: 60, columnCount: 3 },
    ]);
  });

  test('lists neighbouring substitutions separately', async () => {
    const alignment = await alignBases(addFlanks('CC'), addFlanks('AT'));
    expect(listChanges(alignment).map(change => change.refPos)).toEqual([61, 62]);
  });
});

describe('listAlignmentColumns', () => {
  test('counts a reverse read down and marks a gap with null', async () => {
    const alignment = await alignBases(reverseComplement(addFlanks('')), addFlanks('A'));
    expect(listAlignmentColumns(alignment).slice(59, 62)).toEqual([
      { referenceIndex: 59, readIndex: 60 },
      { referenceIndex: 60, readIndex: null },
      { referenceIndex: 61, readIndex: 59 },
    ]);
  });
});

describe('running', () => {
  const bases = spliceBases(LONG_REFERENCE.slice(2000, 3500), 300, 900);

  /** Makes every step of a task end its time slice. */
  function useFastClock() {
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
  }

  afterEach(() => jest.restoreAllMocks());

  test('gives the same result for a prepared reference', async () => {
    const prepared = runTaskSync(prepareReference(LONG_REFERENCE));
    expect(await alignBases(bases, prepared)).toEqual(await alignBases(bases, LONG_REFERENCE));
  });

  test('gives a result that survives JSON', async () => {
    const alignment = await alignBases(bases, LONG_REFERENCE);
    expect(JSON.parse(JSON.stringify(alignment))).toEqual(alignment);
  });

  test('reports progress that rises from 0 to 1', async () => {
    useFastClock();
    const fractions = [];
    await alignBases(bases, LONG_REFERENCE, { onProgress: fraction => fractions.push(fraction) });
    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
  });

  test('stops at the first step after it is cancelled', async () => {
    useFastClock();
    const controller = new AbortController();
    const onProgress = jest.fn(fraction => fraction > 0.2 && controller.abort());
    const result = alignBases(bases, LONG_REFERENCE, { signal: controller.signal, onProgress });
    await expect(result).rejects.toThrow(TaskCancelledError);
    expect(onProgress.mock.calls.filter(([fraction]) => fraction > 0.2)).toHaveLength(1);
  });
});
