import {
  findAdjacentReviewItem,
  listReviewItems,
} from '../../../src/domain/proofreading/listReviewItems';
import { formatReadPosition } from '../../../src/domain/trace/readPosition';
import { buildTestTraceRecord } from '../../../test/traceBuilders';

function listLabels(options, flaggedIndexes = []) {
  const trace = buildTestTraceRecord({
    keptRange: { start: 0, end: options.calls.length },
    ...options,
  });
  const flags = flaggedIndexes.map(position => ({ position }));
  return listReviewItems(trace, flags).map(
    item => `${formatReadPosition(item.position)} ${item.reason}`,
  );
}

test('lists flags, ambiguous calls, low qualities and edits in order', () => {
  const edits = [
    { baseIndex: 3, insertionOffset: 1, originalBase: '-', newBase: 'A' },
    { baseIndex: 5, insertionOffset: 0, originalBase: 'C', newBase: '-' },
  ];
  expect(listLabels({ calls: 'ARGTAC', quals: [40, 40, 19, 20, 40, 40], edits }, [0])).toEqual([
    '1 flag',
    '2 ambiguous',
    '3 lowQuality',
    '4+1 edit',
    '6 edit',
  ]);
});

test('omits the trimmed ends', () => {
  expect(listLabels({ calls: 'NANAN', keptRange: { start: 1, end: 4 } })).toEqual(['3 ambiguous']);
});

test('lists a run of low qualities once, at its lowest', () => {
  expect(listLabels({ calls: 'ACGTAC', quals: [15, 8, 12, 40, 19, 40] })).toEqual([
    '2 lowQuality',
    '5 lowQuality',
  ]);
});

test('lists the mixed stretch once, at its start', () => {
  const options = { calls: 'ACGNAC', mixedStretch: { start: 2, end: 6 } };
  expect(listLabels(options, [0, 2, 4, 5])).toEqual(['1 flag', '3 mixedStretch']);
});

test('lists no low quality for a read without quality values', () => {
  expect(listLabels({ calls: 'ACGTAC', quals: 0 })).toEqual([]);
});

test.each([
  ['next', 'fwd', 20, 30],
  ['previous', 'fwd', 20, 10],
  ['next', 'rev', 20, 10],
  ['previous', 'rev', 25, 30],
  ['next', 'fwd', 30, 10],
  ['next', 'rev', 10, 30],
])('%s in the %s view goes from index %i to %i', (direction, orientation, baseIndex, expected) => {
  const items = [10, 20, 30].map(index => ({ position: { baseIndex: index, insertionOffset: 0 } }));
  const item = findAdjacentReviewItem(
    items,
    { baseIndex, insertionOffset: 0 },
    direction,
    orientation,
  );
  expect(item.position.baseIndex).toBe(expected);
});
