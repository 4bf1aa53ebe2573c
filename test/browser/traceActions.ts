import type { Page } from 'playwright-core';
import { findChromatogram, getBox, getSelectionBox } from './chromatogramQueries';
import { tapButton, tapControl } from './pageActions';

/** The letters' distance from the top of the chromatogram, clear of handles and the selection bar. */
const LETTER_ROW_OFFSET_PX = 33;

/** Returns the point of the letter row at screen coordinate `x`. */
export async function getLetterRowPoint(page: Page, x: number) {
  const { y } = await getBox(findChromatogram(page));
  return { x, y: y + LETTER_ROW_OFFSET_PX };
}

export async function tapLetterAt(page: Page, x: number) {
  const point = await getLetterRowPoint(page, x);
  await page.touchscreen.tap(point.x, point.y);
}

export function waitUntilSheetCloses(page: Page) {
  return page.locator('[aria-modal="true"]').waitFor({ state: 'detached' });
}

/** Scrolls to and highlights the base with this 1-based number, through Find. */
export async function goToBase(page: Page, baseNumber: number) {
  await tapButton(page, 'Find');
  await page.locator('[aria-modal="true"] input').fill(String(baseNumber));
  await tapButton(page, /^Go to base/);
  await waitUntilSheetCloses(page);
  return getSelectionBox(page);
}

/** Scrolls to the base with this 1-based number and touches its letter, which opens the edit sheet. */
export async function tapBase(page: Page, baseNumber: number) {
  const { center } = await goToBase(page, baseNumber);
  await tapLetterAt(page, center.x);
}

export function flipOrientation(page: Page) {
  return tapControl(page, 'switch', 'Reverse complement');
}
