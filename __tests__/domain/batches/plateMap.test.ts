import { buildPlateMap, listWellsToRepeat } from '../../../src/domain/batches/plateMap';

function createTrace(well, fields = {}) {
  return { run: { well }, fileName: 'read.ab1', verdict: { kind: 'good' }, ...fields };
}

test.each([
  ['H12', 96],
  ['I1', 384],
  ['A13', 384],
])('puts well %s on a plate of %i', (well, expectedWellCount) => {
  const { rowCount, columnCount } = buildPlateMap([createTrace(well), createTrace('A1')]);
  expect(rowCount * columnCount).toBe(expectedWellCount);
});

test('takes the well from the file name when the run has none', () => {
  const plate = buildPlateMap([createTrace(undefined, { fileName: 's1_F1_C05.scf' })]);
  expect([...plate.traceByWell.keys()]).toEqual(['C05']);
});

test.each([
  ['a repeated well', 'A01'],
  ['an unknown well', undefined],
  ['a position outside any plate', 'Q30'],
])('gives no map with %s', (_description, well) => {
  expect(buildPlateMap([createTrace('A1'), createTrace(well)])).toBeNull();
});

test('lists the wells to repeat in plate order', () => {
  const traces = [
    createTrace('A10', { verdict: { kind: 'weak' } }),
    createTrace('A1'),
    createTrace('A2', { verdict: { kind: 'mixed' } }),
  ];
  expect(listWellsToRepeat(buildPlateMap(traces))).toEqual(['A02', 'A10']);
});
