import { createRandom, drawInteger } from '../../src/domain/sample/random';
import { getRangeLength } from '../../src/domain/sequence/indexRange';
import { keptRange } from '../../src/domain/trimming/keptRange';
import { readCorpusJson } from '../../test/corpus';
import { loadCorpusTrace } from '../../test/corpusTraces';
import { drawIndelMixture } from '../../test/drawIndelMixture';
import { judgeIndelMixture } from '../../test/judgeIndelMixture';
import { miscountCalls } from '../../test/miscountCalls';
import { getRunCount } from '../../test/propertyRuns';

/** The thresholds were chosen on mixtures from these sources, so the figure excludes them. */
const TUNING_SOURCE_PATTERN = /^traces\/(biopython|editr|sangeranalyseR|staden)\//;
/** In these files the signal or the calls are not an instrument's own. */
const EXCLUDED_TRAITS = ['derived', 'synthetic', 'hand-edited', 'damaged-but-readable'];
const MINIMUM_CLEAN_LENGTH = 300;
const MIXTURES_PER_TRACE = getRunCount(30, 300);
const FIRST_SEED = 980_000_000;
const TIMEOUT_MS = 1_800_000;

/** Lists the traces with a long stretch of about Q30 or better. */
function listCleanSources() {
  return readCorpusJson('manifest.json')
    .filter(({ file, outcome }) => outcome === 'read' && !TUNING_SOURCE_PATTERN.test(file))
    .filter(({ traits }) => !traits.some(trait => EXCLUDED_TRAITS.includes(trait)))
    .map(({ file }) => ({ path: file, ...loadCorpusTrace(file) }))
    .filter(({ trace }) => trace.hasQualities && !trace.mixedStretch)
    .map(({ path, trace, channels }) => ({
      path,
      signal: { ...trace, channels },
      cleanRange: keptRange(trace, { method: 'mott', limit: 0.001 }),
    }))
    .filter(({ cleanRange }) => getRangeLength(cleanRange) >= MINIMUM_CLEAN_LENGTH);
}

/** Misses or doubles one call, from 20 bases before the indel to 60 after it. */
function drawMiscountedMixture(random, source, cleanRange) {
  const mixture = drawIndelMixture(random, source, cleanRange);
  const start = mixture.breakpoint + drawInteger(random, -20, 60);
  const end = start + drawInteger(random, 1, 4);
  const signal =
    random() < 0.5
      ? miscountCalls(mixture.signal, { start, end }, 1)
      : miscountCalls(mixture.signal, { start, end: end + 1 }, -1);
  return { ...mixture, signal };
}

/** Returns the source and seed of each mixture, by outcome, and prints the counts. */
async function judgeMixtures(drawMixture: typeof drawIndelMixture) {
  const sources = listCleanSources();
  expect(sources.length).toBeGreaterThanOrEqual(10);
  const labelsByOutcome = {
    exact: [],
    likeliestInRange: [],
    elsewhereInRange: [],
    unresolved: [],
    wrongSize: [],
    wrongPosition: [],
  };
  for (const [sourceIndex, { path, signal, cleanRange }] of sources.entries()) {
    for (let mixtureIndex = 0; mixtureIndex < MIXTURES_PER_TRACE; mixtureIndex++) {
      const seed = FIRST_SEED + mixtureIndex * sources.length + sourceIndex;
      const mixture = drawMixture(createRandom(seed), signal, cleanRange);
      labelsByOutcome[await judgeIndelMixture(mixture)].push(`${path}, seed ${seed}`);
    }
  }
  const counts = Object.entries(labelsByOutcome).map(
    ([name, labels]) => `${labels.length} ${name}`,
  );
  process.stdout.write(`${drawMixture.name}, ${sources.length} traces: ${counts.join(', ')}\n`);
  return labelsByOutcome;
}

test(
  'at least 98% of seeded indels get their size and position, and none a wrong one',
  async () => {
    const outcomes = await judgeMixtures(drawIndelMixture);
    expect(outcomes).toMatchObject({ wrongSize: [], wrongPosition: [] });
    const correctCount = outcomes.exact.length + outcomes.likeliestInRange.length;
    const mixtureCount = Object.values(outcomes).flat().length;
    expect(correctCount / mixtureCount).toBeGreaterThanOrEqual(0.98);
    // A range for every indel would never be wrong.
    expect(outcomes.exact.length / mixtureCount).toBeGreaterThanOrEqual(0.85);
  },
  TIMEOUT_MS,
);

test(
  'a missed or doubled call near a seeded indel never gives a wrong size',
  async () => {
    expect((await judgeMixtures(drawMiscountedMixture)).wrongSize).toEqual([]);
  },
  TIMEOUT_MS,
);
