import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { drawTemplate } from '../../../test/buildPlate';
import { insertTestTrace } from '../../../test/insertTestTrace';
import { findTraceRow, selectTraces, waitForTraceNames } from '../../../test/libraryActions';
import {
  captureSharedFile,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';

const CALLS = drawTemplate(1);
const FAILED_TRACE = { name: 'blank', calls: 'NNNNN', quals: 0, importedAt: 1 };
const TRACES = [
  FAILED_TRACE,
  { name: 'Müller2', calls: CALLS, importedAt: 2 },
  { name: 'Müller10', calls: CALLS.slice(0, 300), importedAt: 3 },
];

async function renderLibrary(traces) {
  const device = await createTestDevice();
  for (const trace of traces) await insertTestTrace(device, trace);
  await renderApp(device);
  await findTraceRow(traces[0].name);
  return device;
}

describe('rows', () => {
  const edit = {
    baseIndex: 9,
    insertionOffset: 0,
    originalBase: CALLS[9],
    newBase: 'N',
    editedAt: 1,
  };

  test.each([
    ['1 edit', { edits: [edit] }],
    ['Mixed from 209', { mixedStretch: { start: 208, end: 600 } }],
    ['Weak', { verdict: { kind: 'weak', reason: 'Noisy.' } }],
    ['no quality values', { quals: 0 }],
    ['no usable sequence', { quals: 5 }],
  ])('say "%s"', async (text, fields) => {
    await renderLibrary([{ name: 'read', calls: CALLS, ...fields }]);
    expect(await findTraceRow('read')).toHaveTextContent(text, { exact: false });
  });
});

describe('finding traces', () => {
  test.each([
    ['Date', ['Müller10', 'Müller2', 'blank']],
    ['Name', ['blank', 'Müller2', 'Müller10']],
    ['Quality', ['Müller2', 'Müller10', 'blank']],
  ])('sorts by %s', async (label, expectedNames) => {
    await renderLibrary(TRACES);
    await pressButton(/^Sort/);
    await pressControl('radio', label);
    await waitForTraceNames(expectedNames);
  });

  test('searches regardless of case and accents', async () => {
    await renderLibrary(TRACES);
    await typeText('Search by name', 'MULLER1');
    await waitForTraceNames(['Müller10']);
  });

  test('offers a way back from a search without matches', async () => {
    await renderLibrary(TRACES);
    await typeText('Search by name', '%');
    await pressButton('Show all traces');
    await waitForTraceNames(['Müller10', 'Müller2', 'blank']);
  });

  test('shows no filters for a few traces', async () => {
    await renderLibrary(TRACES);
    await screen.findByRole('button', { name: /^Sort/ });
    expect(screen.queryByRole('button', { name: /^Verdict/ })).not.toBeOnTheScreen();
  });

  test('filters a larger library by verdict', async () => {
    const goodTraces = Array.from({ length: 7 }, (_, index) => ({
      name: `c${index}`,
      calls: CALLS,
      importedAt: 0,
    }));
    await renderLibrary([FAILED_TRACE, ...goodTraces]);
    await pressButton(/^Verdict/);
    await pressControl('radio', 'No signal');
    await waitForTraceNames(['blank']);
  });
});

describe('selection', () => {
  test('starts with a long press', async () => {
    await renderLibrary(TRACES);
    await fireEvent(await findTraceRow('blank'), 'longPress');
    expect(await screen.findByRole('checkbox', { name: /^blank,/ })).toBeChecked();
  });

  test('renames one trace', async () => {
    await renderLibrary(TRACES);
    await selectTraces(['blank']);
    await pressButton('Rename');
    await typeText('Name', 'water');
    await pressButton('Save name');
    await waitForTraceNames(['Müller10', 'Müller2', 'water']);
  });

  test('deletes several traces after a confirmation', async () => {
    await renderLibrary(TRACES);
    await selectTraces(['blank', 'Müller2']);
    await pressButton('Delete');
    await screen.findByRole('heading', { name: 'Delete 2 traces?' });
    await pressButton('Delete');
    await waitForTraceNames(['Müller10']);
  });

  test('exports all the traces that match the search', async () => {
    const device = await renderLibrary(TRACES);
    await typeText('Search by name', '10');
    await selectTraces([]);
    await pressButton('Select all');
    await pressButton('Export');
    const { text } = await captureSharedFile(device, () => pressButton(/^FASTA/));
    expect(text.match(/>\S+/g)).toEqual(['>Müller10']);
  });

  test('names the traces that an export leaves out', async () => {
    await renderLibrary(TRACES);
    await selectTraces(['blank', 'Müller2']);
    await pressButton('Export');
    expect(await screen.findByText('FASTA and FASTQ leave out blank.')).toBeOnTheScreen();
  });

  test('trims the selected traces', async () => {
    const trim = { method: 'manual', range: { start: 0, end: 100 } };
    await renderLibrary([{ name: 'read', calls: CALLS, trim }]);
    await selectTraces(['read']);
    await pressButton('Trim');
    await pressButton('Apply trim');
    await waitFor(() => expect(screen.getByRole('checkbox')).toHaveTextContent(/600 kept/));
  });
});
