import { buildGappedRows } from '../../../../src/domain/alignment/alignmentPath';
import { findBestPath } from '../../../../src/domain/alignment/search/findBestPath';
import { buildWordIndex } from '../../../../src/domain/alignment/search/wordIndex';
import { createRandom, drawInteger, drawSequence } from '../../../../src/domain/sample/random';
import { reverseComplement } from '../../../../src/domain/sequence/iupac';
import { runTaskSync } from '../../../../src/domain/tasks/task';
import { ALIGNMENT_CASES } from '../../../../test/alignmentCases';
import { alignBothStrandsByGotoh } from '../../../../test/gotohOracle';
import { getRunCount } from '../../../../test/propertyRuns';
import { addDifferences, drawItem, spliceBases } from '../../../../test/sequenceMutations';

function searchBothStrands(read, reference, minimumScore) {
  const strands = [read, reverseComplement(read)];
  const index = runTaskSync(buildWordIndex(reference));
  const range = { start: 0, end: reference.length };
  const path = runTaskSync(findBestPath(strands, { mode: 'local', index, range }, minimumScore));
  if (!path) return null;
  const { runs, strandIndex, ...scoreAndRanges } = path;
  const rows = buildGappedRows(
    runs,
    strands[strandIndex].slice(path.readStart, path.readEnd),
    reference.slice(path.referenceStart, path.referenceEnd),
  );
  return { ...scoreAndRanges, ...rows, orientation: strandIndex === 0 ? 'fwd' : 'rev' };
}

describe.each(Object.entries(ALIGNMENT_CASES))('findBestPath with %s', (_, drawCase) => {
  let cases;

  beforeAll(() => {
    cases = Array.from({ length: getRunCount(25, 1000) }, (_, seed) => {
      const { read: forwardRead, reference } = drawCase(createRandom(seed));
      const read = seed % 2 === 0 ? forwardRead : reverseComplement(forwardRead);
      return { seed, read, reference, expected: alignBothStrandsByGotoh(read, reference) };
    }).filter(({ expected }) => expected.score > 0);
  });

  test('equals plain Gotoh in score, strand and columns', () => {
    for (const { seed, read, reference, expected } of cases) {
      const path = searchBothStrands(read, reference, Math.min(20, expected.score));
      expect({ seed, ...path }).toEqual({ seed, ...expected });
    }
  });

  test('finds a path that scores exactly the minimum', () => {
    for (const { seed, read, reference, expected } of cases) {
      const path = searchBothStrands(read, reference, expected.score);
      expect({ seed, ...path }).toEqual({ seed, ...expected });
    }
  });

  test('finds nothing above the best score', () => {
    for (const { seed, read, reference, expected } of cases) {
      const path = searchBothStrands(read, reference, expected.score + 1);
      expect({ seed, path }).toEqual({ seed, path: null });
    }
  });
});

describe('findBestPath on a long reference', () => {
  test('equals plain Gotoh with the longest words of the index', () => {
    const padding = drawSequence(createRandom(0), 66_000);
    for (let seed = 0; seed < getRunCount(1, 40); seed++) {
      const random = createRandom(seed);
      const { read, reference: core } = drawItem(random, Object.values(ALIGNMENT_CASES))(random);
      const reference = spliceBases(padding, drawItem(random, [0, 30_000, 66_000]), 0, core);
      const expected = alignBothStrandsByGotoh(read, reference);
      const path = searchBothStrands(read, reference, Math.min(40, expected.score));
      expect({ seed, ...path }).toEqual({ seed, ...expected });
    }
  });

  test('equals plain Gotoh on a repeat that is searched in stripes', () => {
    for (let seed = 0; seed < getRunCount(2, 60); seed++) {
      const random = createRandom(seed);
      const reference = addDifferences(random, 'CA'.repeat(8500), 0.01);
      const start = drawInteger(random, 15_780, 15_920);
      const read = addDifferences(random, reference.slice(start, start + 150), 0.03);
      const expected = alignBothStrandsByGotoh(read, reference);
      expect({ seed, ...searchBothStrands(read, reference, 40) }).toEqual({ seed, ...expected });
    }
  });
});
