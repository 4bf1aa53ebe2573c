import { screen, waitFor } from '@testing-library/react-native';
import LICENCES from '../../../assets/licences.json';
import { dependencies, version } from '../../../package.json';
import { injectFault } from '../../../test/injectFault';
import { findTraceRow, generateSampleData } from '../../../test/libraryActions';
import {
  captureSharedFile,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';

async function openSettings() {
  const device = await renderApp();
  await pressControl('tab', 'Settings');
  return device;
}

function waitForStoredSettings({ driver }, expectedSettings) {
  return waitFor(async () => {
    const [row] = await driver.execute('SELECT settings_json FROM settings');
    expect(JSON.parse(row.settings_json)).toEqual(expectedSettings);
  });
}

test('saves a number typed with a decimal comma', async () => {
  const device = await openSettings();
  await typeText('Mixed-peak share', '0,5');
  await waitForStoredSettings(device, { mixedPeakShare: 0.5 });
});

test('states the range for an invalid number', async () => {
  await openSettings();
  await typeText('Mixed-peak share', '0.95');
  expect(screen.getByText('Enter a number from 0.1 to 0.9.')).toBeOnTheScreen();
});

test('does not retain the valid prefix of an invalid number', async () => {
  const device = await openSettings();
  await typeText('Disagreement quality gap', '50');
  await typeText('Disagreement quality gap', '500');
  await waitForStoredSettings(device, { qualityGap: 10 });
});

test('shows a failed save', async () => {
  const device = await openSettings();
  injectFault(device, 'fullDisk', 0);
  await pressControl('radio', 'Window');
  expect(await screen.findByText('Not enough storage space')).toBeOnTheScreen();
});

test('shows the research-use notice and the version', async () => {
  await openSettings();
  expect(screen.getByText(/for research and education/)).toBeOnTheScreen();
  expect(screen.getByText(version)).toBeOnTheScreen();
});

test('shows the text of a licence', async () => {
  await openSettings();
  await pressButton('Licences');
  await pressButton('Inter, OFL-1.1');
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test('has a licence for every dependency', () => {
  expect(LICENCES.map(({ name }) => name)).toEqual(
    expect.arrayContaining(Object.keys(dependencies)),
  );
});

test('a backup restores the traces on another device', async () => {
  const oldDevice = await renderApp();
  await generateSampleData();
  await pressControl('tab', 'Settings');
  const backup = await captureSharedFile(oldDevice, () => pressButton(/^Back up library/));
  await screen.unmount();

  const newDevice = await openSettings();
  newDevice.filesToPick.push(backup);
  await pressButton(/^Restore/);
  await screen.findByText('Restored 2 traces, 1 reference');
  await pressControl('tab', 'Library');
  expect(await findTraceRow('Sample_F')).toBeOnTheScreen();
});

test('a backup names the traces whose originals are missing', async () => {
  const device = await renderApp();
  await generateSampleData();
  device.blobsByArea.data.clear();
  await pressControl('tab', 'Settings');
  await pressButton(/^Back up library/);
  expect(await screen.findByText(/damaged on this device: Sample_F, Sample_R/)).toBeOnTheScreen();
});
