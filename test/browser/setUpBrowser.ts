import { launchApp } from './launchApp';

/**
 * Registers the Jest hooks of a browser test file and returns its `openPage`. A test fails when one
 * of its pages logs a console error or requests anything but the app's own files.
 */
export function setUpBrowser() {
  let app;
  const openedPages = [];

  beforeAll(async () => {
    app = await launchApp();
  });
  afterAll(() => app.close());
  afterEach(async () => {
    const pages = openedPages.splice(0);
    for (const { page } of pages) await page.context().close();
    expect(pages.flatMap(({ problems }) => problems)).toEqual([]);
  });

  return async function openPage(options = {}) {
    const opened = await app.openPage(options);
    openedPages.push(opened);
    return opened.page;
  };
}
