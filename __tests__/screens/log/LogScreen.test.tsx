import { screen, waitFor } from '@testing-library/react-native';
import { commitChange } from '../../../src/actions/storage/commitChange';
import { captureSharedFile, pressButton, pressControl, renderApp } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testDevice';

const ENTRIES = [
  { at: 1000, action: 'import', targetId: null, detail: 'entry 1' },
  { at: 2000, action: 'edit', targetId: null, detail: 'entry 2' },
  { at: 3000, action: 'import', targetId: null, detail: 'entry 3' },
];

async function openLog(entries) {
  const { device, dispatch } = await startTestApp();
  await dispatch(commitChange(({ log }) => log.merge(entries)));
  await renderApp(device);
  await pressControl('tab', 'Log');
  return device;
}

const listVisibleDetails = () => screen.getAllByText(/^entry/).map(text => text.props.children);

async function filterLog(actionLabel) {
  await pressButton('Filter: All actions');
  await pressControl('radio', actionLabel);
}

async function exportDetails(device) {
  const { text } = await captureSharedFile(device, () => pressButton('Export as text'));
  return text
    .trim()
    .split('\n')
    .slice(2)
    .map(line => line.split('\t')[2]);
}

test('says what to do when the log is empty', async () => {
  await openLog([]);
  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
});

test('lists the newest entry first', async () => {
  await openLog(ENTRIES);
  await waitFor(() => expect(listVisibleDetails()).toEqual(['entry 3', 'entry 2', 'entry 1']));
});

test('filters by action', async () => {
  await openLog(ENTRIES);
  await filterLog('Import');
  await waitFor(() => expect(listVisibleDetails()).toEqual(['entry 3', 'entry 1']));
});

test('exports every entry oldest first, whatever the filter', async () => {
  const device = await openLog(ENTRIES);
  await filterLog('Edit');
  expect(await exportDetails(device)).toEqual(['entry 1', 'entry 2', 'entry 3']);
});

test('exports a log of several pages completely', async () => {
  const details = Array.from({ length: 601 }, (_, index) => `entry ${index}`);
  const device = await openLog(details.map((detail, at) => ({ ...ENTRIES[0], at, detail })));
  expect(await exportDetails(device)).toEqual(details);
});

test('exports a detail with line breaks and tabs as one field', async () => {
  const device = await openLog([{ ...ENTRIES[0], detail: 'first\r\nsecond\tthird' }]);
  expect(await exportDetails(device)).toEqual(['first second third']);
});
