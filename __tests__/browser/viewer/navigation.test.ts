import { createRandom, drawSequence } from '../../../src/domain/sample/random';
import { reverseComplement } from '../../../src/domain/sequence/iupac';
import {
  findChromatogram,
  getBox,
  readLetters,
  readVisibleBases,
  readVisibleText,
  readZoom,
} from '../../../test/browser/chromatogramQueries';
import { findControl, tapButton, waitForText } from '../../../test/browser/pageActions';
import { dragHorizontally, pinchAt, stopFling } from '../../../test/browser/touchActions';
import { flipOrientation, goToBase, tapLetterAt } from '../../../test/browser/traceActions';
import {
  getExpectedBases,
  readScrollOffset,
  setUpViewer,
  VIEWER_READ,
} from '../../../test/browser/viewerFixture';
import { buildAbifBytes } from '../../../test/traceBuilders';

const { openFile, openReadAt } = setUpViewer();

const CENTER = { x: 195, y: 500 };
const PX_PER_BASE = 20;

test('a trace opens at its first kept base', async () => {
  const page = await openFile(buildAbifBytes(VIEWER_READ));

  const handle = await getBox(findControl(page, 'slider', 'First kept base'));
  const keptLetters = (await readLetters(page)).filter(letter => letter.x > handle.center.x);

  expect(keptLetters.map(letter => letter.text).join('')).toBe(getExpectedBases('fwd', 41, 55));
});

describe.each(['fwd', 'rev'])('in orientation %s', orientation => {
  const direction = orientation === 'fwd' ? 1 : -1;

  test('the ruler shows the numbers of the file', async () => {
    const page = await openReadAt(305, orientation);

    expect(await readVisibleText(page, 'ruler')).toBe(orientation === 'fwd' ? '300310' : '310300');
  });

  test('a drag moves the bases with the finger', async () => {
    const page = await openReadAt(300, orientation);
    const initialOffset = await readScrollOffset(page, orientation);

    await dragHorizontally(page, CENTER, -8 * PX_PER_BASE, { moveCount: 20 });

    const movedBaseCount = (await readScrollOffset(page, orientation)) - initialOffset;
    expect(Math.abs(movedBaseCount - 8)).toBeLessThanOrEqual(1);
  });

  test('a fling continues after the finger lifts', async () => {
    const page = await openReadAt(300, orientation);
    const initialOffset = await readScrollOffset(page, orientation);

    await dragHorizontally(page, CENTER, -8 * PX_PER_BASE, { moveCount: 6, isFling: true });

    expect((await readScrollOffset(page, orientation)) - initialOffset).toBeGreaterThan(10);
    await stopFling(page, CENTER);
  });

  test('a pinch zooms about the fingers', async () => {
    const page = await openReadAt(300, orientation);
    const focalX = CENTER.x + 3 * PX_PER_BASE;

    await pinchAt(page, { x: focalX, y: CENTER.y }, 60, 240);

    expect(await readZoom(page)).toBeGreaterThan(2);
    await tapLetterAt(page, focalX);
    expect(await findControl(page, 'heading', /^Base /).getAttribute('aria-label')).toBe(
      `Base ${300 + 3 * direction}`,
    );
  });

  test('scrubbing the overview moves through the read', async () => {
    const page = await openReadAt(300, orientation);
    const overview = await getBox(findControl(page, 'slider', 'Overview'));

    await dragHorizontally(page, overview.center, 190);

    expect((await readVisibleBases(page)).slice(-15)).toBe(
      getExpectedBases(orientation).slice(-15),
    );
  });

  test('flipping keeps the same bases in view', async () => {
    const page = await openReadAt(200, orientation);

    await flipOrientation(page);

    expect(await readVisibleBases(page)).toBe(
      reverseComplement(getExpectedBases(orientation, 191, 209)),
    );
  });

  test('turning the phone keeps the same bases in the middle', async () => {
    const page = await openReadAt(200, orientation);

    await page.setViewportSize({ width: 844, height: 390 });

    expect(await readVisibleBases(page)).toBe(getExpectedBases(orientation, 179, 221));
  });

  test('next and previous step through the review items', async () => {
    const page = await openReadAt(200, orientation);
    const [rightNumber, leftNumber] = orientation === 'fwd' ? [250, 150] : [150, 250];

    await tapButton(page, 'Next to check');
    expect(await readVisibleBases(page)).toBe(
      getExpectedBases(orientation, rightNumber - 9, rightNumber + 9),
    );

    await tapButton(page, 'Previous to check');
    await waitForText(page, leftNumber === 150 ? 'Mixed peak' : 'Low quality');
    expect(await readVisibleBases(page)).toBe(
      getExpectedBases(orientation, leftNumber - 9, leftNumber + 9),
    );
  });
});

test('turning the phone and back at the start of a read restores the view', async () => {
  const page = await openReadAt(1, 'fwd');
  const portraitBases = await readVisibleBases(page);

  await page.setViewportSize({ width: 844, height: 390 });
  expect(await readVisibleBases(page)).toContain(portraitBases);
  await page.setViewportSize({ width: 390, height: 844 });

  expect(await readVisibleBases(page)).toBe(portraitBases);
});

test.each([
  ['Zoom in', [2, 4, 8]],
  ['Zoom out', [0.5, 0.25]],
])('%s steps through %j and is then disabled', async (buttonName, expectedZooms) => {
  const page = await openFile(buildAbifBytes(VIEWER_READ));

  for (const expectedZoom of expectedZooms) {
    await tapButton(page, buttonName);
    expect(await readZoom(page)).toBe(expectedZoom);
  }

  expect(await findControl(page, 'button', buttonName).isDisabled()).toBe(true);
});

describe('with a long read', () => {
  const openRandomRead = (baseCount: number) =>
    openFile(buildAbifBytes({ calls: drawSequence(createRandom(baseCount), baseCount) }));

  test('no Svg is wider than a small screen, even at the greatest zoom', async () => {
    const page = await openRandomRead(5000);
    await page.setViewportSize({ width: 320, height: 568 });
    await goToBase(page, 2500);

    const { center } = await getBox(findChromatogram(page));
    await pinchAt(page, center, 50, 300);
    await pinchAt(page, center, 50, 300);

    expect(await readZoom(page)).toBeCloseTo(8);
    const widths = await page
      .locator('svg')
      .evaluateAll(elements => elements.map(element => element.getBoundingClientRect().width));
    expect(Math.max(...widths)).toBeLessThanOrEqual(320);
  });

  test('5,000 bases mount as many nodes as 500', async () => {
    async function countNodes(page) {
      await goToBase(page, 250);
      await page.getByRole('status').waitFor({ state: 'detached' });
      return page
        .locator('#root *')
        .evaluateAll(elements => elements.filter(element => element.checkVisibility()).length);
    }
    const page = await openRandomRead(500);
    const shortReadCount = await countNodes(page);

    await tapButton(page, 'Back');
    await openRandomRead(5000);

    expect(await countNodes(page)).toBe(shortReadCount);
  });
});
