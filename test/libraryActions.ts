import { screen } from '@testing-library/react-native';
import { buildRowPattern } from './buildRowPattern';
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
