import { alignOverlap } from '../../../src/domain/alignment/alignOverlap';
import { createRandom } from '../../../src/domain/sample/random';
import { runTaskSync } from '../../../src/domain/tasks/task';
import { ALIGNMENT_CASES } from '../../../test/alignmentCases';
import { alignByGotoh } from '../../../test/gotohOracle';
import { getRunCount } from '../../../test/propertyRuns';
import { drawItem } from '../../../test/sequenceMutations';

function overlapByGotoh(first, second) {
  const alignment = alignByGotoh(second, first, 'overlap');
  return {
    score: alignment.score,
    firstRange: { start: alignment.referenceStart, end: alignment.referenceEnd },
    secondRange: { start: alignment.readStart, end: alignment.readEnd },
    firstRow: alignment.referenceRow,
    secondRow: alignment.readRow,
  };
}

describe('alignOverlap', () => {
  test.each(Object.entries(ALIGNMENT_CASES))('equals plain Gotoh with %s', (_, drawCase) => {
    for (let seed = 0; seed < getRunCount(25, 1000); seed++) {
      const random = createRandom(seed);
      const { read, reference } = drawCase(random);
      const [first, second] = seed % 2 === 0 ? [reference, read] : [read, reference];
      const expected = overlapByGotoh(first, second);
      const minimumScore = drawItem(random, [1, 30, Math.max(1, expected.score)]);

      const overlap = runTaskSync(alignOverlap(first, second, minimumScore));

      expect({ seed, overlap }).toEqual({
        seed,
        overlap: expected.score >= minimumScore ? expected : null,
      });
    }
  });
});
