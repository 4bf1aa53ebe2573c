import type { Page } from 'playwright-core';
import { buildRowPattern } from '../buildRowPattern';
import { tapButton, tapControl, waitForText } from './pageActions';

/** Opens the Consensus tab and picks both reads, which starts the merge. */
export async function mergePair(page: Page, forwardName: string, reverseName: string) {
  await tapControl(page, 'tab', 'Consensus');
  await tapButton(page, /^Forward read:/);
  await tapControl(page, 'radio', buildRowPattern(forwardName));
  await tapButton(page, /^Reverse read:/);
  await tapControl(page, 'radio', buildRowPattern(reverseName));
}

/** Saves the Consensus tab's result and waits for the saved record's screen. */
export async function saveMergedPair(page: Page) {
  await tapButton(page, 'Save');
  await waitForText(page, /^Saved consensus$/);
}
