import { buildGappedRows } from '../../../../src/domain/alignment/alignmentPath';
import { findBestPath } from '../../../../src/domain/alignment/search/findBestPath';
import { buildWordIndex } from '../../../../src/domain/alignment/search/wordIndex';
import { createRandom } from '../../../../src/domain/sample/random';
import { reverseComplement } from '../../../../src/domain/sequence/iupac';
import { runTaskSync } from '../../../../src/domain/tasks/task';
import { ALIGNMENT_CASES } from '../../../../test/alignmentCases';
import { alignBothStrandsByGotoh } from '../../../../test/gotohOracle';
import { getRunCount } from '../../../../test/propertyRuns';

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

  it('equals plain Gotoh in score, strand and columns', () => {
    for (const { seed, read, reference, expected } of cases) {
      const path = searchBothStrands(read, reference, Math.min(20, expected.score));
      expect({ seed, ...path }).toEqual({ seed, ...expected });
    }
  });

  it('finds a path that scores exactly the minimum', () => {
    for (const { seed, read, reference, expected } of cases) {
      const path = searchBothStrands(read, reference, expected.score);
      expect({ seed, ...path }).toEqual({ seed, ...expected });
    }
  });

  it('finds nothing above the best score', () => {
    for (const { seed, read, reference, expected } of cases) {
      const path = searchBothStrands(read, reference, expected.score + 1);
      expect({ seed, path }).toEqual({ seed, path: null });
    }
  });
});
