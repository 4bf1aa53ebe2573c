import { screen, waitFor } from '@testing-library/react-native';
import { buildRowPattern } from './buildRowPattern';
import { buildZip } from './buildZip';
import { pressButton, pressControl } from './renderApp';
import type { TestFile } from './testDevice';

/** Imports `files` on the rendered App's Library and waits until the import has ended. */
export async function importFiles(device, files: TestFile[]) {
  device.filesToPick.push(...files);
  await pressButton('Import');
  await screen.findByRole('button', { name: 'Import', busy: false });
}

/** Adds the traces Sample_F and Sample_R, and their reference, to an empty Library. */
export async function generateSampleData() {
  await pressButton('Generate sample data');
  await findTraceRow('Sample_R');
}

/** `name` is the trace's name, which has no extension. */
export function findTraceRow(name: string) {
  return screen.findByRole('button', { name: buildRowPattern(name) });
}

export function openTrace(name: string) {
  return pressButton(buildRowPattern(name));
}

/** Enters the Library's selection mode and selects the traces with `names`. */
export async function selectTraces(names: string[]) {
  await pressButton('More');
  await pressButton(/^Select traces/);
  for (const name of names) await pressControl('checkbox', buildRowPattern(name));
}

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getListIndex(element): number {
  return element.props.index ?? getListIndex(element.parent);
}

/** Fails unless the list comes to show exactly the traces with `expectedNames`, in that order. */
export function waitForTraceNames(expectedNames: string[]) {
  return waitFor(() => {
    const rows = screen.getAllByRole('button', { name: /, [\d,]+ bases, / });
    rows.sort((first, second) => getListIndex(first) - getListIndex(second));
    expect(rows.map(row => row.props.accessibilityLabel.split(',')[0])).toEqual(expectedNames);
  });
}

/** Imports `files` as plate7.zip and opens its batch. */
export async function importBatch(device, files: TestFile[]) {
  await importFiles(device, [{ name: 'plate7.zip', bytes: buildZip(files) }]);
  await pressButton('Open batch');
}
