import { getChromatogramLayout } from '../../../src/domain/chromatogram/chromatogramLayout';
import { findLetter } from '../../../src/domain/chromatogram/layoutQueries';
import { findNearestCallBoundary, moveTrimEdge } from '../../../src/domain/chromatogram/trimEdges';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

test.each([
  { orientation: 'fwd', offset: -0.2, expectedBoundary: 3 },
  { orientation: 'fwd', offset: 0.2, expectedBoundary: 4 },
  { orientation: 'fwd', offset: 50, expectedBoundary: 8 },
  { orientation: 'rev', offset: -0.2, expectedBoundary: 4 },
  { orientation: 'rev', offset: 50, expectedBoundary: 0 },
] as const)(
  'a $orientation drop $offset units from call 3 snaps to boundary $expectedBoundary',
  ({ orientation, offset, expectedBoundary }) => {
    const layout = getChromatogramLayout(buildTestTraceRecord({ calls: 'ACGTACGT' }), orientation);
    const { x } = findLetter(layout, { baseIndex: 3, insertionOffset: 0 });

    expect(findNearestCallBoundary(layout, x + offset)).toBe(expectedBoundary);
  },
);

test.each([
  ['start', 90, { start: 19, end: 20 }],
  ['start', -1, { start: 0, end: 20 }],
  ['end', 2, { start: 10, end: 11 }],
  ['end', 101, { start: 10, end: 100 }],
] as const)('moving the %s edge to %d gives %j', (edge, boundary, expectedRange) => {
  expect(moveTrimEdge({ start: 10, end: 20 }, edge, boundary, 100)).toEqual(expectedRange);
});
