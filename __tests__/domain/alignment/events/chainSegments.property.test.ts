import { listAlignmentColumns } from '../../../../src/domain/alignment/alignmentColumns';
import { alignReadTask } from '../../../../src/domain/alignment/alignRead';
import { listChanges } from '../../../../src/domain/alignment/listChanges';
import { createRandom, drawInteger, drawSequence } from '../../../../src/domain/sample/random';
import { complementCode, reverseComplement } from '../../../../src/domain/sequence/iupac';
import { runTaskSync } from '../../../../src/domain/tasks/task';
import { ALIGNMENT_CASES, buildUniformRead } from '../../../../test/alignmentCases';
import { getRunCount } from '../../../../test/propertyRuns';
import {
  addDifferences,
  drawItem,
  spliceBases,
  substituteBase,
} from '../../../../test/sequenceMutations';

const SEEDS = Array.from({ length: getRunCount(12, 500) }, (_, seed) => seed);
const EVENT_INDEX = 500;

/** Aligns on the strand and the topology that `seed` selects. */
function alignBySeed(forwardBases, sequence, seed) {
  const bases = seed % 2 === 0 ? forwardBases : reverseComplement(forwardBases);
  const reference = { sequence, circular: seed % 4 >= 2 };
  return { bases, alignment: runTaskSync(alignReadTask(buildUniformRead(bases), reference)) };
}

/** Reads across a change at EVENT_INDEX, with 30 to 200 matching bases on each side. */
function alignAcrossEvent(seed, drawEvent) {
  const random = createRandom(seed);
  const reference = drawSequence(random, 4000);
  const { deletedCount = 0, inserted = '' } = drawEvent(random, reference);
  const bases = spliceBases(reference, EVENT_INDEX, deletedCount, inserted).slice(
    EVENT_INDEX - drawInteger(random, 30, 200),
    EVENT_INDEX + inserted.length + drawInteger(random, 30, 200),
  );
  return { reference, deletedCount, inserted, ...alignBySeed(bases, reference, seed) };
}

/** Returns the lowest index at which removing `length` bases has the effect it has at `index`. */
function findLeftmostIndex(sequence, index, length) {
  while (sequence[index - 1] === sequence[index + length - 1]) index--;
  return index;
}

