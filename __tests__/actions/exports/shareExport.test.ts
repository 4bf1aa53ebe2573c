import { shareExport } from '../../../src/actions/exports/shareExport';
import { startTestApp } from '../../../test/testDevice';

const REQUEST = {
  baseName: 'clone 7',
  extension: 'pdf',
  content: { kind: 'pdf', html: '<p>Report</p>' },
  logTargetId: null,
  logDetail: 'clone 7 as PDF',
};

let app;
beforeEach(async () => {
  app = await startTestApp();
});

test('shares the file under a safe name with its MIME type', async () => {
  await app.dispatch(shareExport(REQUEST));
  expect(app.device.sharedFiles).toMatchObject([
    { name: 'clone_7.pdf', mimeType: 'application/pdf' },
  ]);
});

test('logs a completed share', async () => {
  await app.dispatch(shareExport(REQUEST));
  expect(await app.listLogEntries()).toMatchObject([
    { action: 'export', detail: 'clone 7 as PDF' },
  ]);
});

test('does not log a cancelled share', async () => {
  app.device.shareOutcome = 'cancelled';
  await app.dispatch(shareExport(REQUEST));
  expect(await app.listLogEntries()).toEqual([]);
});

test('does not log a failed print', async () => {
  jest.spyOn(app.device.services.pdf, 'printToFile').mockRejectedValue(new Error('print failed'));
  await expect(app.dispatch(shareExport(REQUEST))).rejects.toThrow('print failed');
  expect(await app.listLogEntries()).toEqual([]);
});

test('retains a shared file until the next start', async () => {
  await app.dispatch(shareExport(REQUEST));
  expect(app.device.blobsByArea.cache.size).toBe(1);
  await startTestApp(app.device);
  expect(app.device.blobsByArea.cache.size).toBe(0);
});
