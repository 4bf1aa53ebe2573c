import { fireEvent, screen, within } from '@testing-library/react-native';
import { StorageFullError } from '../../../../src/domain/userError';
import { pressControl } from '../../../../test/renderApp';
import { renderTraceScreen } from '../../../../test/renderTraceScreen';
import { tapBase } from '../../../../test/traceActions';

const SIGNAL = {
  calls: 'AACGTTGA',
  quals: [30, 31, 42, 33, 34, 35, 36, 37],
  mixedPeaks: [{ position: 2, secondary: 'T' }],
};

async function openEditSheet(baseNumber, orientation = 'fwd') {
  const device = await renderTraceScreen(SIGNAL);
  if (orientation === 'rev') await pressControl('switch', 'Reverse complement');
  await tapBase(baseNumber);
  return device;
}

/** The screen behind the sheet has its own Undo button. */
async function pressKey(name) {
  const sheet = within(screen.getByTestId('modal'));
  await fireEvent.press(await sheet.findByRole('button', { name, disabled: false }));
}

async function pressAndWaitForText(buttonName, text) {
  await pressKey(buttonName);
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

test('offers the four bases and the 11 ambiguity codes', async () => {
  await openEditSheet(3);
  const codes = [...'ACGTRYSWKMBDHVN'];
  expect(codes.filter(code => screen.queryByLabelText(new RegExp(`^Change to ${code}`)))).toEqual(
    codes,
  );
});

test.each([
  ['fwd', ['A height: 0', 'C height: 1000', 'G height: 0', 'T height: 600']],
  ['rev', ['A height: 600', 'C height: 0', 'G height: 1000', 'T height: 0']],
])('shows the four heights in the %s view', async (orientation, labels) => {
  await openEditSheet(3, orientation);
  expect(labels.filter(label => screen.queryByLabelText(label))).toEqual(labels);
});

test.each([
  ['fwd', 'Accept Y', 'C changed to Y · Q42'],
  ['rev', 'Accept R', 'G changed to R · Q42'],
])('accepts the suggested code in the %s view', async (orientation, buttonName, status) => {
  await openEditSheet(3, orientation);
  await pressAndWaitForText(buttonName, status);
});

test.each([
  ['fwd', 'Base 4'],
  ['rev', 'Base 2'],
])('steps to the right in the %s view', async (orientation, name) => {
  await openEditSheet(3, orientation);
  await pressKey('Next base');
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test.each([
  ['fwd', 'Base 3+1'],
  ['rev', 'Base 2+1'],
])('moves to an inserted base in the %s view', async (orientation, name) => {
  await openEditSheet(3, orientation);
  await pressKey('Insert a base');
  await pressKey('Insert A');
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('returns to the call when its inserted base is undone', async () => {
  await openEditSheet(3);
  await pressKey('Insert a base');
  await pressAndWaitForText('Insert A', 'Inserted A · Q33');
  await pressAndWaitForText('Undo', 'Called C · Q42');
});

test('reverts a deleted base', async () => {
  await openEditSheet(4);
  await pressAndWaitForText('Delete this base', 'Deleted G');
  await pressAndWaitForText('Revert this base', 'Called G · Q33');
});

test('offers to undo reverting all bases', async () => {
  await openEditSheet(4);
  await pressAndWaitForText('Change to N', 'G changed to N · Q0');
  await pressAndWaitForText('Revert all bases', 'All bases reverted');
  await pressAndWaitForText('Undo revert all', 'G changed to N · Q0');
});

test('moves to the base whose edit is undone', async () => {
  await openEditSheet(4);
  await pressAndWaitForText('Change to N', 'G changed to N · Q0');
  await pressAndWaitForText('Next base', 'Called T · Q34');
  await pressAndWaitForText('Undo', 'Called G · Q33');
});

test('shows a failed save beside the unchanged call', async () => {
  const device = await openEditSheet(4);
  jest.spyOn(device.driver, 'execute').mockRejectedValueOnce(new StorageFullError());
  await pressAndWaitForText('Change to N', 'Not enough storage space');
  expect(screen.getByText('Called G · Q33')).toBeOnTheScreen();
});
