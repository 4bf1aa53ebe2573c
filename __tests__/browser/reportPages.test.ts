import { runAlignment } from '../../src/actions/alignment/runAlignment';
import { editBase } from '../../src/actions/trace/editBases';
import { launchChromium } from '../../test/browser/launchApp';
import { loadCorpusTrace } from '../../test/corpusTraces';
import { exportFile } from '../../test/exportFixtures';
import { createPosition, startWithTrace } from '../../test/startWithTrace';

const ROW_SELECTOR = 'figure, tbody tr, pre, dl > div, .sequence > div';

let browser;
let reportHtml;

/** Returns a report with chromatogram rows, a long table of edits and alignment blocks. */
async function buildReportHtml() {
  const app = await startWithTrace(loadCorpusTrace('traces/cfutils/B5-M13R_B07.ab1'));
  const source = { kind: 'trace', id: app.traceId };
  for (let baseNumber = 100; baseNumber < 1000; baseNumber += 20) {
    const input = { position: createPosition(baseNumber), base: 'N', orientation: 'fwd' };
    await app.dispatch(editBase(app.traceId, input));
  }
  const reference = { name: 'map', sequence: app.trace.calls, circular: false, features: [] };
  await app.dispatch(runAlignment(source, { reference, shouldSave: false }));
  return (await exportFile(app, source, 'pdf')).text;
}

/**
 * Prints the report and returns the number of pages that each row is on. Each row is covered with a
 * link, for which Chromium writes one uncompressed annotation on every page that the link touches.
 */
async function countPagesPerRow(extraStyles) {
  const page = await browser.newPage();
  await page.setContent(reportHtml);
  await page.addStyleTag({ content: `${ROW_SELECTOR} { position: relative; } ${extraStyles}` });
  const linkUrls = await page.locator(ROW_SELECTOR).evaluateAll(rows =>
    rows.map((row, index) => {
      const link = document.createElement('a');
      link.href = `row:${index}`;
      link.style.cssText = 'position: absolute; inset: 2px';
      (row.querySelector('td') ?? row).append(link);
      return link.href;
    }),
  );
  const pdfText = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  await page.close();
  return linkUrls.map(url => pdfText.split(`/URI (${url})`).length - 1);
}

beforeAll(async () => {
  browser = await launchChromium();
  reportHtml = await buildReportHtml();
});
afterAll(() => browser.close());

test.each([0, 25, 120])('no row is cut when the content starts %i px lower', async offsetPx => {
  const pageCounts = await countPagesPerRow(`header { padding-top: ${offsetPx}px; }`);
  expect(pageCounts.length).toBeGreaterThan(100);
  expect(new Set(pageCounts)).toEqual(new Set([1]));
});

test('a row is cut without the page-break rules, so the check can fail', async () => {
  const pageCounts = await countPagesPerRow(
    '* { break-inside: auto !important; orphans: 1; widows: 1; } figure { padding: 200px 0; }',
  );
  expect(pageCounts).toContain(2);
});
