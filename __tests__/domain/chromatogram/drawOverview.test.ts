import { drawOverview } from '../../../src/domain/chromatogram/drawOverview';
import { buildScene, listPathPoints } from '../../../test/chromatogramShapes';
import { buildTestTrace } from '../../../test/traceBuilders';

const TEST_TRACE = buildTestTrace({
  calls: 'AC'.repeat(50),
  keptRange: { start: 10, end: 80 },
  mixedPeaks: [
    { position: 20, secondary: 'G' },
    { position: 90, secondary: 'G' },
  ],
  edits: [{ baseIndex: 70, insertionOffset: 0, originalBase: 'A', newBase: 'N', editedAt: 0 }],
});

describe.each([
  { orientation: 'fwd', keptEdges: [40, 320], flagX: 80, editX: 280 },
  { orientation: 'rev', keptEdges: [80, 360], flagX: 316, editX: 116 },
] as const)('in orientation $orientation', ({ orientation, keptEdges, flagX, editX }) => {
  const { layout, flagCodes } = buildScene(TEST_TRACE, orientation);
  const shapes = drawOverview({ trace: TEST_TRACE.trace, layout, flagCodes }, 400, 34);
  const listXs = (id: string) => listPathPoints(shapes, id).map(point => point.x);

  test('the kept area spans the kept bases', () => {
    const xs = listXs('overview-kept');

    expect([Math.min(...xs), Math.max(...xs)]).toEqual(keptEdges);
  });

  test('only a kept flag is marked', () => {
    expect(listXs('overview-flags')).toEqual([expect.closeTo(flagX, -0.5)]);
  });

  test('an edit is marked', () => {
    expect(listXs('overview-edits')).toEqual([expect.closeTo(editX, -0.5)]);
  });
});
