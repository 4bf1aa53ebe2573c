import type { Page } from 'playwright-core';
import { simulatePlateZip } from '../simulatePlateZip';
import { mergePair, saveMergedPair } from './consensusActions';
import { generateSampleData, importFiles, openTrace, selectTraces } from './libraryActions';
import { findControl, tapButton, tapControl, waitForText } from './pageActions';
import { goToBase, waitUntilSheetCloses } from './traceActions';

const SHEET_ANIMATION_MS = 400;
const HETEROZYGOUS_BASE_NUMBER = 282;

type Visitor = (screenName: string) => Promise<void>;

/** Starts on an empty Library and calls `onScreen` on each screen and each kind of sheet. */
export async function tourScreens(page: Page, onScreen: Visitor): Promise<void> {
  async function visitScreen(screenName: string) {
    await page.waitForTimeout(SHEET_ANIMATION_MS);
    await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
    await onScreen(screenName);
  }
  for (const runTour of [
    tourLibrary,
    tourTrace,
    tourAlignment,
    tourConsensus,
    tourCloneCheck,
    tourPlate,
    tourLogAndSettings,
  ]) {
    await runTour(page, visitScreen);
    await page.reload();
  }
}

async function visitSheet(page: Page, buttonName: string | RegExp, visit: () => Promise<void>) {
  await tapButton(page, buttonName);
  await visit();
  await tapButton(page, 'Close');
  await waitUntilSheetCloses(page);
}

async function tourLibrary(page: Page, visitScreen: Visitor) {
  await visitScreen('empty-library');
  await importFiles(page, { name: 'photo.ab1', mimeType: 'image/png', buffer: Buffer.from('PNG') });
  await visitScreen('import-error');
  await tapButton(page, 'Dismiss');
  await generateSampleData(page);
  await visitScreen('library');
  await visitSheet(page, 'More', () => visitScreen('library-menu'));
  await visitSheet(page, /^Sort/, () => visitScreen('sort'));
  await selectTraces(page, ['Sample_F']);
  await visitScreen('selection');
  await visitSheet(page, 'Rename', () => visitScreen('rename'));
  await visitSheet(page, 'Trim', () => visitScreen('bulk-trim'));
  await visitSheet(page, 'Export', () => visitScreen('bulk-export'));
  await visitSheet(page, 'Delete', () => visitScreen('delete'));
}

async function tourTrace(page: Page, visitScreen: Visitor) {
  await openTrace(page, 'Sample_F');
  await visitScreen('trace');
  await visitSheet(page, 'Find', () => visitScreen('find'));
  await visitSheet(page, 'More', () => visitScreen('trace-menu'));
  await visitSheet(page, 'Trim', () => visitScreen('trim'));
  await visitSheet(page, 'Export', () => visitScreen('export'));
  await visitSheet(page, 'Details', () => visitScreen('details'));
  await goToBase(page, HETEROZYGOUS_BASE_NUMBER);
  await visitSheet(page, /^Edit base/, () => visitScreen('edit'));
}

async function tourAlignment(page: Page, visitScreen: Visitor) {
  await openTrace(page, 'Sample_F');
  await tapButton(page, 'Align');
  await tapControl(page, 'radio', /^Sample reference/);
  await visitScreen('align');
  await tapButton(page, 'Run alignment');
  await tapButton(page, /^170, Substitution/);
  await visitScreen('alignment');
  await tapControl(page, 'radio', /^Mixed/);
  await tapButton(page, /^282/);
  await visitScreen('mixed-sites');
  await tapControl(page, 'radio', 'Alignment');
  await visitScreen('alignment-text');
}

async function tourConsensus(page: Page, visitScreen: Visitor) {
  await tapControl(page, 'tab', 'Consensus');
  await visitSheet(page, /^Forward read/, () => visitScreen('trace-picker'));
  await mergePair(page, 'Sample_F', 'Sample_R');
  await findControl(page, 'button', 'Save').waitFor();
  await visitScreen('consensus');
  await saveMergedPair(page);
  await tapControl(page, 'radio', 'Sequence');
  await visitScreen('saved-consensus');
}

async function tourCloneCheck(page: Page, visitScreen: Visitor) {
  await selectTraces(page, ['Sample_F', 'Sample_R']);
  await tapButton(page, /^Check/);
  await tapControl(page, 'radio', /^Sample reference/);
  await visitScreen('new-clone-check');
  await tapButton(page, 'Run check');
  await waitForText(page, 'Reads aligned');
  await visitScreen('clone-check');
  await visitSheet(page, /^Verdict for/, () => visitScreen('verdict-feature'));
  await tapButton(page, /^170/);
  await visitScreen('read-stack');
  await page.reload();
  await tapButton(page, 'More');
  await tapButton(page, /^References/);
  await findControl(page, 'heading', 'References').waitFor();
  await visitScreen('references');
  await tapButton(page, /^Sample reference/);
  await visitScreen('reference');
}

async function tourPlate(page: Page, visitScreen: Visitor) {
  await importFiles(page, {
    name: 'Plate 7.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(simulatePlateZip(12)),
  });
  await visitScreen('import-summary');
  await tapButton(page, 'Open batch');
  await visitScreen('batch');
  await tapButton(page, 'Pair reads');
  await visitScreen('pairs');
  await tapButton(page, 'Merge all pairs');
  await findControl(page, 'button', /^Export FASTA/).waitFor();
  await visitScreen('merge-results');
}

async function tourLogAndSettings(page: Page, visitScreen: Visitor) {
  await tapControl(page, 'tab', 'Log');
  await visitScreen('log');
  await tapControl(page, 'tab', 'Settings');
  await visitScreen('settings');
  await tapButton(page, 'Licences');
  await visitScreen('licences');
}