describe('large events', () => {
  test('reports a deletion once, with its bases and its leftmost position', () => {
    for (const seed of SEEDS) {
      const { alignment, reference, deletedCount } = alignAcrossEvent(seed, random => ({
        deletedCount: drawInteger(random, 200, 3000),
      }));
      const index = findLeftmostIndex(reference, EVENT_INDEX, deletedCount);
      expect({ seed, ...alignment }).toMatchObject({
        seed,
        diffs: [],
        largeEvents: [
          {
            type: 'del',
            refPos: index + 1,
            ref: reference.slice(index, index + deletedCount),
            read: '-',
          },
        ],
        coverage: { status: 'full', alignedShare: 1 },
      });
    }
  });

  test('reports an insertion once, with its bases and its leftmost position', () => {
    for (const seed of SEEDS) {
      const { alignment, reference, inserted } = alignAcrossEvent(seed, random => ({
        inserted: drawSequence(random, drawInteger(random, 200, 500)),
      }));
      const clone = spliceBases(reference, EVENT_INDEX, 0, inserted);
      const index = findLeftmostIndex(clone, EVENT_INDEX, inserted.length);
      const read = clone.slice(index, index + inserted.length);
      expect({ seed, ...alignment }).toMatchObject({
        seed,
        diffs: [],
        largeEvents: [{ type: 'ins', refPos: index, read, isTandemDuplication: false }],
      });
    }
  });

  test('reports a tandem duplication as an insertion before the first copy', () => {
    for (const seed of SEEDS) {
      const { alignment, reference, inserted } = alignAcrossEvent(seed, (random, sequence) => {
        const unit = sequence.slice(EVENT_INDEX, EVENT_INDEX + drawInteger(random, 210, 350));
        return { deletedCount: unit.length, inserted: unit + unit };
      });
      const columnCount = inserted.length / 2;
      const refPos = findLeftmostIndex(reference, EVENT_INDEX, columnCount);
      expect({ seed, ...alignment }).toMatchObject({
        seed,
        diffs: [],
        largeEvents: [{ type: 'ins', refPos, columnCount, isTandemDuplication: true }],
      });
    }
  });

  test('gives the size of a duplication that the read starts and ends in', () => {
    for (const seed of SEEDS) {
      const reference = drawSequence(createRandom(seed), 2000);
      const { alignment } = alignBySeed(
        reference.slice(600, 900) + reference.slice(500, 750),
        reference,
        seed,
      );
      expect({ seed, ...alignment }).toMatchObject({
        seed,
        largeEvents: [{ type: 'ins', columnCount: 400, isTandemDuplication: true }],
      });
    }
  });

  test('reports a wrong insert between two matching flanks as a replacement', () => {
    for (const seed of SEEDS) {
      const { alignment, deletedCount, inserted } = alignAcrossEvent(seed, random => ({
        deletedCount: drawInteger(random, 700, 2000),
        inserted: drawSequence(random, drawInteger(random, 25, 450)),
      }));
      // A few bases at each end of the insert may match by chance.
      const isNear = (actual, expected) => Math.abs(actual - expected) <= 15;
      const changes = listChanges(alignment).map(({ type, refPos, ref, read }) => ({
        type,
        isAtExpectedPosition: isNear(refPos, EVENT_INDEX) && isNear(read.length, inserted.length),
        netLength: read.length - ref.length,
      }));
      expect({ seed, changes }).toEqual({
        seed,
        changes: [
          {
            type: 'replacement',
            isAtExpectedPosition: true,
            netLength: inserted.length - deletedCount,
          },
        ],
      });
    }
  });

  test('never lets a wrong insert of the expected length look clean', () => {
    for (const seed of SEEDS) {
      const { alignment, inserted } = alignAcrossEvent(seed, random => {
        const length = drawInteger(random, 20, 600);
        return { deletedCount: length, inserted: drawSequence(random, length) };
      });
      const changedCount = listChanges(alignment).reduce(
        (sum, change) => sum + change.columnCount,
        0,
      );
      expect(changedCount).toBeGreaterThan(inserted.length / 4);
    }
  });

  test.each([
    ['longer', 30],
    ['shorter', 2050],
  ])('ignores a fragment of the %s flank that recurs in a wrong insert', (_, fragmentStart) => {
    const random = createRandom(0);
    const reference = drawSequence(random, 3000);
    const fragment = reference.slice(fragmentStart, fragmentStart + 30);
    const insert = drawSequence(random, 35) + fragment + drawSequence(random, 150);
    const bases = reference.slice(0, 400) + insert + reference.slice(2000, 2100);
    expect(listChanges(alignBySeed(bases, reference, 0).alignment)).toMatchObject([
      { type: 'replacement', refPos: expect.closeTo(401, -1) },
    ]);
  });

  test('reports two deletions and a substitution between them', () => {
    for (const seed of SEEDS) {
      const random = createRandom(seed);
      const reference = drawSequence(random, 3000);
      const lengths = [0, 1, 2].map(() => drawInteger(random, 60, 200));
      const clone = substituteBase(reference, 1030);
      const parts = lengths.map((length, index) =>
        clone.slice(1000 * index, 1000 * index + length),
      );
      const { alignment } = alignBySeed(parts.join(''), reference, seed);
      expect({ seed, changes: listChanges(alignment) }).toMatchObject({
        seed,
        changes: [
          { type: 'del', columnCount: 1000 - lengths[0] },
          { type: 'sub', refPos: 1031 },
          { type: 'del', columnCount: 1000 - lengths[1] },
        ],
      });
    }
  });

  test('keeps the net size of a deletion in a read with 2% errors', () => {
    for (const seed of SEEDS) {
      const random = createRandom(seed);
      const reference = drawSequence(random, 3000);
      const bases = addDifferences(random, spliceBases(reference, 500, 1500).slice(300, 700), 0.02);
      const { largeEvents } = alignBySeed(bases, reference, seed).alignment;
      const sizeErrors = largeEvents.map(
        ({ ref, read }) => ref.length - read.replace('-', '').length - 1500,
      );
      expect({ seed, isNear: sizeErrors.map(error => Math.abs(error) <= 2) }).toEqual({
        seed,
        isNear: [true],
      });
    }
  });

  test('does not read a duplication as the loss of nearly all of a circle', () => {
    const reference = drawSequence(createRandom(0), 6000);
    const bases = reference.slice(1000, 1300) + reference.slice(500, 700);
    expect(alignBySeed(bases, reference, 2).alignment).toMatchObject({
      largeEvents: [],
      coverage: { status: 'partial' },
    });
  });

  test('leaves an inversion as a partial match', () => {
    const reference = drawSequence(createRandom(0), 2000);
    const bases = reference.slice(100, 400) + reverseComplement(reference.slice(800, 1000));
    expect(alignBySeed(bases, reference, 0).alignment).toMatchObject({
      largeEvents: [],
      coverage: { status: 'partial' },
    });
  });

  test('gives rows that spell the read and the reference, however the read is rearranged', () => {
    for (const seed of SEEDS) {
      const random = createRandom(seed);
      const { reference } = drawItem(random, Object.values(ALIGNMENT_CASES))(random);
      const parts = Array.from({ length: 4 }, () => {
        const start = drawInteger(random, 0, reference.length);
        return (
          reference.slice(start, start + 120) +
          drawSequence(random, drawItem(random, [0, 0, 3, 90]))
        );
      });
      const { alignment, bases } = alignBySeed(
        addDifferences(random, parts.join(''), 0.03),
        reference,
        seed,
      );
      if (!alignment) continue;

      const orient = alignment.orientation === 'fwd' ? code => code : complementCode;
      const columns = listAlignmentColumns(alignment);
      expect({ seed, ...alignment }).toMatchObject({
        seed,
        referenceRow: columns.map(column => reference[column.referenceIndex] ?? '-').join(''),
        readRow: columns.map(column => orient(bases[column.readIndex] ?? '-')).join(''),
      });
    }
  });
});
