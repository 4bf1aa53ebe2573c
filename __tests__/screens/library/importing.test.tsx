import { act, screen } from '@testing-library/react-native';
import * as referenceActions from '../../../src/actions/references/saveReference';
import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import {
  findTraceRow,
  generateSampleData,
  importFiles,
  openTrace,
} from '../../../test/libraryActions';
import { pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { buildAbifBytes } from '../../../test/traceBuilders';

const CALLS = drawSequence(createRandom(1), 300);
const TRACE_FILE = { name: 'clone1_F.ab1', bytes: buildAbifBytes({ calls: CALLS }) };
const IMAGE_FILE = { name: 'photo.ab1', bytes: Buffer.from('\x89PNG\r\n\x1a\n', 'latin1') };

test('shows the figures of an imported trace', async () => {
  await importFiles(await renderApp(), [TRACE_FILE]);
  expect(await findTraceRow('clone1_F')).toHaveTextContent(
    /300 bases · 300 kept · mean Q40 · 300 ≥Q20/,
  );
});

test('shows the message and cause of a refused file', async () => {
  await importFiles(await renderApp(), [IMAGE_FILE]);
  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Not a readable ABIF or SCF file.*photo\.ab1: Its content is not a sequencing trace/,
  );
});

test('names the refused file among several', async () => {
  await importFiles(await renderApp(), [TRACE_FILE, IMAGE_FILE]);
  expect(await screen.findByText(/^photo\.ab1: Not a readable ABIF or SCF file/)).toBeOnTheScreen();
});

test('offers to open the existing record of a duplicate', async () => {
  const device = await renderApp();
  await importFiles(device, [TRACE_FILE]);
  await findTraceRow('clone1_F');
  await importFiles(device, [TRACE_FILE]);
  await pressButton('Open existing trace');
  expect(screen.queryByRole('heading', { name: 'Library' })).not.toBeOnTheScreen();
});

test('shows the error of a picker that fails', async () => {
  const device = await renderApp();
  jest.spyOn(device.services.picker, 'pickFiles').mockRejectedValue(new Error('No activity found'));
  await pressButton('Import');
  expect(await screen.findByRole('alert')).toHaveTextContent(/No activity found/);
});

test('switches to the Library tab for a file from another app', async () => {
  const device = await renderApp();
  await pressControl('tab', 'Settings');
  await act(() => device.sendIncomingFiles([TRACE_FILE]));
  expect(await findTraceRow('clone1_F')).toBeOnTheScreen();
});

test('leaves an open trace for a file from another app', async () => {
  const device = await renderApp();
  await importFiles(device, [TRACE_FILE]);
  await openTrace('clone1_F');
  await act(() => device.sendIncomingFiles([{ ...TRACE_FILE, name: 'clone2_F.ab1' }]));
  expect(await findTraceRow('clone2_F')).toBeOnTheScreen();
});

test('marks generated traces as samples', async () => {
  await renderApp();
  await generateSampleData();
  expect(screen.getAllByText('Sample')).toHaveLength(2);
});

test('opens the picker while the sample reference is still being saved', async () => {
  const device = await renderApp();
  const pickFiles = jest.spyOn(device.services.picker, 'pickFiles');
  jest.spyOn(referenceActions, 'saveReference').mockReturnValueOnce(() => new Promise(() => {}));
  await generateSampleData();
  await pressButton('Import');
  expect(pickFiles).toHaveBeenCalled();
});
