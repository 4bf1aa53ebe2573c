import { deleteTraces } from '../../../src/actions/library/deleteTraces';
import { generateSampleData } from '../../../src/actions/library/generateSampleData';
import { renameTrace } from '../../../src/actions/library/renameTrace';
import { buildPairFiles, drawTemplate } from '../../../test/buildPlate';
import {
  listLeftoverPaths,
  listLogDetails,
  listTraceNames,
  listTraces,
  runImport,
  runZipImport,
} from '../../../test/importActions';
import { startTestApp } from '../../../test/testDevice';

const FILES = buildPairFiles('s1', drawTemplate(1));

async function startWithBatch() {
  const app = await startTestApp();
  await runZipImport(app, FILES);
  return { app, traceIds: (await listTraces(app)).map(trace => trace.id) };
}

describe('renameTrace', () => {
  test('logs both names', async () => {
    const { app, traceIds } = await startWithBatch();
    await app.dispatch(renameTrace(traceIds[0], 'control_F'));
    expect(await listLogDetails(app, 'rename')).toEqual(['s1_F: renamed to control_F']);
  });

  test('keeps the file recognisable as a duplicate', async () => {
    const { app, traceIds } = await startWithBatch();
    await app.dispatch(renameTrace(traceIds[0], 'control_F'));
    expect((await runImport(app, [FILES[0]])).outcomes).toMatchObject([
      { status: 'duplicate', record: { name: 'control_F' } },
    ]);
  });
});

describe('deleteTraces', () => {
  test('removes the record and its file', async () => {
    const { app, traceIds } = await startWithBatch();
    await app.dispatch(deleteTraces([traceIds[0]]));
    expect([await listTraceNames(app), await listLeftoverPaths(app)]).toEqual([['s1_R'], []]);
  });

  test('logs each trace once when called twice', async () => {
    const { app, traceIds } = await startWithBatch();
    await Promise.all([app.dispatch(deleteTraces(traceIds)), app.dispatch(deleteTraces(traceIds))]);
    expect(await listLogDetails(app, 'delete')).toEqual(['Trace s1_F', 'Trace s1_R']);
  });

  test.each([
    [1, 1],
    [2, 0],
  ])('of %i of the 2 traces leaves %i batches', async (deletedCount, expectedBatchCount) => {
    const { app, traceIds } = await startWithBatch();
    await app.dispatch(deleteTraces(traceIds.slice(0, deletedCount)));
    expect(await app.readStores(stores => stores.batches.list())).toHaveLength(expectedBatchCount);
  });
});

describe('generateSampleData', () => {
  test('imports a pair marked as samples and saves its reference', async () => {
    const app = await startTestApp();
    await app.dispatch(generateSampleData(1));
    expect(await listTraces(app)).toMatchObject([
      { name: 'Sample_F', format: 'abif', isSample: true },
      { name: 'Sample_R', format: 'abif', isSample: true },
    ]);
    expect(await app.readStores(stores => stores.references.listSaved())).toHaveLength(1);
  });

  test('numbers a second set', async () => {
    const app = await startTestApp();
    await app.dispatch(generateSampleData(1));
    await app.dispatch(generateSampleData(2));
    expect(await listTraceNames(app)).toEqual([
      'Sample_F',
      'Sample_F (2)',
      'Sample_R',
      'Sample_R (2)',
    ]);
  });
});
