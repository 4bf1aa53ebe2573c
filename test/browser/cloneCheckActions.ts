import { parse } from 'node:path';
import type { Page } from 'playwright-core';
import { importFiles, selectTraces } from './libraryActions';
import { chooseFiles, tapButton, waitForText } from './pageActions';

type FileContent = { name: string; mimeType: string; buffer: Buffer };

/** From the Library: imports and selects the traces, then opens the reference, ready to run. */
export async function prepareCloneCheck(
  page: Page,
  traceFiles: string[] | FileContent[],
  referenceFile: string | FileContent,
) {
  await importFiles(page, traceFiles);
  await selectTraces(
    page,
    traceFiles.map(file => parse(typeof file === 'string' ? file : file.name).name),
  );
  await tapButton(page, /^Check/);
  await chooseFiles(page, 'Open file', referenceFile);
  await waitForText(page, 'Opened');
}

export async function runCloneCheck(page: Page) {
  await tapButton(page, 'Run check');
  await waitForText(page, 'Reads aligned');
}
