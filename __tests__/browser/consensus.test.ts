import { mergePair, saveMergedPair } from '../../test/browser/consensusActions';
import { importFiles } from '../../test/browser/libraryActions';
import {
  captureDownload,
  findControl,
  tapButton,
  waitForText,
} from '../../test/browser/pageActions';
import { setUpBrowser } from '../../test/browser/setUpBrowser';
import { waitUntilSheetCloses } from '../../test/browser/traceActions';
import { getCorpusPath } from '../../test/corpus';

const READ_NAMES = ['000465_11cF', '000465_11cR'];

const openPage = setUpBrowser();

/** The pair's first conflict is an A that the forward read missed, and its second a C/T site. */
async function openMergedPair() {
  const page = await openPage();
  await importFiles(
    page,
    READ_NAMES.map(name => getCorpusPath(`traces/staden/${name}.scf`)),
  );
  await mergePair(page, ...READ_NAMES);
  await findControl(page, 'radio', 'Conflicts (5)').waitFor();
  return page;
}

/** Returns each call letter of one read's excerpt with its horizontal centre, such as "T at 195". */
async function readExcerptLetters(page, roleLabel) {
  const openButton = findControl(page, 'button', new RegExp(`^Open in trace: ${roleLabel}`));
  const texts = openButton
    .locator('..')
    .locator('text')
    .filter({ hasText: /[ACGT]/ });
  await texts.first().waitFor();
  return texts.evaluateAll(elements =>
    elements.flatMap(element =>
      Array.from(element.textContent, (letter, index) => {
        const { x, width } = element.getExtentOfChar(index);
        return `${letter} at ${Math.round(x + width / 2)}`;
      }),
    ),
  );
}

async function deleteExtraBaseInTrace(page) {
  await tapButton(page, /^Open in trace: Reverse/);
  await tapButton(page, 'Edit base 572');
  await tapButton(page, /^Delete/);
  await tapButton(page, 'Close');
  await waitUntilSheetCloses(page);
  await tapButton(page, 'Back');
}

test('both traces line up base for base across a gap', async () => {
  const page = await openMergedPair();
  const forwardLetters = await readExcerptLetters(page, 'Forward');
  expect(forwardLetters).toHaveLength(16);
  expect(await readExcerptLetters(page, 'Reverse')).toEqual(expect.arrayContaining(forwardLetters));
});

test('a row of the conflict table shows its peaks', async () => {
  const page = await openMergedPair();
  await tapButton(page, /^Position 582/);
  await waitForText(page, '3 of 5 · position 582');
  expect(await findControl(page, 'button', /Forward, base 553/).isVisible()).toBe(true);
});

test('a settled site reaches the exported FASTA', async () => {
  const page = await openMergedPair();
  await tapButton(page, 'Next conflict');
  await tapButton(page, 'Use C');
  await waitForText(page, 'Settled as C');
  await saveMergedPair(page);
  await tapButton(page, 'Export');
  const { text } = await captureDownload(page, () => tapButton(page, /^FASTA/));
  const sequence = text.replace(/^>.*|\n/g, '');
  expect([sequence[280], sequence[581]]).toEqual(['C', 'Y']);
});

test.each([
  ['an unsaved', async () => undefined],
  ['a saved', saveMergedPair],
])('coming back from an edit in the trace updates %s consensus', async (_, prepareResult) => {
  const page = await openMergedPair();
  await prepareResult(page);
  await deleteExtraBaseInTrace(page);
  await findControl(page, 'radio', 'Conflicts (4)').waitFor();
  expect(await findControl(page, 'group', 'Bases: 649').isVisible()).toBe(true);
});
