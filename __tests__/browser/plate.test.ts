import { findTraceRow, importFiles } from '../../test/browser/libraryActions';
import {
  captureDownload,
  findControl,
  tapButton,
  waitForText,
} from '../../test/browser/pageActions';
import { setUpBrowser } from '../../test/browser/setUpBrowser';
import { dragHorizontally } from '../../test/browser/touchActions';
import { buildFailedReadFile, buildPlateFiles, drawTemplate } from '../../test/buildPlate';
import { buildZip } from '../../test/buildZip';

/** Choosing the file happens outside the page. */
const FILE_CHOOSER_TAP_COUNT = 1;

/** Chromium sends no click for a tap that closely follows a swipe. */
const FLING_DURATION_MS = 1000;
const PLATE_TIMEOUT_MS = 300_000;

const openPage = setUpBrowser();

function importZip(page, files) {
  return importFiles(page, {
    name: 'plate7.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(buildZip(files)),
  });
}

async function openWithSwipedRow() {
  const page = await openPage();
  await importZip(page, buildPlateFiles([drawTemplate(1)]));
  await tapButton(page, 'Dismiss');
  const row = findTraceRow(page, 'iso1_27F_A01');
  await row.tap({ trial: true });
  const { x, y, width } = await row.boundingBox();
  await dragHorizontally(page, { x: x + width - 20, y: y + 30 }, -180);
  await page.waitForTimeout(FLING_DURATION_MS);
  return page;
}

test(
  'turns a zip of 96 reads into a FASTA of consensus sequences in at most eight taps',
  async () => {
    const templates = Array.from({ length: 48 }, (_, seed) => drawTemplate(seed));
    const page = await openPage();
    const taps = await page.evaluateHandle(() => {
      const counter = { count: 0 };
      addEventListener('pointerdown', () => counter.count++, { capture: true });
      return counter;
    });

    await importZip(page, buildPlateFiles(templates));
    await tapButton(page, 'Open batch');
    await tapButton(page, 'Pair reads');
    await tapButton(page, 'Merge all pairs');
    const { text } = await captureDownload(page, () => tapButton(page, /^Export FASTA/));

    const records = [...text.matchAll(/>(\S+).*\n([^>]+)/g)].map(([, name, lines]) => [
      name,
      lines.replace(/\n/g, ''),
    ]);
    expect(records).toEqual(templates.map((template, index) => [`iso${index + 1}`, template]));
    expect((await taps.jsonValue()).count + FILE_CHOOSER_TAP_COUNT).toBe(6);
  },
  PLATE_TIMEOUT_MS,
);

test('opens a trace from its well on a 384-well map', async () => {
  const page = await openPage();
  await importZip(page, [
    ...buildPlateFiles([drawTemplate(1)]),
    buildFailedReadFile('blank', 'P24'),
  ]);
  await tapButton(page, 'Open batch');
  const plateMap = findControl(page, 'img', 'Plate map with 384 wells');
  await plateMap.waitFor();
  const { width, height } = await plateMap.boundingBox();
  await plateMap.tap({ position: { x: width - 20, y: height - 20 } });
  await tapButton(page, /^blank, P24/);
  await findControl(page, 'heading', 'blank').waitFor();
});

test('renames a trace from a swipe, and keeps the name after a reload', async () => {
  const page = await openWithSwipedRow();
  await tapButton(page, 'Rename');
  await findControl(page, 'textbox', 'Name').fill('control');
  await tapButton(page, 'Save name');
  await findTraceRow(page, 'control').waitFor();
  await page.reload();
  await findTraceRow(page, 'control').waitFor();
});

test('deletes a trace from a swipe', async () => {
  const page = await openWithSwipedRow();
  await tapButton(page, 'Delete');
  await waitForText(page, /^iso1_27F_A01, its edits/);
  await tapButton(page, 'Delete');
  await waitForText(page, '1 trace deleted');
  expect(await findControl(page, 'button', /^iso1_/).count()).toBe(1);
});
