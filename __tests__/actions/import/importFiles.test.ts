import { importFiles } from '../../../src/actions/import/importFiles';
import { updateSettings } from '../../../src/actions/settings/updateSettings';
import { MAXIMUM_TRACE_BYTES } from '../../../src/domain/formats/traceLimits';
import { importsCancelled, selectImportReport } from '../../../src/state/importSlice';
import { buildReadFile, drawTemplate } from '../../../test/buildPlate';
import {
  listLeftoverPaths,
  listLogDetails,
  listTraceNames,
  listTraces,
  runImport,
} from '../../../test/importActions';
import { startTestApp } from '../../../test/testDevice';

const FILE = buildReadFile('clone1', drawTemplate(1));
const OTHER_FILE = buildReadFile('clone2', drawTemplate(2));
const TRUNCATED_FILE = { name: 'cut.ab1', bytes: FILE.bytes.subarray(0, 500) };
const FASTA_BYTES = Buffer.from(`>pX\n${drawTemplate(3)}\n`);

let app;
beforeEach(async () => {
  app = await startTestApp();
});

function createExternalFile(overrides, file = FILE) {
  return { ...app.device.createExternalFile(file), ...overrides };
}

function listStatuses(report) {
  return report.outcomes.map(outcome => outcome.status);
}

async function getOnlyTrace() {
  const [{ id }] = await listTraces(app);
  return app.readStores(stores => stores.traces.get(id));
}

describe('a valid file', () => {
  test('is stored unchanged', async () => {
    await runImport(app, [FILE]);
    const location = { area: 'data', path: (await getOnlyTrace()).sourceFile };
    expect(Buffer.compare(await app.device.services.files.readBytes(location), FILE.bytes)).toBe(0);
  });

  test('is logged', async () => {
    await runImport(app, [FILE]);
    expect(await listLogDetails(app, 'import')).toEqual(['clone1.ab1: ABIF, 600 bases']);
  });

  test('gets the default trim from the settings', async () => {
    await app.dispatch(updateSettings({ trimMethod: 'window', windowSize: 15 }));
    await runImport(app, [FILE]);
    expect((await getOnlyTrace()).trim).toEqual({
      method: 'window',
      windowSize: 15,
      minimumMeanQ: 20,
    });
  });

  test.each([
    ['Sample 545', 'Sample 545'],
    ['s1.27F.1042.A01.AB1', 's1.27F.1042.A01'],
    ['two\nlines.ab1', 'two lines'],
    ['.ab1', 'Untitled'],
    ['misnamed.fasta', 'misnamed.fasta'],
  ])('named %j becomes the trace %j', async (fileName, expectedName) => {
    await runImport(app, [{ ...FILE, name: fileName }]);
    expect(await listTraceNames(app)).toEqual([expectedName]);
  });
});

describe('duplicates', () => {
  test('refuses the same name and bytes, and identifies the existing trace', async () => {
    await runImport(app, [FILE]);
    const { outcomes } = await runImport(app, [FILE]);
    expect(outcomes).toMatchObject([
      { status: 'duplicate', record: { id: (await getOnlyTrace()).id } },
    ]);
  });

  test.each([
    ['name', { ...FILE, name: 'copy.ab1' }],
    ['content', { ...OTHER_FILE, name: FILE.name }],
  ])('accepts a file with another %s', async (_difference, file) => {
    expect(listStatuses(await runImport(app, [FILE, file]))).toEqual(['imported', 'imported']);
  });

  test('treats composed and decomposed accents as the same name', async () => {
    const files = ['NFC', 'NFD'].map(form => ({ ...FILE, name: 'Müller.ab1'.normalize(form) }));
    expect(listStatuses(await runImport(app, files))).toEqual(['imported', 'duplicate']);
  });
});

