import type { Page } from 'playwright-core';
import { createRandom, drawSequence } from '../../src/domain/sample/random';
import { reverseComplement } from '../../src/domain/sequence/iupac';
import { buildAbifBytes, type SignalOptions } from '../traceBuilders';
import { readVisibleBases } from './chromatogramQueries';
import { launchApp } from './launchApp';
import { importFiles, openTrace } from './libraryActions';
import { findControl, tapButton } from './pageActions';
import { flipOrientation, goToBase, waitUntilSheetCloses } from './traceActions';

const RANDOM_CALLS = drawSequence(createRandom(4), 600);

/** Base 150 is an A over a G, which suggests R. Base 250 has Q12. Bases 41 to 560 are kept. */
export const VIEWER_READ = {
  calls: `${RANDOM_CALLS.slice(0, 148)}CAC${RANDOM_CALLS.slice(151)}`,
  quals: Array.from(RANDOM_CALLS, (_, index) => {
    if (index < 40 || index >= 560) return 5;
    return index === 249 ? 12 : 40;
  }),
  mixedPeaks: [{ position: 149, secondary: 'G' }],
} satisfies SignalOptions;

/**
 * Like `setUpBrowser`, but the tests of a file share one page, because loading it takes longer than
 * most of them. Each test imports a trace of its own.
 */
export function setUpViewer() {
  let app;
  let page: Page;
  let problems: string[];
  let traceCount = 0;

  beforeAll(async () => {
    app = await launchApp();
    ({ page, problems } = await app.openPage());
    await page.addStyleTag({ content: '* { animation-duration: 1ms !important }' });
  });
  afterAll(() => app.close());
  afterEach(async () => {
    if (await findControl(page, 'button', 'Close').isVisible()) await tapButton(page, 'Close');
    await waitUntilSheetCloses(page);
    await page.setViewportSize({ width: 390, height: 844 });
    await tapButton(page, 'Back');
    expect(problems.splice(0)).toEqual([]);
  });

  async function openFile(bytes: Uint8Array, orientation = 'fwd') {
    traceCount++;
    const name = `read${traceCount}`;
    await importFiles(page, {
      name: `${name}.ab1`,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    });
    await openTrace(page, name);
    if (orientation === 'rev') await flipOrientation(page);
    return page;
  }

  /** Opens VIEWER_READ with base `baseNumber` highlighted in the middle. */
  async function openReadAt(baseNumber: number, orientation = 'fwd') {
    await openFile(buildAbifBytes(VIEWER_READ), orientation);
    await goToBase(page, baseNumber);
    return page;
  }

  return { openFile, openReadAt };
}

/** Returns VIEWER_READ's bases between two 1-based numbers, both included, as `orientation` shows them. */
export function getExpectedBases(
  orientation: string,
  firstNumber = 1,
  lastNumber = VIEWER_READ.calls.length,
) {
  const bases = VIEWER_READ.calls.slice(firstNumber - 1, lastNumber);
  return orientation === 'fwd' ? bases : reverseComplement(bases);
}

/** Returns how many of VIEWER_READ's bases lie to the left of the screen. */
export async function readScrollOffset(page: Page, orientation: string): Promise<number> {
  const visibleBases = await readVisibleBases(page);
  const offset = getExpectedBases(orientation).indexOf(visibleBases);
  if (offset < 0 || visibleBases === '')
    throw new Error(`Visible bases "${visibleBases}" are not part of the read`);
  return offset;
}
