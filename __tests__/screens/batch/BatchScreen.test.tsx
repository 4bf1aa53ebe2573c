import { screen } from '@testing-library/react-native';
import {
  buildFailedReadFile,
  buildPlateFiles,
  buildReadFile,
  drawTemplate,
} from '../../../test/buildPlate';
import { importBatch, importFiles, waitForTraceNames } from '../../../test/libraryActions';
import {
  captureSharedFile,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';

const FILES = [...buildPlateFiles([drawTemplate(1)]), buildFailedReadFile('blank', 'H12')];

let device;
beforeEach(async () => {
  device = await renderApp();
  await importBatch(device, FILES);
});

test('names the wells to repeat', async () => {
  expect(await screen.findByText('To repeat: H12')).toBeOnTheScreen();
});

test('filters the list by a verdict count', async () => {
  await pressControl('checkbox', 'Good: 2');
  await waitForTraceNames(['iso1_27F_A01', 'iso1_1492R_B01']);
});

test('exports a summary named after the batch', async () => {
  await pressButton('Export batch');
  const { name } = await captureSharedFile(device, () => pressButton(/^Summary CSV/));
  expect(name).toBe('plate7_summary.csv');
});

test('renames the batch', async () => {
  await pressButton('More');
  await pressButton('Rename batch');
  await typeText('Name', 'Soil isolates');
  await pressButton('Save name');
  expect(await screen.findByRole('heading', { name: 'Soil isolates' })).toBeOnTheScreen();
});

test('returns to the Library after deleting the batch', async () => {
  await pressButton('More');
  await pressButton('Delete batch');
  await pressButton('Delete');
  expect(await screen.findByRole('heading', { name: 'No traces yet' })).toBeOnTheScreen();
});

test('can filter the Library', async () => {
  await pressButton('Back');
  await importFiles(device, [buildReadFile('unbatched', drawTemplate(2))]);
  await pressButton('Batch: All traces');
  await pressControl('radio', /^plate7/);
  await waitForTraceNames(['blank', 'iso1_27F_A01', 'iso1_1492R_B01']);
});
