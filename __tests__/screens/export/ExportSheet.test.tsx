import { fireEvent, screen } from '@testing-library/react-native';
import { captureSharedFile, pressButton, pressControl } from '../../../test/renderApp';
import { renderTraceScreen } from '../../../test/renderTraceScreen';

const SIGNAL = { name: 'read', calls: 'AACGGC', quals: [5, 40, 40, 40, 40, 5] };

async function openExportSheet(signal = SIGNAL) {
  const device = await renderTraceScreen(signal);
  await pressButton('Export');
  return device;
}

test.each([
  [/^FASTA/, 'read.fasta'],
  [/^FASTQ/, 'read.fastq'],
  [/^Quality CSV/, 'read_quality.csv'],
  [/^PDF report/, 'read.pdf'],
  [/^Original file/, 'read.ab1'],
])('%s shares %s', async (buttonName, name) => {
  const device = await openExportSheet();
  expect(await captureSharedFile(device, () => pressButton(buttonName))).toMatchObject({ name });
});

test('presets the orientation to the view', async () => {
  const device = await renderTraceScreen(SIGNAL);
  await pressControl('switch', 'Reverse complement');
  await pressButton('Export');
  const { text } = await captureSharedFile(device, () => pressButton(/^FASTA/));
  expect(text).toBe('>read bases 2-5, reverse complement\nCCGT\n');
});

test('adds the trimmed ends to the CSV with the switch', async () => {
  const device = await openExportSheet();
  const endsSwitch = screen.getByRole('switch', {
    name: 'Trimmed ends in the CSV',
    checked: false,
  });
  await fireEvent(endsSwitch, 'valueChange', true);
  const { text } = await captureSharedFile(device, () => pressButton(/^Quality CSV/));
  expect(text).toContain('1,A,5,true,false,false');
});

test('stays open after a cancelled share', async () => {
  const device = await openExportSheet();
  device.shareOutcome = 'cancelled';
  await pressButton(/^FASTA/);
  expect(await screen.findByRole('button', { name: /^FASTQ/, disabled: false })).toBeOnTheScreen();
});

test('shows a message for a read without usable sequence', async () => {
  await openExportSheet({ ...SIGNAL, quals: 3 });
  await pressButton(/^FASTA/);
  expect(await screen.findByRole('alert')).toHaveTextContent(/^No usable sequence/);
});

test('shows a failure to print', async () => {
  const device = await openExportSheet();
  jest.spyOn(device.services.pdf, 'printToFile').mockRejectedValue(new Error('Web view crashed'));
  await pressButton(/^PDF report/);
  expect(await screen.findByRole('alert')).toHaveTextContent(/Web view crashed/);
});

test('leads to Align when there is no alignment to report', async () => {
  await openExportSheet();
  await pressButton('Alignment report, Align to a reference first');
  expect(await screen.findByRole('heading', { name: /^Align\b/ })).toBeOnTheScreen();
});
