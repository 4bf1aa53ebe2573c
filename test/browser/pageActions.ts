import { readFileSync } from 'node:fs';
import type { FileChooser, Page } from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** Finds a visible control by its exact name: in the open sheet if there is one. */
export function findControl(page: Page, role: Role, name: string | RegExp) {
  return page
    .locator('[aria-modal="true"], body:not(:has([aria-modal="true"]))')
    .getByRole(role, { name, exact: true });
}

export function tapControl(page: Page, role: Role, name: string | RegExp) {
  return findControl(page, role, name).tap();
}

export function tapButton(page: Page, name: string | RegExp) {
  return tapControl(page, 'button', name);
}

export function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Taps the button that opens the file chooser, and chooses `files` in it. */
export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await chooser.setFiles(files);
}

/** Runs `startShare` and returns the file that it downloads. */
export async function captureDownload(page: Page, startShare: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download'), startShare()]);
  const bytes = readFileSync(await download.path());
  return { name: download.suggestedFilename(), bytes, text: bytes.toString() };
}
