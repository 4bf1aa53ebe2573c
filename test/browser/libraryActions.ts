import type { Page } from 'playwright-core';
import { buildRowPattern } from '../buildRowPattern';
import { chooseFiles, findControl, tapButton } from './pageActions';

const IMPORT_TIMEOUT_MS = 90_000;

/** Imports `files` (paths or buffers) on the Library and waits until the import has ended. */
export async function importFiles(page: Page, files: Parameters<typeof chooseFiles>[2]) {
  await chooseFiles(page, 'Import', files);
  await page
    .getByRole('button', { name: 'Import', exact: true, disabled: false })
    .waitFor({ timeout: IMPORT_TIMEOUT_MS });
}

/** Adds the traces Sample_F and Sample_R, and their reference, to an empty Library. */
export async function generateSampleData(page: Page) {
  await tapButton(page, 'Generate sample data');
  await findTraceRow(page, 'Sample_R').waitFor();
}

/** `name` is the trace's name, which has no extension. */
export function findTraceRow(page: Page, name: string) {
  return findControl(page, 'button', buildRowPattern(name));
}

export function openTrace(page: Page, name: string) {
  return findTraceRow(page, name).tap();
}

/** Enters the Library's selection mode and selects the traces with `names`. */
export async function selectTraces(page: Page, names: string[]) {
  await tapButton(page, 'More');
  await tapButton(page, /^Select traces/);
  for (const name of names) await findControl(page, 'checkbox', buildRowPattern(name)).tap();
}
