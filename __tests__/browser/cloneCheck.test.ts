import { prepareCloneCheck, runCloneCheck } from '../../test/browser/cloneCheckActions';
import {
  captureDownload,
  findControl,
  tapButton,
  tapControl,
  waitForText,
} from '../../test/browser/pageActions';
import { setUpBrowser } from '../../test/browser/setUpBrowser';
import { dragHorizontally } from '../../test/browser/touchActions';
import { waitUntilSheetCloses } from '../../test/browser/traceActions';
import { getCorpusPath } from '../../test/corpus';

const openPage = setUpBrowser();

async function openCheck(tracePaths, referencePath, pageOptions = {}) {
  const page = await openPage(pageOptions);
  await prepareCloneCheck(
    page,
    tracePaths.map(path => getCorpusPath(`traces/${path}`)),
    getCorpusPath(`traces/${referencePath}`),
  );
  await runCloneCheck(page);
  return page;
}

function openPearlCheck(sampleNumbers, pageOptions = {}) {
  return openCheck(
    sampleNumbers.map(number => `pearl/sample_${number}.abi`),
    'pearl/sample.fa',
    pageOptions,
  );
}

async function openPearlStack(pageOptions = {}) {
  const page = await openPearlCheck([1, 6], pageOptions);
  await tapButton(page, /^2,325 T→A/);
  await findControl(page, 'img', 'Peaks of sample_6').locator('svg').first().waitFor();
  return page;
}

const readButtonName = (page, name) =>
  findControl(page, 'button', name).first().getAttribute('aria-label');

test('the nine Pearl reads show T→A at 2,325 and their uncovered ranges', async () => {
  const page = await openPearlCheck([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  expect(await readButtonName(page, /^2,325 T→A/)).toMatch(
    /Differs, Supported by sample_\d, sample_\d/,
  );
  expect(await page.getByRole('alert').filter({ hasText: 'Differs' }).innerText()).toMatch(
    /Not covered: 1–1,\d{3}; 4,\d{3}–6,594/,
  );
  await tapControl(page, 'radio', 'Coverage');
  expect(await readButtonName(page, /not covered$/)).toMatch(/^1–1,\d{3}, /);
});

test.each([1, 2])('guide clone %i differs from its map in both guides', async cloneNumber => {
  const page = await openCheck(
    [`sangerseq_viewer/Spec-2xU6gRNA-${cloneNumber}.ab1`],
    'sangerseq_viewer/puc19_spec_2xu6grna.gb',
    { viewport: { width: 820, height: 2000 } },
  );
  await tapButton(page, /^Verdict for/);
  const options = findControl(page, 'radio', /^gRNA-\d,/);
  await options.nth(1).waitFor();
  expect(await options.evaluateAll(elements => elements.map(element => element.ariaLabel))).toEqual(
    ['gRNA-1, misc feature · 1,501–1,520, Differs', 'gRNA-2, misc feature · 1,853–1,872, Differs'],
  );
});

test('a tap near a difference on the map opens its reads', async () => {
  const page = await openPearlCheck([1, 6]);
  const map = findControl(page, 'img', /^Map of the reads/);
  const { width, height } = await map.boundingBox();
  await map.tap({ position: { x: (width * 2330) / 6594, y: height / 2 } });
  expect(await findControl(page, 'heading', /^Reads at/).innerText()).toBe('Reads at 2,325');
});

test('the stacked traces scroll together with the reference', async () => {
  const page = await openPearlStack();
  const strips = findControl(page, 'img', /^(Reference bases|Peaks of)/);
  const { y } = await strips.nth(1).boundingBox();
  await dragHorizontally(page, { x: 350, y: y + 50 }, -300);
  const offsets = await strips.evaluateAll(elements =>
    elements.map(element => new DOMMatrix(getComputedStyle(element.firstElementChild).transform).e),
  );
  expect(offsets[0]).toBeLessThan(-200);
  expect(offsets).toEqual(Array(3).fill(offsets[0]));
});

test('the stack draws a few tiles, none wider than a small phone', async () => {
  const page = await openPearlStack({ viewport: { width: 320, height: 844 } });
  const widths = await findControl(page, 'img', 'Peaks of sample_6')
    .locator('svg')
    .evaluateAll(elements => elements.map(element => element.clientWidth));
  expect(widths).toHaveLength(3);
  expect(Math.max(...widths)).toBeLessThanOrEqual(320);
});

test('an edit made from the stack outdates the check until it is run again', async () => {
  const page = await openPearlStack();
  await tapButton(page, 'sample_1, Forward, base 124, open in trace');
  for (const name of ['Edit base 124', 'Change to T', 'Close']) await tapButton(page, name);
  await waitUntilSheetCloses(page);
  await tapButton(page, 'Back');
  await waitForText(page, /^This read has changed/);
  await tapButton(page, 'Back');
  await tapButton(page, 'Run again');
  expect(await readButtonName(page, /^2,325 T→A, Reads disagree/)).toContain(
    'Contradicted by sample_1',
  );
});

test('the assembled FASTA has the difference, and N outside the reads', async () => {
  const page = await openPearlCheck([1, 6]);
  await tapButton(page, 'Export');
  const { text } = await captureDownload(page, () => tapButton(page, /^Assembled FASTA/));
  expect(text.split('\n').slice(1).join('')).toMatch(/^N{1800}.*CGAGGATAAGAAGCTGA.*N{3600}$/);
});
