import { encodeMasks } from '../../../../src/domain/alignment/baseMasks';
import { alignBand } from '../../../../src/domain/alignment/matrix/alignBand';
import { createScoreRows } from '../../../../src/domain/alignment/matrix/scoreRows';
import { createRandom } from '../../../../src/domain/sample/random';
import { runTaskSync } from '../../../../src/domain/tasks/task';
import { ALIGNMENT_CASES } from '../../../../test/alignmentCases';
import { getRunCount } from '../../../../test/propertyRuns';
import { drawItem } from '../../../../test/sequenceMutations';

describe('alignBand', () => {
  test.each(['local', 'overlap'])('finds the same %s path when it must recompute rows', mode => {
    for (let seed = 0; seed < getRunCount(60, 2000); seed++) {
      const random = createRandom(seed);
      const { read, reference } = drawItem(random, Object.values(ALIGNMENT_CASES))(random);
      const problem = {
        mode,
        readMasks: encodeMasks(read),
        referenceMasks: encodeMasks(reference),
        referenceRange: { start: 0, end: reference.length },
        diagonals: { start: -read.length, end: reference.length + 1 },
        minimumScore: drawItem(random, [1, 1 + read.length]),
        remainingBounds: new Int32Array(read.length + 1).map((_, row) => 2 * (read.length - row)),
      };
      const cellLimit = drawItem(random, [1, 500, 5000]);

      const path = runTaskSync(alignBand(problem, createScoreRows(read.length, cellLimit)));

      const expectedPath = runTaskSync(alignBand(problem, createScoreRows(read.length)));
      expect({ seed, path }).toEqual({ seed, path: expectedPath });
    }
  });
});
