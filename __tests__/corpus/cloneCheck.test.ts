import { decodeReference } from '../../src/domain/reference/decodeReference';
import { checkAndJudge } from '../../test/cloneChecks';
import { readCorpusBytes } from '../../test/corpus';
import { loadCorpusTrace } from '../../test/corpusTraces';
import { rotateSequence } from '../../test/sequenceMutations';

const GUIDE_MAP_PATH = 'sangerseq_viewer/puc19_spec_2xu6grna.gb';

const loadReference = path => decodeReference(readCorpusBytes(`traces/${path}`))[0];
const loadTrace = path => loadCorpusTrace(`traces/${path}`).trace;

describe('the nine Pearl reads', () => {
  const traces = [1, 2, 3, 4, 5, 6, 7, 8, 9].map(number => loadTrace(`pearl/sample_${number}.abi`));
  const check = checkAndJudge(traces, loadReference('pearl/sample.fa'));

  test('establish T→A at 2,325', () => {
    expect(check.differences).toContainEqual(
      expect.objectContaining({ start: 2324, end: 2325, bases: 'A', status: 'established' }),
    );
  });

  test('leave both ends of the reference uncovered', () => {
    // Even untrimmed, the reads reach from 1,401 to 4,277 only.
    expect(check.uncoveredRanges[0].start).toBe(0);
    expect(check.uncoveredRanges[0].end).toBeGreaterThanOrEqual(1400);
    expect(check.uncoveredRanges.at(-1).start).toBeLessThanOrEqual(4277);
    expect(check.uncoveredRanges.at(-1).end).toBe(6594);
  });
});

describe.each([1, 2])('guide clone %i', cloneNumber => {
  const traces = [loadTrace(`sangerseq_viewer/Spec-2xU6gRNA-${cloneNumber}.ab1`)];
  const reference = loadReference(GUIDE_MAP_PATH);

  test.each(['gRNA-1', 'gRNA-2'])('differs from its map in %s', featureName => {
    const featureIndex = reference.features.findIndex(feature => feature.name === featureName);
    expect(checkAndJudge(traces, reference, featureIndex)).toMatchObject({
      verdict: 'differs',
      feature: { name: featureName },
    });
  });

  test.each([1400, 1502, 1514, 1700, 1852, 2291, 2320])(
    'has the same differences with the origin at %i',
    originIndex => {
      const listDifferences = shift => {
        const sequence = rotateSequence(reference.sequence, shift);
        return checkAndJudge(traces, { ...reference, sequence, features: [] })
          .differences.map(({ start, end, bases }) =>
            [(start + shift) % sequence.length, end - start, bases].join(),
          )
          .sort();
      };
      expect(listDifferences(originIndex)).toEqual(listDifferences(0));
    },
  );
});

test('a read with a heterozygous deletion is named with both alleles', () => {
  const { suspectReads } = checkAndJudge(
    [loadTrace('indigo/sample.abi')],
    loadReference('indigo/sample.fa'),
  );
  expect(suspectReads).toMatchObject([{ genotype: { split: { shift: -7 } } }]);
});

test('a read contradicts a missed call 9 bases before its own unaligned end', () => {
  const traces = ['F', 'R'].map(direction => loadTrace(`staden/000906_11c${direction}.scf`));
  const check = checkAndJudge(traces, loadReference('staden/HS14680.embl.fasta'));
  expect(check.differences).toMatchObject([
    { start: 2765, status: 'disputed' },
    { start: 2773, status: 'disputed' },
  ]);
});
