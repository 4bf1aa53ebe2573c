import { alignOverlap } from '../../../src/domain/alignment/alignOverlap';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { runTaskSync } from '../../../src/domain/tasks/task';
import { substituteBase } from '../../../test/sequenceMutations';

const SOURCE = drawSequence(createRandom(3), 600);

const findOverlap = (first, second) => runTaskSync(alignOverlap(first, second, 30));

describe('alignOverlap', () => {
  test.each([
    ['overhangs on the right', 250, 400, { start: 150, end: 200 }, { start: 0, end: 50 }],
    ['overhangs on the left', 0, 150, { start: 0, end: 50 }, { start: 100, end: 150 }],
    ['lies inside the first', 150, 200, { start: 50, end: 100 }, { start: 0, end: 50 }],
    ['contains the first', 0, 400, { start: 0, end: 200 }, { start: 100, end: 300 }],
  ])('finds a second sequence that %s', (_, start, end, firstRange, secondRange) => {
    const overlap = findOverlap(SOURCE.slice(100, 300), SOURCE.slice(start, end));
    expect(overlap).toMatchObject({ firstRange, secondRange });
  });

  test('keeps a mismatch in the last column, which a local alignment would clip', () => {
    const overlap = findOverlap(substituteBase(SOURCE.slice(0, 100), 99), SOURCE.slice(50, 200));
    expect(overlap).toMatchObject({ score: 95, firstRange: { start: 50, end: 100 } });
  });

  test('ignores a match in the middle of both sequences', () => {
    const second = SOURCE.slice(300, 450) + SOURCE.slice(130, 160) + SOURCE.slice(450);
    expect(findOverlap(SOURCE.slice(0, 300), second)).toBeNull();
  });

  test.each([
    ['first', '', SOURCE],
    ['second', SOURCE, ''],
  ])('finds nothing when the %s sequence is empty', (_, first, second) => {
    expect(findOverlap(first, second)).toBeNull();
  });
});
