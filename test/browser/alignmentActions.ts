import type { Page } from 'playwright-core';
import { buildRowPattern } from '../buildRowPattern';
import { findControl, tapButton, tapControl } from './pageActions';

/** From a Trace screen or a saved consensus: aligns to pasted text and waits for the result. */
export async function alignToText(page: Page, referenceText: string) {
  await tapButton(page, 'Align');
  await findControl(page, 'textbox', 'Reference sequence').fill(referenceText);
  await submitAlignment(page);
}

/** As `alignToText`, with a saved reference. */
export async function alignToSavedReference(page: Page, name: string) {
  await tapButton(page, 'Align');
  await tapControl(page, 'radio', buildRowPattern(name));
  await page.getByRole('radio', { name: buildRowPattern(name), checked: true }).waitFor();
  await submitAlignment(page);
}

/** Runs the Align screen's chosen reference and waits for the Alignment screen. */
async function submitAlignment(page: Page) {
  await tapButton(page, 'Run alignment');
  await findControl(page, 'heading', 'Alignment').waitFor();
}
