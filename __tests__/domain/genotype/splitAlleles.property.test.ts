import { splitAlleles } from '../../../src/domain/genotype/splitAlleles';
import { createRandom, drawInteger, drawSequence } from '../../../src/domain/sample/random';
import { simulateRun } from '../../../src/domain/sample/simulateRun';
import { isBase } from '../../../src/domain/sequence/iupac';
import { drawIndelMixture } from '../../../test/drawIndelMixture';
import { judgeIndelMixture } from '../../../test/judgeIndelMixture';
import { getRunCount } from '../../../test/propertyRuns';
import { drawItem, spliceBases } from '../../../test/sequenceMutations';
import { simulateMixedRead } from '../../../test/simulateMixedRead';

const SEEDS = Array.from({ length: getRunCount(50, 2000) }, (_, seed) => seed);
const TIMEOUT_MS = 600_000;

async function expectReliableOutcomes(judgeSeed: (seed: number) => Promise<string>) {
  const outcomes = [];
  for (const seed of SEEDS) outcomes.push(await judgeSeed(seed));
  expect(SEEDS.filter(seed => outcomes[seed].startsWith('wrong'))).toEqual([]);
  const correctCount = outcomes.filter(outcome =>
    ['exact', 'likeliestInRange'].includes(outcome),
  ).length;
  expect(correctCount / SEEDS.length).toBeGreaterThanOrEqual(0.98);
}

function judgeHeterozygousIndel(seed: number) {
  const random = createRandom(seed);
  const source = simulateRun(random, [...drawSequence(random, 500)].filter(isBase), new Map());
  return judgeIndelMixture(drawIndelMixture(random, source, { start: 40, end: 440 }));
}

async function judgeTwoIndels(seed: number) {
  const random = createRandom(seed);
  const reference = drawSequence(random, 450);
  const shifts = [drawInteger(random, 1, 10), drawInteger(random, 11, 30)].map(
    length => length * drawItem(random, [-1, 1]),
  );
  const alleles = shifts.map(shift => {
    const insertedBases = drawSequence(random, Math.max(0, shift));
    return spliceBases(
      reference,
      drawInteger(random, 150, 165),
      Math.max(0, -shift),
      insertedBases,
    );
  });
  const split = await splitAlleles(simulateMixedRead(alleles), reference);
  if (!split) return 'unresolved';
  return split.alleles.every((allele, index) => allele.shift === shifts[index])
    ? 'exact'
    : 'wrongSize';
}

test(
  'sizes and locates a random heterozygous indel',
  () => expectReliableOutcomes(judgeHeterozygousIndel),
  TIMEOUT_MS,
);

test(
  'sizes a random indel in each allele',
  () => expectReliableOutcomes(judgeTwoIndels),
  TIMEOUT_MS,
);
