import { runAlignment } from '../../src/actions/alignment/runAlignment';
import { runCloneCheck } from '../../src/actions/cloneCheck/runCloneCheck';
import { importFiles } from '../../src/actions/import/importFiles';
import { deleteTraces } from '../../src/actions/library/deleteTraces';
import { editBase } from '../../src/actions/trace/editBases';
import { isOutOfDate } from '../../src/domain/results/savedResult';
import { TaskCancelledError } from '../../src/domain/tasks/task';
import { ALL_ROWS } from '../../src/storage/sql';
import { assertLibraryIsConsistent, dumpLibrary } from '../../test/libraryState';
import { buildBaseInput, buildPairZip, SAMPLE } from '../../test/populatedLibrary';
import { startTestApp } from '../../test/testDevice';

const CHOICE = { reference: SAMPLE.reference, shouldSave: false };

let app;
let traceId;

const importFile = file => app.dispatch(importFiles([app.device.createExternalFile(file)]));
const alignTrace = (options?) =>
  app.dispatch(runAlignment({ kind: 'trace', id: traceId }, CHOICE, options));
const editTrace = baseIndex => app.dispatch(editBase(traceId, buildBaseInput(baseIndex, 'N')));
const listTraceIds = () =>
  app.readStores(({ traceSummaries }) => traceSummaries.listIds({}, 'name'));
const listResults = storeName => app.readStores(stores => stores[storeName].list({}, ALL_ROWS));

beforeEach(async () => {
  app = await startTestApp();
  await importFile(SAMPLE.forward);
  [traceId] = await listTraceIds();
});

test('concurrent imports of one read, alone and in a zip, store it once', async () => {
  const files = [SAMPLE.reverse, buildPairZip('plate.zip', SAMPLE), SAMPLE.reverse];
  await Promise.all(files.map(importFile));
  expect(await listTraceIds()).toHaveLength(2);
  await assertLibraryIsConsistent(app);
});

test('concurrent edits of different bases are both stored', async () => {
  await Promise.all([100, 200].map(editTrace));
  const { edits } = await app.readStores(({ traces }) => traces.get(traceId));
  expect(edits).toMatchObject([{ baseIndex: 100 }, { baseIndex: 200 }]);
});

test('concurrent alignments to one reference leave one record', async () => {
  await Promise.all([alignTrace(), alignTrace()]);
  expect(await listResults('alignments')).toHaveLength(1);
});

test('deleting a trace while it aligns leaves no alignment', async () => {
  await Promise.allSettled([alignTrace(), app.dispatch(deleteTraces([traceId]))]);
  expect(await listResults('alignments')).toEqual([]);
  await assertLibraryIsConsistent(app);
});

test('deleting a trace while it is checked leaves no check', async () => {
  const check = app.dispatch(runCloneCheck({ traceIds: [traceId], choice: CHOICE }));
  await Promise.allSettled([check, app.dispatch(deleteTraces([traceId]))]);
  expect(await listResults('cloneChecks')).toEqual([]);
});

test('editing a trace while it aligns marks the alignment as out of date', async () => {
  await Promise.all([alignTrace(), editTrace(100)]);
  expect((await listResults('alignments')).map(isOutOfDate)).toEqual([true]);
});

test('cancelling an alignment stores and logs nothing', async () => {
  const expectedState = await dumpLibrary(app.device);
  const controller = new AbortController();
  const alignment = alignTrace({ signal: controller.signal });
  controller.abort();
  await expect(alignment).rejects.toThrow(TaskCancelledError);
  expect(await dumpLibrary(app.device)).toEqual(expectedState);
});
