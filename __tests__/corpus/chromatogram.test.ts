import {
  buildScene,
  drawWholeScene,
  listLabels,
  listOverlappingLabels,
} from '../../test/chromatogramShapes';
import { listReadableCorpusPaths, loadCorpusTrace } from '../../test/corpusTraces';

/** Its peak positions step back by hundreds of samples. */
const DISORDERED_PATH = 'traces/bioperl/13-pilE-F.scf';

const loadedTraces = listReadableCorpusPaths().map(path => ({ path, ...loadCorpusTrace(path) }));

test.each(loadedTraces)('$path shows every call without an overlap', loaded => {
  const shapes = drawWholeScene(buildScene(loaded, 'rev'), 0.5);

  expect(listLabels(shapes, 'calls')).toHaveLength(loaded.trace.calls.length);
  expect(listOverlappingLabels(shapes, 'calls')).toEqual([]);
});

test.each(loadedTraces.filter(({ path }) => path !== DISORDERED_PATH))(
  '$path has each kept letter within a third of a base of its peak',
  ({ trace, channels }) => {
    const { letters, samplesPerUnit } = buildScene({ trace, channels }).layout;

    const displacedLetters = letters
      .slice(trace.keptRange.start, trace.keptRange.end)
      .filter(({ x, baseIndex }) => Math.abs(x - trace.peaks[baseIndex] / samplesPerUnit) > 1 / 3);

    expect(displacedLetters).toEqual([]);
  },
);

test.each(loadedTraces.filter(({ trace }) => trace.keptRange.end > trace.keptRange.start))(
  '$path draws its median kept peak neither flattened nor clipped',
  ({ trace, channels }) => {
    const { referenceHeight } = buildScene({ trace, channels }).signal;
    const { A, C, G, T } = trace.peakHeights;
    const heights = A.map((_, index) => Math.max(A[index], C[index], G[index], T[index]))
      .slice(trace.keptRange.start, trace.keptRange.end)
      .sort((first, second) => first - second);

    const relativeHeight = heights[heights.length >> 1] / referenceHeight;

    expect(relativeHeight).toBeGreaterThan(0.4);
    expect(relativeHeight).toBeLessThan(1.6);
  },
);