describe('refusals', () => {
  test('gives the cause of a bad file and imports the others', async () => {
    expect((await runImport(app, [TRUNCATED_FILE, FILE])).outcomes).toMatchObject([
      {
        error: {
          message: 'Not a readable ABIF or SCF file',
          detail: expect.stringContaining('cut short'),
        },
      },
      { status: 'imported' },
    ]);
  });

  test('leaves no file behind for a bad file or a duplicate', async () => {
    await runImport(app, [FILE, TRUNCATED_FILE, FILE]);
    expect(await listLeftoverPaths(app)).toEqual([]);
  });

  test.each([
    ['big.ab1', MAXIMUM_TRACE_BYTES + 1, '20 MB'],
    ['big.zip', 1024 ** 3 + 1, '1 GB'],
  ])('refuses %s by its reported size without copying it', async (name, byteLength, limitText) => {
    const file = createExternalFile({ name, byteLength, copyTo: jest.fn() });
    const { outcomes } = await app.dispatch(importFiles([file]));
    expect(outcomes[0].error.detail).toContain(limitText);
    expect(file.copyTo).not.toHaveBeenCalled();
  });

  test('refuses an oversized file of unreported size without reading it', async () => {
    const readBytes = jest.spyOn(app.device.services.files, 'readBytes');
    const bytes = new Uint8Array(MAXIMUM_TRACE_BYTES + 1);
    const file = createExternalFile({ byteLength: null }, { name: 'big.ab1', bytes });
    const { outcomes } = await app.dispatch(importFiles([file]));
    expect(outcomes[0].error.detail).toContain('20 MB');
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('reports a missing file as unreadable', async () => {
    const file = createExternalFile({ copyTo: () => Promise.reject(new Error('ENOENT')) });
    const { outcomes } = await app.dispatch(importFiles([file]));
    expect(outcomes[0].error.message).toBe('Not a readable ABIF or SCF file');
  });

  test('keeps nothing when the database is full', async () => {
    await app.device.driver.execute('PRAGMA max_page_count = 1');
    const { outcomes } = await runImport(app, [FILE]);
    expect(outcomes[0].error.message).toBe('Not enough storage space');
    expect([await listTraces(app), await listLeftoverPaths(app)]).toEqual([[], []]);
  });

  test('releases imported and refused files', async () => {
    const release = jest.fn();
    await app.dispatch(
      importFiles([FILE, TRUNCATED_FILE].map(file => createExternalFile({ release }, file))),
    );
    expect(release).toHaveBeenCalledTimes(2);
  });
});

describe('references', () => {
  test('saves a FASTA file as a reference', async () => {
    const { outcomes } = await runImport(app, [{ name: 'map.fasta', bytes: FASTA_BYTES }]);
    expect(outcomes).toMatchObject([
      { status: 'imported', record: { kind: 'reference', name: 'pX' } },
    ]);
  });

  test('refuses FASTA text with a trace extension', async () => {
    const report = await runImport(app, [{ name: 'map.ab1', bytes: FASTA_BYTES }]);
    expect(listStatuses(report)).toEqual(['failed']);
  });
});

describe('concurrent imports', () => {
  test('run in order and share one report', async () => {
    await Promise.all([runImport(app, [OTHER_FILE, FILE]), runImport(app, [FILE])]);
    expect(listStatuses(selectImportReport(app.store.getState()))).toEqual([
      'imported',
      'imported',
      'duplicate',
    ]);
  });

  test('are all cancelled together', async () => {
    const imports = [runImport(app, [FILE]), runImport(app, [OTHER_FILE])];
    app.dispatch(importsCancelled());
    await Promise.all(imports);
    expect(selectImportReport(app.store.getState())).toMatchObject({
      outcomes: [],
      unprocessedCount: 2,
    });
  });

  test('are not affected by an earlier cancellation', async () => {
    runImport(app, [FILE]);
    app.dispatch(importsCancelled());
    await runImport(app, [OTHER_FILE]);
    expect(await listTraceNames(app)).toEqual(['clone2']);
  });
});
