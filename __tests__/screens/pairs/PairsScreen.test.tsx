import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildFailedReadFile,
  buildPairFiles,
  drawTemplate,
  mutateTemplate,
} from '../../../test/buildPlate';
import { importBatch, importFiles, selectTraces } from '../../../test/libraryActions';
import {
  captureSharedFile,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';

const TEMPLATE = drawTemplate(1);
const [FORWARD, REVERSE] = buildPairFiles('s1', TEMPLATE);

async function openPairs(files) {
  const device = await renderApp();
  await importBatch(device, files);
  await pressButton('Pair reads');
  return device;
}

async function exportHeaders(device) {
  const { text } = await captureSharedFile(device, () => pressButton(/^Export FASTA/));
  return text.match(/>.*/g);
}

test('keeps a correction with its batch', async () => {
  await openPairs([FORWARD, REVERSE]);
  await pressButton(/^s1, s1_F/);
  await pressButton('Swap forward and reverse');
  await screen.findByRole('button', { name: /^s1, s1_R/ });
  await pressButton('Back');
  await pressButton('Pair reads');
  expect(await screen.findByRole('button', { name: /^s1, s1_R/ })).toBeOnTheScreen();
});

test('merges selected reads that the user pairs manually', async () => {
  const device = await renderApp();
  await importFiles(device, [
    { ...FORWARD, name: 'left.ab1' },
    { ...REVERSE, name: 'right.ab1' },
  ]);
  await selectTraces(['left', 'right']);
  await pressButton('Pair');
  await pressButton(/^left,/);
  await pressButton('Pair with a reverse read');
  await pressControl('radio', /^right,/);
  await pressButton('Merge all pairs');
  expect(await exportHeaders(device)).toEqual(['>left consensus of left and right']);
});

test('says which samples are not in the FASTA', async () => {
  await openPairs([FORWARD, REVERSE, buildFailedReadFile('s2_F')]);
  await pressButton('Merge all pairs');
  expect(await screen.findByText('1 sample is not in the FASTA')).toBeOnTheScreen();
});

test('can leave single reads out', async () => {
  const device = await openPairs([FORWARD, REVERSE, { ...FORWARD, name: 's2_F.ab1' }]);
  await pressButton('Merge all pairs');
  await fireEvent(await screen.findByRole('switch'), 'valueChange', false);
  expect(await exportHeaders(device)).toEqual(['>s1 consensus of s1_F and s1_R']);
});

test('merges reads that look like different samples on request', async () => {
  const [, relatedReverse] = buildPairFiles('s1', mutateTemplate(TEMPLATE));
  const device = await openPairs([FORWARD, relatedReverse]);
  await pressButton('Merge all pairs');
  await pressButton(/^s1, These reads look like different samples/);
  await pressButton('Merge anyway');
  expect(await exportHeaders(device)).toEqual([
    expect.stringContaining('possibly different samples'),
  ]);
});

test('updates the results when a read changes', async () => {
  const device = await openPairs([FORWARD, buildFailedReadFile('s1_R')]);
  await pressButton('Merge all pairs');
  await pressButton(/^s1, Only the forward read/);
  await pressButton(/^s1_F,/);
  await pressButton('Trim');
  await pressControl('radio', 'Range');
  await typeText('First kept base', '50');
  await pressButton('Apply trim');
  await pressButton('Back');
  await waitFor(async () =>
    expect(await exportHeaders(device)).toEqual(['>s1 single read s1_F, bases 50-400']),
  );
});
