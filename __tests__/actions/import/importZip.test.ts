import { StorageFullError } from '../../../src/domain/userError';
import { importsCancelled, selectImportProgress } from '../../../src/state/importSlice';
import { buildPlateFiles, drawTemplate } from '../../../test/buildPlate';
import {
  listLeftoverPaths,
  listLogDetails,
  listTraceNames,
  listTraces,
  runImport,
  runZipImport,
} from '../../../test/importActions';
import { startTestApp } from '../../../test/testDevice';
import { buildScfBytes } from '../../../test/traceBuilders';

const FILES = buildPlateFiles([drawTemplate(1), drawTemplate(2)]);
const [ABIF_BYTES, OTHER_ABIF_BYTES] = FILES.map(file => file.bytes);
const SCF_BYTES = buildScfBytes({ calls: drawTemplate(1) });
const TEXT_BYTES = Buffer.from('>read\nACGT\n');

let app;
beforeEach(async () => {
  app = await startTestApp();
});

function importEntries(bytesByName) {
  return runZipImport(
    app,
    Object.entries(bytesByName).map(([name, bytes]) => ({ name, bytes })),
  );
}

function cancelAtLabel(label) {
  const unsubscribe = app.store.subscribe(() => {
    if (selectImportProgress(app.store.getState())?.label !== label) return;
    unsubscribe();
    app.dispatch(importsCancelled());
  });
}

async function listBatchIds() {
  return (await listTraces(app)).map(trace => trace.batchId);
}

test('puts every trace in a batch named after the zip', async () => {
  const { batches } = await runZipImport(app, FILES);
  expect(batches).toMatchObject([{ name: 'plate7' }]);
  expect(await listBatchIds()).toEqual(Array(4).fill(batches[0].id));
});

test('adds a duplicate without a batch to the batch of the zip', async () => {
  await runImport(app, [FILES[0]]);
  const { batches } = await runZipImport(app, FILES);
  expect(await listBatchIds()).toEqual(Array(4).fill(batches[0].id));
});

test('leaves a duplicate in its own batch', async () => {
  const { batches } = await runZipImport(app, FILES);
  await runZipImport(app, [FILES[0]]);
  expect(await listBatchIds()).toEqual(Array(4).fill(batches[0].id));
});

test('logs each trace, each failure and the counts', async () => {
  await importEntries({ 'a.ab1': ABIF_BYTES, 'b.ab1': Buffer.alloc(0), 'a.seq': TEXT_BYTES });
  expect(await listLogDetails(app, 'import')).toEqual([
    'a.ab1: ABIF, 400 bases, batch plate7',
    'plate7.zip: b.ab1 failed. Not a readable ABIF or SCF file. The file is empty.',
    'plate7.zip: 1 trace imported, 1 failed, 1 skipped',
  ]);
});

test('does not use an entry name as a path, and deletes its copy of the zip', async () => {
  await importEntries({ '../../outside.ab1': ABIF_BYTES });
  expect([await listTraceNames(app), await listLeftoverPaths(app)]).toEqual([['outside'], []]);
});

test.each(['report.PDF', 'a.seq', 'a.phd.1', '__MACOSX/run/a.ab1', 'run/._a.ab1', 'README'])(
  'skips %s',
  async name => {
    const { outcomes } = await importEntries({ [name]: TEXT_BYTES, 'run/a.ab1': ABIF_BYTES });
    expect(outcomes).toMatchObject([
      { status: 'skipped', fileName: name },
      { record: { name: 'a' } },
    ]);
  },
);

test('imports a trace without an extension', async () => {
  await importEntries({ 's1.27F.1042.A01': SCF_BYTES });
  expect(await listTraceNames(app)).toEqual(['s1.27F.1042.A01']);
});

describe('entries with the same name', () => {
  test.each([
    ['a.scf', 'a.ab1'],
    ['scf/a.scf', 'chromatograms/a.ab1'],
  ])('takes the ABIF of %s and %s', async (scfName, abifName) => {
    await importEntries({ [scfName]: SCF_BYTES, [abifName]: ABIF_BYTES });
    expect(await listTraces(app)).toMatchObject([{ name: 'a', format: 'abif' }]);
  });

  test('takes the SCF when the ABIF is unreadable', async () => {
    await importEntries({ 'a.ab1': ABIF_BYTES.subarray(0, 99), 'a.scf': SCF_BYTES });
    expect(await listTraces(app)).toMatchObject([{ name: 'a', fileName: 'a.scf' }]);
  });

  test('appends the directory to tell different reads apart', async () => {
    await importEntries({
      'order/p1/ab1/a.ab1': ABIF_BYTES,
      'order/p1/scf/a.scf': SCF_BYTES,
      'order/p2/a.ab1': OTHER_ABIF_BYTES,
    });
    expect(await listTraceNames(app)).toEqual(['a (p1 ab1)', 'a (p2)']);
  });
});

describe('failures', () => {
  test.each([
    ['Protected by a password', { isEncrypted: true }],
    ['Damaged inside the zip', { declaredCrc: 1 }],
    ['This file is too large', { declaredLength: 21 * 1024 ** 2 }],
    ['A zip inside a zip', { name: 'inner.zip' }],
  ])('continues after "%s"', async (message, fields) => {
    const { outcomes } = await runZipImport(app, [{ ...FILES[0], ...fields }, FILES[1]]);
    expect(outcomes).toMatchObject([{ error: { message } }, { status: 'imported' }]);
  });

  test('creates no batch when every entry fails', async () => {
    await importEntries({ 'a.ab1': TEXT_BYTES });
    expect(await app.readStores(stores => stores.batches.list())).toEqual([]);
  });

  test.each([
    ['This zip holds no traces', { 'report.pdf': TEXT_BYTES }],
    ['This zip holds no traces', {}],
    ['This is a Dyeline backup', { 'dyeline-backup.json': TEXT_BYTES, 'a.ab1': ABIF_BYTES }],
  ])('refuses the whole zip with "%s"', async (message, bytesByName) => {
    expect((await importEntries(bytesByName)).outcomes).toMatchObject([{ error: { message } }]);
  });

  test('refuses a zip that declares more than 2 GB before importing anything', async () => {
    const largeEntry = { name: 'b.ab1', bytes: TEXT_BYTES, declaredLength: 20 * 1024 ** 2 };
    const { outcomes } = await runZipImport(app, [FILES[0], ...Array(103).fill(largeEntry)]);
    expect(outcomes).toMatchObject([{ error: { detail: 'It unpacks to more than 2 GB.' } }]);
  });

  test('stops at a full disk and counts the remaining entries', async () => {
    const { files } = app.device.services;
    const { writeBytes } = files;
    jest
      .spyOn(files, 'writeBytes')
      .mockImplementationOnce(writeBytes)
      .mockRejectedValue(new StorageFullError());
    expect(await runZipImport(app, FILES)).toMatchObject({
      outcomes: [{ error: { message: 'Not enough storage space' } }],
      unprocessedCount: 3,
    });
  });
});

describe('cancellation', () => {
  beforeEach(async () => {
    cancelAtLabel('Importing trace 2 of 4');
    await runZipImport(app, FILES);
  });

  test('keeps the finished traces and nothing else', async () => {
    expect([await listTraceNames(app), await listLeftoverPaths(app)]).toEqual([
      ['iso1_27F_A01'],
      [],
    ]);
  });

  test('completes the same batch when the zip is imported again', async () => {
    const [batchId] = await listBatchIds();
    await runZipImport(app, FILES);
    expect(await listBatchIds()).toEqual(Array(4).fill(batchId));
  });
});
