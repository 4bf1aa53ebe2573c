import { createRandom } from '../../src/domain/sample/random';
import { getRangeLength } from '../../src/domain/sequence/indexRange';
import { keptRange } from '../../src/domain/trimming/keptRange';
import { readCorpusJson } from '../../test/corpus';
import { loadCorpusTrace } from '../../test/corpusTraces';
import { drawIndelMixture } from '../../test/drawIndelMixture';
import { judgeIndelMixture } from '../../test/judgeIndelMixture';
import { getRunCount } from '../../test/propertyRuns';

/** The thresholds were chosen on mixtures from these sources, so the figure excludes them. */
const TUNING_SOURCE_PATTERN = /^traces\/(biopython|editr|sangeranalyseR|staden)\//;
/** In these files the signal or the calls are not an instrument's own. */
const EXCLUDED_TRAITS = ['derived', 'synthetic', 'hand-edited', 'damaged-but-readable'];
const MINIMUM_CLEAN_LENGTH = 300;
const MIXTURES_PER_TRACE = getRunCount(30, 300);
const FIRST_SEED = 970_000_000;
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

test(
  'at least 98% of seeded indels get their exact size and position, and none a wrong one',
  async () => {
    const sources = listCleanSources();
    const labelsByOutcome = { exact: [], approximate: [], unresolved: [], wrong: [] };
    for (const [sourceIndex, { path, signal, cleanRange }] of sources.entries()) {
      for (let mixtureIndex = 0; mixtureIndex < MIXTURES_PER_TRACE; mixtureIndex++) {
        const seed = FIRST_SEED + mixtureIndex * sources.length + sourceIndex;
        const mixture = drawIndelMixture(createRandom(seed), signal, cleanRange);
        labelsByOutcome[await judgeIndelMixture(mixture)].push(`${path}, seed ${seed}`);
      }
    }

    const counts = Object.entries(labelsByOutcome).map(
      ([name, labels]) => `${labels.length} ${name}`,
    );
    process.stdout.write(`Mixtures from ${sources.length} traces: ${counts.join(', ')}\n`);
    expect(sources.length).toBeGreaterThanOrEqual(10);
    expect(labelsByOutcome.wrong).toEqual([]);
    const mixtureCount = sources.length * MIXTURES_PER_TRACE;
    expect(labelsByOutcome.exact.length / mixtureCount).toBeGreaterThanOrEqual(0.98);
  },
  TIMEOUT_MS,
);
