import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/renderApp';
import { renderTraceScreen } from '../../../../test/renderTraceScreen';

async function openDetailsSheet(options) {
  await renderTraceScreen({ calls: 'ACGTAC', quals: [5, 40, 40, 40, 40, 5], ...options });
  await pressButton('Details');
}

test.each([
  ['the instrument', { run: { instrument: '3730xl' } }, '3730xl'],
  ['the run date', { run: { runDate: '2026-03-09' } }, '9 Mar 2026'],
  ['that the run details are missing', {}, 'This file has no run details.'],
  ['the checksum', { sha256: 'ab'.repeat(32) }, 'ab'.repeat(32)],
  ['differing call sets', { hasAlternateCalls: true }, /Sets 1 and 2 differ/],
  [
    'the verdict',
    { verdict: { kind: 'weak', reason: 'The peaks are low.' } },
    'The peaks are low.',
  ],
  ['the mixed stretch', { mixedStretch: { start: 2, end: 6 } }, '3–6'],
  ['the missing quality values', { quals: 0 }, 'This file has no quality values'],
])('shows %s', async (_description, options, text) => {
  await openDetailsSheet(options);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('gives the mean Q of the kept read and of the whole read', async () => {
  await openDetailsSheet({});
  const [keptMean, wholeMean] = screen.getAllByLabelText(/^Mean Q/);
  expect(keptMean).toHaveAccessibleName('Mean Q: 40.0');
  expect(wholeMean).toHaveAccessibleName('Mean Q: 28.3');
});
