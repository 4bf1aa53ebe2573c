import { screen } from '@testing-library/react-native';
import { pressButton, pressControl, typeText } from '../../../../test/renderApp';
import { renderTraceScreen } from '../../../../test/renderTraceScreen';

const SIGNAL = { calls: 'ACGTACGTAC', quals: [5, 15, 40, 40, 40, 40, 40, 40, 15, 5] };

async function openTrimSheet(method, signal = SIGNAL) {
  await renderTraceScreen(signal);
  await pressButton('Trim');
  await pressControl('radio', method);
}

test('previews a Mott limit typed with a decimal comma', async () => {
  await openTrimSheet('Mott');
  await typeText('Mott limit', '0,01');
  expect(screen.getByText('6 bases kept')).toBeOnTheScreen();
});

test('applies a window trim', async () => {
  await openTrimSheet('Window');
  await typeText('Window size', '5');
  await typeText('Minimum mean Q', '40');
  await pressButton('Apply trim');
  expect(await screen.findByText('10 bases · kept 3–8')).toBeOnTheScreen();
});

test('keeps the whole read', async () => {
  await openTrimSheet('Keep all');
  await pressButton('Apply trim');
  expect(await screen.findByText('10 bases · kept 1–10')).toBeOnTheScreen();
});

test('does not apply a range that ends before it starts', async () => {
  await openTrimSheet('Range');
  await typeText('First kept base', '7');
  await typeText('Last kept base', '6');
  expect(screen.getByText('This is before the first base.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply trim' })).toBeDisabled();
});

test('does not apply a limit outside its range', async () => {
  await openTrimSheet('Mott');
  await typeText('Mott limit', '0.6');
  expect(screen.getByRole('button', { name: 'Apply trim' })).toBeDisabled();
});

test('previews a trim that keeps nothing', async () => {
  await openTrimSheet('Window');
  await typeText('Minimum mean Q', '60');
  expect(screen.getByText('No usable sequence')).toBeOnTheScreen();
});

test('opens with the stored trim after an unapplied change', async () => {
  await openTrimSheet('Window');
  await pressButton('Close');
  await pressButton('Trim');
  expect(screen.getByRole('radio', { name: 'Mott' })).toBeChecked();
});

test('says when the quality is estimated', async () => {
  await openTrimSheet('Mott', { ...SIGNAL, quals: 0 });
  expect(screen.getByText(/quality estimated from the peaks/)).toBeOnTheScreen();
});
