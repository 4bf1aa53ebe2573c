import type { Browser } from 'playwright-core';

/** Prints `html` as Android's web view does: the document's own CSS sets the size and margins. */
export async function printReport(browser: Browser, html: string): Promise<Buffer> {
  const page = await browser.newPage();
  await page.setContent(html);
  const pdfBytes = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return pdfBytes;
}
