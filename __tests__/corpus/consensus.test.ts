import { alignRead } from '../../src/domain/alignment/alignRead';
import { buildConsensus } from '../../src/domain/consensus/buildConsensus';
import { getKeptRead } from '../../src/domain/trace/getKeptRead';
import { readCorpusJson, readCorpusSequence } from '../../test/corpus';
import { loadCorpusTrace } from '../../test/corpusTraces';

const workflows = readCorpusJson('workflows.json');
const pairs = workflows.filter(workflow => workflow.kind === 'pair');

const loadRead = path => getKeptRead(loadCorpusTrace(path).trace, 0.33);
const mergeFiles = (forward, reverse) => buildConsensus(loadRead(forward), loadRead(reverse), 10);
const findPair = text => pairs.find(pair => pair.forward.includes(text));

test('13 of the 14 pairs merge, and the Dunedin reads do not overlap', () => {
  expect(pairs).toHaveLength(14);
  expect(pairs.map(({ forward, reverse }) => mergeFiles(forward, reverse).status)).toEqual(
    pairs.map(pair => (pair === findPair('Dunedin') ? 'noOverlap' : 'merged')),
  );
});

test('true pairs stay well inside the limits for different samples', () => {
  for (const { forward, reverse } of pairs.filter(pair => pair !== findPair('Dunedin'))) {
    const { compatibleShare, confidentMismatchCount } = mergeFiles(forward, reverse);
    expect(compatibleShare).toBeGreaterThan(0.97);
    expect(confidentMismatchCount).toBeLessThanOrEqual(2);
  }
});

test.each([
  ['3sm1', '3sm3'],
  ['3sm3', '3sm1'],
])('the forward read of %s and the reverse read of %s are different samples', (first, second) => {
  expect(mergeFiles(findPair(first).forward, findPair(second).reverse).status).toBe(
    'differentSamples',
  );
});

test('two forward reads of one amplicon are from the same strand', () => {
  expect(mergeFiles(findPair('000465').forward, findPair('000906').forward).status).toBe(
    'sameStrand',
  );
});

test('reads of different genes do not overlap', () => {
  const genePairs = ['000465', 'A_forward', 'abcZ', 'ACHLO006', 'control', '3sm1'].map(findPair);
  const statuses = genePairs.flatMap(first =>
    genePairs
      .filter(second => second !== first)
      .map(second => mergeFiles(first.forward, second.reverse).status),
  );
  expect(statuses).toEqual(Array(30).fill('noOverlap'));
});

describe.each(['000465', '000555'])('BRCA1 sample %s', sampleName => {
  const { forward, reverse } = findPair(sampleName);
  const workflow = workflows.find(candidate => candidate.reads?.includes(forward));
  const reference = readCorpusSequence(workflow.reference);
  const publishedPositions = workflow.published.variants
    .filter(variant => variant.call === 'Y' && variant.evidence === 'double stranded')
    .map(variant => variant.refPos);

  async function expectYAtPublishedPositions(read) {
    const { diffs } = await alignRead(read, reference);
    const codes = publishedPositions.map(
      refPos => diffs.find(diff => diff.refPos === refPos)?.read,
    );
    expect(codes).toEqual(['Y', 'Y']);
  }

  test.each([forward, reverse])('%s is flagged at both published heterozygous sites', path => {
    const { bases, quals, origins } = loadRead(path);
    const suggestedBases = origins.map((origin, index) => origin.flag?.iupac ?? bases[index]);
    return expectYAtPublishedPositions({ bases: suggestedBases.join(''), quals });
  });

  test('the consensus has Y at both', () => {
    const { sequence, quals } = mergeFiles(forward, reverse);
    return expectYAtPublishedPositions({ bases: sequence, quals });
  });
});

test.each(['000256', '000906'])('homozygous BRCA1 sample %s has no two-peak column', sampleName => {
  const { forward, reverse } = findPair(sampleName);
  const rules = mergeFiles(forward, reverse).conflicts.map(conflict => conflict.rule);
  expect(rules).not.toContain('bothMixed');
});
