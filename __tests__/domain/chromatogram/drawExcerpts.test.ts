import { drawColumnExcerpt, drawFocusExcerpt } from '../../../src/domain/chromatogram/drawExcerpts';
import { findApex, joinLabels, listLabels, listPathPoints } from '../../../test/chromatogramShapes';
import { buildTestTrace } from '../../../test/traceBuilders';

const { trace, channels } = buildTestTrace({ calls: 'CCCCCCCCCGACCCCCCCCCCCC' });
const FRAME = { trace, channels, orientation: 'fwd', widthPx: 100, heightPx: 120 } as const;

function listColumns(...baseIndexes: (number | null)[]) {
  return baseIndexes.map(baseIndex =>
    baseIndex === null ? null : { baseIndex, insertionOffset: 0 },
  );
}

test.each([
  ['fwd', 'A'],
  ['rev', 'T'],
] as const)('a %s focus excerpt has the focused peak in the middle', (orientation, base) => {
  const shapes = drawFocusExcerpt(
    { ...FRAME, orientation, widthPx: 360 },
    { baseIndex: 10, insertionOffset: 0 },
  );

  expect(findApex(shapes, base).x).toBeCloseTo(180);
});

test.each([
  { orientation: 'fwd', columns: listColumns(8, 9, null, 10, 11), leftBase: 'G', rightBase: 'A' },
  { orientation: 'rev', columns: listColumns(11, 10, null, 9, 8), leftBase: 'T', rightBase: 'C' },
] as const)(
  '$orientation peaks are centred in their columns on both sides of a gap',
  ({ orientation, columns, leftBase, rightBase }) => {
    const shapes = drawColumnExcerpt({ ...FRAME, orientation }, { columns });

    expect([findApex(shapes, leftBase).x, findApex(shapes, rightBase).x]).toEqual([30, 70]);
  },
);

test('only a gap between two bases gets a dash', () => {
  const shapes = drawColumnExcerpt(FRAME, { columns: listColumns(null, 0, null, 1, 2) });

  expect(listPathPoints(shapes, 'gaps')).toMatchObject([{ x: 46 }]);
});

test('the signal of a long skipped stretch is not compressed between two columns', () => {
  const shapes = drawColumnExcerpt(FRAME, { columns: listColumns(1, 2, 18, 19, 20) });

  expect(new Set(listPathPoints(shapes, 'curve-A').map(point => point.y)).size).toBe(1);
});

test('a column whose inserted base has been removed stays empty', () => {
  const columns = [...listColumns(9), { baseIndex: 9, insertionOffset: 1 }, ...listColumns(10)];

  expect(joinLabels(drawColumnExcerpt(FRAME, { columns }), 'calls')).toBe('GA');
});

test('columns that the read does not reach draw nothing', () => {
  const shapes = drawColumnExcerpt(FRAME, { columns: listColumns(null, null) });

  expect([...listLabels(shapes, 'calls'), ...listPathPoints(shapes, 'curve-C')]).toEqual([]);
});
