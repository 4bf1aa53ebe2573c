import {
  buildScene,
  drawWholeScene,
  findApex,
  joinLabels,
  listLabels,
  listPathPoints,
} from '../../../test/chromatogramShapes';
import { buildTestTrace, TEST_PEAK_HEIGHT } from '../../../test/traceBuilders';

const EDITS = [
  { baseIndex: 1, insertionOffset: 0, originalBase: 'A', newBase: 'R', editedAt: 0 },
  { baseIndex: 3, insertionOffset: 1, originalBase: '-', newBase: 'T', editedAt: 0 },
  { baseIndex: 6, insertionOffset: 0, originalBase: 'T', newBase: '-', editedAt: 0 },
];

describe.each(['fwd', 'rev'] as const)('in orientation %s', orientation => {
  const drawTrace = (options, zoom = 1) =>
    drawWholeScene(buildScene(buildTestTrace(options), orientation), zoom);

  test.each([0.5, 1, 8])('each letter is above the apex of its own channel at zoom %d', zoom => {
    const shapes = drawTrace({ calls: 'GACT' }, zoom);

    expect(joinLabels(shapes, 'calls')).toBe(orientation === 'fwd' ? 'GACT' : 'AGTC');
    for (const { text, centerPx } of listLabels(shapes, 'calls')) {
      expect(Math.abs(findApex(shapes, text).x - centerPx)).toBeLessThan(1);
    }
  });

  test.each([
    ['changed-marks', 1],
    ['inserted-marks', 4],
    ['deleted-marks', 7],
  ])('the shape %s is drawn at letter %d of the file', (id, fileIndex) => {
    const shapes = drawTrace({ calls: 'AACCGGTT', edits: EDITS }, 4);

    const letter = listLabels(shapes, 'calls').at(
      orientation === 'fwd' ? fileIndex : -1 - fileIndex,
    );

    expect(Math.abs(listPathPoints(shapes, id)[0].x - letter.centerPx)).toBeLessThan(10);
  });

  test('a flag inside a mixed stretch is not drawn', () => {
    const mixedPeaks = [
      { position: 2, secondary: 'G' },
      { position: 8, secondary: 'T' },
    ];

    const shapes = drawTrace({
      calls: 'ACACACACACAC',
      mixedPeaks,
      mixedStretch: { start: 6, end: 12 },
    });

    expect(joinLabels(shapes, 'flag-codes')).toBe(orientation === 'fwd' ? 'R' : 'Y');
  });
});

test('an inserted base moves no number of the ruler', () => {
  const shapes = drawWholeScene(
    buildScene(buildTestTrace({ calls: 'AAACAAAAAGAA', edits: [EDITS[1]] })),
  );

  expect(listLabels(shapes, 'ruler')).toMatchObject([
    { text: '10', centerPx: listLabels(shapes, 'calls-G')[0].centerPx },
  ]);
});

test('a quality below 20 gets a bar of its own colour', () => {
  const shapes = drawWholeScene(
    buildScene(buildTestTrace({ calls: 'ACGT', quals: [40, 19, 20, 60] })),
  );

  expect(listPathPoints(shapes, 'low-quality-bars')).toHaveLength(1);
  expect(listPathPoints(shapes, 'quality-bars')).toHaveLength(3);
});

test('the least zoom draws a tick for each base instead of an illegible letter', () => {
  const shapes = drawWholeScene(buildScene(buildTestTrace({ calls: 'ACAGA' })), 0.25);

  expect(joinLabels(shapes, 'calls')).toBe('');
  expect(listPathPoints(shapes, 'calls-A')).toHaveLength(3);
});

test('zooming out does not lower a peak', () => {
  const scene = buildScene(buildTestTrace({ calls: 'CCAGG', samplesPerBase: 13 }));

  expect(findApex(drawWholeScene(scene, 0.25), 'A').y).toBe(
    findApex(drawWholeScene(scene, 8), 'A').y,
  );
});

describe('with a dye blob 25 times as tall as the peaks', () => {
  const calls = 'ACGT'.repeat(25);

  function buildBlobScene() {
    const { trace, channels } = buildTestTrace({ calls });
    channels.T.fill(25 * TEST_PEAK_HEIGHT, trace.peaks[60], trace.peaks[70]);
    const T = [...trace.peakHeights.T].fill(25 * TEST_PEAK_HEIGHT, 60, 70);
    return buildScene({ trace: { ...trace, peakHeights: { ...trace.peakHeights, T } }, channels });
  }

  test('the other peaks keep their height', () => {
    const cleanShapes = drawWholeScene(buildScene(buildTestTrace({ calls })));

    expect(findApex(drawWholeScene(buildBlobScene()), 'A').y).toBe(findApex(cleanShapes, 'A').y);
  });

  test('the blob is clipped below the letters', () => {
    const scene = buildBlobScene();

    expect(findApex(drawWholeScene(scene), 'T').y).toBe(scene.rows.curveTop);
  });
});
