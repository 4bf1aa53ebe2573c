import { parse } from 'node:path';
import { alignToText } from '../../test/browser/alignmentActions';
import { importFiles, openTrace } from '../../test/browser/libraryActions';
import {
  captureDownload,
  findControl,
  tapButton,
  tapControl,
  waitForText,
} from '../../test/browser/pageActions';
import { setUpBrowser } from '../../test/browser/setUpBrowser';
import { waitUntilSheetCloses } from '../../test/browser/traceActions';
import { getCorpusPath, readCorpusText } from '../../test/corpus';

const openPage = setUpBrowser();

/** Imports `tracePaths` and aligns the first. All paths are below the corpus's traces/. */
async function openAlignment(tracePaths: string[], referencePath: string, pageOptions = {}) {
  const page = await openPage(pageOptions);
  await importFiles(
    page,
    tracePaths.map(path => getCorpusPath(`traces/${path}`)),
  );
  await openTrace(page, parse(tracePaths[0]).name);
  await alignToText(page, readCorpusText(`traces/${referencePath}`));
  return page;
}

test('a heterozygous deletion is the headline, and both alleles export', async () => {
  const page = await openAlignment(['sangerseqR/heterozygous.ab1'], 'sangerseqR/exampleref.fasta');
  await waitForText(page, 'Heterozygous 10-base deletion at 231');
  const { text } = await captureDownload(page, () => tapButton(page, 'Export alleles as FASTA'));
  expect(text.replaceAll('\n', '')).toMatch(
    /^>heterozygous_Allele_1.*TTTACCACCGGGTCTCAGTA.*>heterozygous_Allele_2.*TTTACCAGTA/,
  );
});

test('a BRCA1 site opens onto both strands, scrolled into view', async () => {
  const tracePaths = ['staden/000465_11cF.scf', 'staden/000465_11cR.scf'];
  const page = await openAlignment(tracePaths, 'staden/HS14680.embl.fasta');
  await waitForText(page, 'Both strands show C/T at 2,430, C/T at 2,731.');
  await tapControl(page, 'radio', /^Mixed/);
  await tapButton(page, /^2,731, .*Both strands/);

  const buttons = findControl(page, 'button', /^Open in trace/);
  await page.waitForFunction(
    button => button.getBoundingClientRect().bottom <= innerHeight + 1,
    await buttons.last().elementHandle(),
  );
  expect(await buttons.count()).toBe(2);
});

test.each([
  ['forward', 'staden/000256_11cF.scf'],
  ['reverse', 'staden/000256_11cR.scf'],
])('correcting a %s read from its row removes the row', async (_direction, tracePath) => {
  const page = await openAlignment([tracePath], 'staden/HS14680.embl.fasta');
  const row = findControl(page, 'button', /^2,430, Substitution, T → C/);
  await row.tap();
  await tapButton(page, 'Open in trace');
  await tapButton(page, /^Edit base/);
  await tapButton(page, 'Change to T');
  await tapButton(page, 'Close');
  await waitUntilSheetCloses(page);
  await tapButton(page, 'Back');

  await findControl(page, 'button', /^2,731, Substitution/).waitFor();
  await row.waitFor({ state: 'detached' });
  expect(await findControl(page, 'button', 'Run again').count()).toBe(0);
});

test.each([320, 820])(
  'the alignment text fills a screen %p wide without being cut',
  async width => {
    const viewport = { width, height: 900 };
    const page = await openAlignment(['cfutils/B5-M13R_B07.ab1'], 'cfutils/ref.fa', { viewport });
    await tapControl(page, 'radio', 'Alignment');
    const line = page
      .getByText(/^[ACGT]{20,}$/)
      .filter({ visible: true })
      .first();
    const filledShare = await line.evaluate(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return range.getBoundingClientRect().width / element.clientWidth;
    });
    expect(filledShare).toBeGreaterThan(0.8);
    expect(filledShare).toBeLessThanOrEqual(1);
  },
);
