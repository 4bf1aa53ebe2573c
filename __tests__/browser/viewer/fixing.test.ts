import {
  getBox,
  measureShapeHeight,
  readVisibleBases,
  waitUntilSettled,
} from '../../../test/browser/chromatogramQueries';
import {
  captureDownload,
  findControl,
  tapButton,
  waitForText,
} from '../../../test/browser/pageActions';
import { dragHorizontally } from '../../../test/browser/touchActions';
import {
  getLetterRowPoint,
  goToBase,
  tapLetterAt,
  waitUntilSheetCloses,
} from '../../../test/browser/traceActions';
import { getExpectedBases, setUpViewer } from '../../../test/browser/viewerFixture';
import { readFigureBases } from '../../../test/chromatogramShapes';

const { openReadAt } = setUpViewer();

const CENTER_X = 195;
const PX_PER_BASE = 20;

async function expectCopiedBases(page, expectedBases: string) {
  await waitForText(page, `Copied ${expectedBases.length} `);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(expectedBases);
}

/** Presses `buttonNames` in the edit sheet of base 300, and centres that base again. */
async function editCenterBase(page, buttonNames: string[]) {
  await tapLetterAt(page, CENTER_X);
  for (const buttonName of buttonNames) await tapButton(page, buttonName);
  await tapButton(page, 'Close');
  await waitUntilSheetCloses(page);
  await goToBase(page, 300);
}

function readSheetTitle(page) {
  return findControl(page, 'heading', /^Base /).getAttribute('aria-label');
}

describe.each(['fwd', 'rev'])('in orientation %s', orientation => {
  const direction = orientation === 'fwd' ? 1 : -1;

  test('undo and redo remove and restore a changed letter', async () => {
    const page = await openReadAt(300, orientation);
    const originalBases = getExpectedBases(orientation, 291, 309);
    await editCenterBase(page, ['Change to K GT']);

    await tapButton(page, 'Undo');
    await waitForText(page, /^Undone/);
    expect(await readVisibleBases(page)).toBe(originalBases);

    await tapButton(page, 'Redo');
    await waitForText(page, /^Redone/);
    expect(await readVisibleBases(page)).toBe(
      `${originalBases.slice(0, 9)}K${originalBases.slice(10)}`,
    );
  });

  test('an inserted base is marked and can be tapped', async () => {
    const page = await openReadAt(300, orientation);
    await editCenterBase(page, ['Insert a base', 'Insert A']);
    expect(await measureShapeHeight(page, 'inserted-marks')).toBeGreaterThan(0);

    await tapLetterAt(page, CENTER_X + 12);

    expect(await readSheetTitle(page)).toBe(orientation === 'fwd' ? 'Base 300+1' : 'Base 299+1');
  });

  test('a deleted base is marked and can be tapped', async () => {
    const page = await openReadAt(300, orientation);
    await editCenterBase(page, ['Delete this base']);
    expect(await measureShapeHeight(page, 'deleted-marks')).toBeGreaterThan(0);

    await tapLetterAt(page, CENTER_X);

    expect(await readSheetTitle(page)).toBe('Base 300');
  });

  test.each([
    { handleName: 'First kept base', baseNumber: 41, expectedRange: '46–560' },
    { handleName: 'Last kept base', baseNumber: 560, expectedRange: '41–565' },
  ])(
    'dragging "$handleName" trims to the nearest base',
    async ({ handleName, baseNumber, expectedRange }) => {
      const page = await openReadAt(baseNumber, orientation);
      const handle = findControl(page, 'slider', handleName);
      const { center } = await getBox(handle);

      await dragHorizontally(page, center, direction * 5.3 * PX_PER_BASE);

      await waitForText(page, `kept ${expectedRange}`);
      await waitUntilSettled(page);
      expect((await getBox(handle)).center.x - center.x).toBeCloseTo(direction * 5 * PX_PER_BASE);
    },
  );

  test('a base beside a trim handle can be tapped', async () => {
    const page = await openReadAt(41, orientation);

    await tapLetterAt(page, CENTER_X);

    expect(await readSheetTitle(page)).toBe('Base 41');
  });

  test('holding a base and dragging selects a stretch to copy', async () => {
    const page = await openReadAt(300, orientation);

    await dragHorizontally(
      page,
      await getLetterRowPoint(page, CENTER_X),
      direction * 7 * PX_PER_BASE,
      { holdMs: 700 },
    );
    await tapButton(page, 'Copy selection');

    await expectCopiedBases(page, getExpectedBases(orientation, 300, 307));
  });

  test('two taps select a stretch longer than the screen', async () => {
    const page = await openReadAt(300, orientation);

    await tapButton(page, 'More');
    await tapButton(page, /^Select a stretch/);
    await waitForText(page, 'Tap the first base');
    await tapLetterAt(page, CENTER_X);
    await waitForText(page, 'Tap the last base');
    await goToBase(page, 420);
    await tapLetterAt(page, CENTER_X);
    await tapButton(page, 'Copy selection');

    await expectCopiedBases(page, getExpectedBases(orientation, 300, 420));
  });

  test('one tap copies the kept read', async () => {
    const page = await openReadAt(300, orientation);

    await tapButton(page, 'Copy');

    await expectCopiedBases(page, getExpectedBases(orientation, 41, 560));
  });

  test('the shared figure has the bases in view', async () => {
    const page = await openReadAt(300, orientation);

    await tapButton(page, 'More');
    const figure = await captureDownload(page, () => tapButton(page, /^Share as figure/));

    expect(figure.name).toContain(orientation === 'fwd' ? '_290-310.svg' : '_290-310_revcomp.svg');
    expect(readFigureBases(figure.text)).toBe(getExpectedBases(orientation, 290, 310));
  });
});
