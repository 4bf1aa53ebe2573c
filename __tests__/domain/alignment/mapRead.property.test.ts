import { listAlignmentColumns } from '../../../src/domain/alignment/alignmentColumns';
import { alignReadTask } from '../../../src/domain/alignment/alignRead';
import { createRandom, drawInteger, drawSequence } from '../../../src/domain/sample/random';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import { runTaskSync } from '../../../src/domain/tasks/task';
import { ALIGNMENT_CASES, buildUniformRead } from '../../../test/alignmentCases';
import { alignBothStrandsByGotoh, isSignificantScore } from '../../../test/gotohOracle';
import { getRunCount } from '../../../test/propertyRuns';
import {
  drawItem,
  rotateSequence,
  spliceBases,
  substituteBase,
} from '../../../test/sequenceMutations';

const SEEDS = Array.from({ length: getRunCount(40, 1500) }, (_, seed) => seed);

const alignBases = (bases, reference) =>
  runTaskSync(alignReadTask(buildUniformRead(bases), reference));
const orientBySeed = (bases, seed) => (seed % 2 === 0 ? bases : reverseComplement(bases));
const drawAnyCase = random => drawItem(random, Object.values(ALIGNMENT_CASES))(random);

/** Returns `alignment` with its coordinates as they would be before a rotation to `originIndex`. */
function undoRotation(alignment, originIndex) {
  if (!alignment) return null;
  const restoreIndex = index => (index + originIndex) % alignment.referenceLength;
  const restoreChange = change => ({ ...change, refPos: restoreIndex(change.refPos - 1) + 1 });
  const { referenceRanges, diffs, largeEvents, ...otherFields } = alignment;
  return {
    ...otherFields,
    diffs: diffs.map(restoreChange),
    largeEvents: largeEvents.map(restoreChange),
    referenceIndexes: listAlignmentColumns(alignment).map(({ referenceIndex }) =>
      referenceIndex === null ? null : restoreIndex(referenceIndex),
    ),
  };
}

describe('a linear reference', () => {
  test('gives the score, strand and columns of plain Gotoh to a read that aligns as one segment', () => {
    let comparedCount = 0;
    for (const seed of SEEDS) {
      const { read, reference } = drawAnyCase(createRandom(seed));
      const bases = orientBySeed(read, seed);
      const alignment = alignBases(bases, reference);
      if (alignment?.largeEvents.length > 0 || alignment?.referenceRanges.length > 1) continue;

      const { score, orientation, readRow, referenceRow, ...ranges } = alignBothStrandsByGotoh(
        bases,
        reference,
      );
      const referenceRanges = [{ start: ranges.referenceStart, end: ranges.referenceEnd }];
      const expected = isSignificantScore(score, bases.length, reference.length)
        ? { score, orientation, readRow, referenceRow, referenceRanges }
        : null;
      expect({ seed, alignment }).toMatchObject({ seed, alignment: expected });
      comparedCount++;
    }
    expect(comparedCount).toBeGreaterThan(SEEDS.length * 0.6);
  });

  test('joins its ends for a read that carries on for eight bases or more', () => {
    for (const seed of SEEDS) {
      const random = createRandom(seed);
      const reference = drawSequence(random, 2000);
      const shortLength = drawItem(random, [8, 9, 15, 30, 150]);
      const endLength = random() < 0.5 ? shortLength : 300 - shortLength;
      const bases = reference.slice(-endLength) + reference.slice(0, 300 - endLength);

      expect({ seed, ...alignBases(orientBySeed(bases, seed), reference) }).toMatchObject({
        seed,
        score: 600,
        referenceRanges: [
          { start: 2000 - endLength, end: 2000 },
          { start: 0, end: 300 - endLength },
        ],
      });
    }
  });

  test('joins its ends for a read that is significant only as a whole', () => {
    const reference = drawSequence(createRandom(0), 2000);
    expect(alignBases(reference.slice(-15) + reference.slice(0, 15), reference).score).toBe(60);
  });

  test('stays linear for a read that runs on into other sequence', () => {
    for (const seed of SEEDS) {
      const bases = drawSequence(createRandom(seed), 500);
      expect({
        seed,
        ...alignBases(orientBySeed(bases, seed), bases.slice(100, 400)),
      }).toMatchObject({
        seed,
        referenceRanges: [{ start: 0, end: 300 }],
        coverage: { status: 'pastReferenceEnd' },
      });
    }
  });
});

describe('a circular reference', () => {
  test('reports a substitution on either side of the origin in its own coordinates', () => {
    for (const seed of SEEDS) {
      const random = createRandom(seed);
      const sequence = drawSequence(random, 1500);
      const start = drawInteger(random, 1201, 1499);
      const offset = drawInteger(random, 3, 296);
      const bases = substituteBase(rotateSequence(sequence, start).slice(0, 300), offset);

      const alignment = alignBases(orientBySeed(bases, seed), { sequence, circular: true });

      expect({ seed, ...alignment }).toMatchObject({
        seed,
        referenceRanges: [
          { start, end: 1500 },
          { start: 0, end: start - 1200 },
        ],
        diffs: [{ type: 'sub', refPos: ((start + offset) % 1500) + 1 }],
      });
    }
  });

  test('changes only coordinates when it is rotated, also with ties and large events', () => {
    for (const seed of SEEDS) {
      const random = createRandom(seed);
      const { read, reference } = drawAnyCase(random);
      const bases = orientBySeed(
        seed % 3 === 0 ? spliceBases(reference, 70, 200).slice(0, 160) : read,
        seed,
      );
      const alignFrom = originIndex => {
        const sequence = rotateSequence(reference, originIndex);
        return undoRotation(alignBases(bases, { sequence, circular: true }), originIndex);
      };
      // A circle made of whole copies of one unit has no unique coordinates.
      const period = (reference + reference).indexOf(reference, 1);
      if (period < reference.length) continue;

      expect({ seed, ...alignFrom(drawInteger(random, 1, period - 1)) }).toEqual({
        seed,
        ...alignFrom(0),
      });
    }
  });
});
