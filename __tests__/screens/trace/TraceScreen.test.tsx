import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { updateSettings } from '../../../src/actions/settings/updateSettings';
import { insertTestTrace } from '../../../test/insertTestTrace';
import { openTrace } from '../../../test/libraryActions';
import { captureSharedFile, pressButton, renderApp } from '../../../test/renderApp';
import { startTestApp } from '../../../test/testDevice';
import { findChromatogram, layOutChromatogram, tapBase } from '../../../test/traceActions';

const CALLS = 'ACGTTGCAAG'.repeat(10);

async function renderTrace(options = {}, settings = {}) {
  const app = await startTestApp();
  await app.dispatch(updateSettings(settings));
  await insertTestTrace(app.device, { calls: CALLS, name: 'read', ...options });
  await renderApp(app.device);
  await openTrace('read');
  await layOutChromatogram();
  return app;
}

async function performAction(controlName: string, actionName: string) {
  const control = await screen.findByRole('adjustable', { name: controlName });
  await fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
}

/** The tiles are hidden from screen readers, and so from the default queries. */
function listDrawnNodes(testId: string | RegExp) {
  const options = { includeHiddenElements: true };
  return within(screen.getByTestId('tile-layer', options)).queryAllByTestId(testId, options);
}

describe('a screen-reader user', () => {
  test('is told each base with its quality and flag', async () => {
    await renderTrace({ mixedPeaks: [{ position: 1, secondary: 'T' }] });

    await performAction('Chromatogram', 'increment');

    expect(await findChromatogram()).toHaveAccessibilityValue({
      text: 'Base 2, C, quality 40, mixed peak, suggested Y',
    });
  });

  test('can edit the base that was read out', async () => {
    await renderTrace();
    await performAction('Chromatogram', 'increment');

    await performAction('Chromatogram', 'activate');
    await pressButton('Change to N');
    await pressButton('Close');

    await screen.findByRole('adjustable', { value: { text: 'Base 2, N, quality 0, changed' } });
  });

  test('can move a trim handle by one base', async () => {
    await renderTrace();

    await performAction('Last kept base', 'decrement');

    expect(await screen.findByText('100 bases · kept 1–99')).toBeOnTheScreen();
  });

  test('can raise the height up to 4×', async () => {
    await renderTrace();

    for (let count = 0; count < 5; count++) await performAction('Height', 'increment');

    expect(screen.getByRole('adjustable', { name: 'Height' })).toHaveAccessibilityValue({
      text: '4.0×',
    });
  });
});

test('a base found by its number can be edited without a gesture', async () => {
  await renderTrace();

  await tapBase(42);

  expect(await screen.findByRole('heading', { name: 'Base 42' })).toBeOnTheScreen();
});

test('a pinch stops at the greatest zoom', async () => {
  await renderTrace();

  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('chromatogram-pinch'),
      [1, 1, 4, 20].map(scale => ({ scale, focalX: 100 })),
    ),
  );

  await waitFor(() => expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled());
});

test('a read without quality values has a warning instead of quality bars', async () => {
  await renderTrace({ quals: 0 });

  expect(
    screen.getByText('This file has no quality values. The trim is estimated from its peaks.'),
  ).toBeOnTheScreen();
  expect(listDrawnNodes(/quality-bars$/)).toEqual([]);
});

test('a read that keeps bases without a signal has a warning', async () => {
  await renderTrace({ verdict: { kind: 'noSignal', reason: 'No peaks.' } });

  expect(screen.getByText('No peaks. Do not rely on these calls.')).toBeOnTheScreen();
});

test('the tiles out of view are also redrawn after a change', async () => {
  await renderTrace();

  await fireEvent.press(screen.getByRole('switch', { name: 'A channel' }));

  const paths = listDrawnNodes('curve-A').map(curve => curve.props.d);
  expect(paths).toEqual(listDrawnNodes('tile').map(() => ''));
});

test('a fully trimmed read says so and offers nothing to copy', async () => {
  await renderTrace({ quals: 5 });

  expect(screen.getByText(/^No usable sequence\. Use Trim/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
});

test('Undo appears with the first change', async () => {
  await renderTrace();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();

  await performAction('Last kept base', 'decrement');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeEnabled();
});

test('a clean read has nothing to check', async () => {
  await renderTrace();

  await pressButton('Next to check');

  expect(await screen.findByText('Nothing to check in the kept bases')).toBeOnTheScreen();
});

test('the colour-blind palette gives each channel its own dash pattern', async () => {
  await renderTrace({}, { channelPalette: 'colorBlind' });

  const patterns = listDrawnNodes(/^curve-/).map(curve => String(curve.props.strokeDasharray));

  expect(new Set(patterns).size).toBe(4);
});

test('a shared figure is logged', async () => {
  const { device, listLogEntries } = await renderTrace({ calls: 'ACGTTGCAAG' });

  await pressButton('More');
  await captureSharedFile(device, () => pressButton(/^Share as figure/));

  await waitFor(async () =>
    expect(await listLogEntries()).toMatchObject([
      { action: 'export', detail: 'read: SVG figure of bases 1–10' },
    ]),
  );
});

test('a trim that cannot be saved shows an error and changes nothing', async () => {
  const { device } = await renderTrace();
  await device.driver.execute('PRAGMA query_only = ON');

  await performAction('First kept base', 'increment');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByText('100 bases · kept 1–100')).toBeOnTheScreen();
});
