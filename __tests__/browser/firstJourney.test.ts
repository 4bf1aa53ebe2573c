import { alignToText } from '../../test/browser/alignmentActions';
import { mergePair, saveMergedPair } from '../../test/browser/consensusActions';
import { findTraceRow, importFiles, openTrace } from '../../test/browser/libraryActions';
import {
  captureDownload,
  findControl,
  tapButton,
  tapControl,
  waitForText,
} from '../../test/browser/pageActions';
import { setUpBrowser } from '../../test/browser/setUpBrowser';
import { tapBase, waitUntilSheetCloses } from '../../test/browser/traceActions';
import { getCorpusPath, readCorpusSequence, readCorpusText } from '../../test/corpus';

const REFERENCE_PATH = 'traces/staden/HS14680.embl.fasta';
const TRACE_PATHS = [
  'traces/staden/000465_11cF.scf',
  'traces/staden/000465_11cR.scf',
  'traces/cutepeaks/A_forward.ab1',
];

const openPage = setUpBrowser();

async function trimToRange(page, firstBase, lastBase) {
  await tapButton(page, 'Trim');
  await tapControl(page, 'radio', 'Range');
  await findControl(page, 'textbox', /^First/).fill(firstBase);
  await findControl(page, 'textbox', /^Last/).fill(lastBase);
  await tapButton(page, 'Apply trim');
  await waitUntilSheetCloses(page);
}

async function downloadFasta(page) {
  await tapButton(page, 'Export');
  const { text } = await captureDownload(page, () => tapButton(page, /^FASTA,/));
  await waitUntilSheetCloses(page);
  return text;
}

/** Returns the reference around a 1-based position, with `code` at that position. */
function buildSiteContext(position, code) {
  const reference = readCorpusSequence(REFERENCE_PATH);
  return (
    reference.slice(position - 11, position - 1) + code + reference.slice(position, position + 10)
  );
}

test('a real pair is trimmed, edited, aligned, merged and exported, and survives a reload', async () => {
  const page = await openPage();
  await importFiles(page, TRACE_PATHS.map(getCorpusPath));
  await openTrace(page, '000465_11cF');
  await trimToRange(page, '30', '600');
  await tapBase(page, 100);
  await tapButton(page, 'Change to N');
  await tapButton(page, 'Close');
  await waitUntilSheetCloses(page);
  await alignToText(page, readCorpusText(REFERENCE_PATH));
  await findControl(page, 'group', 'Orientation: Forward').waitFor();

  await page.reload();
  await mergePair(page, '000465_11cF', '000465_11cR');
  await saveMergedPair(page);
  const fasta = await downloadFasta(page);
  expect(fasta.replaceAll('\n', '')).toContain(buildSiteContext(2430, 'Y'));
  expect(fasta.replaceAll('\n', '')).toContain(buildSiteContext(2731, 'Y'));

  await page.reload();
  await findTraceRow(page, 'A_forward').waitFor();
  expect(await findTraceRow(page, '000465_11cF').innerText()).toContain('1 edit');
  await openTrace(page, '000465_11cF');
  await waitForText(page, 'kept 30–600');
  await tapButton(page, 'Align');
  await findControl(page, 'button', /identity/).waitFor();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await tapControl(page, 'tab', 'Consensus');
  await tapButton(page, /^000465/);
  expect(await downloadFasta(page)).toBe(fasta);
});
