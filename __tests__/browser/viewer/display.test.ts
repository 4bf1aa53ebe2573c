import {
  getBox,
  measureShapeHeight,
  readGlyphs,
  readVisibleText,
} from '../../../test/browser/chromatogramQueries';
import { findControl, tapButton, tapControl } from '../../../test/browser/pageActions';
import { dragHorizontally } from '../../../test/browser/touchActions';
import { goToBase, waitUntilSheetCloses } from '../../../test/browser/traceActions';
import { setUpViewer } from '../../../test/browser/viewerFixture';
import { readCorpusBytes } from '../../../test/corpus';
import { buildAbifBytes } from '../../../test/traceBuilders';

const { openFile, openReadAt } = setUpViewer();

describe.each(['fwd', 'rev'])('in orientation %s', orientation => {
  test('a flag shows its suggested code under its base', async () => {
    const page = await openReadAt(150, orientation);

    expect(await readGlyphs(page, 'flag-codes')).toMatchObject([
      { text: orientation === 'fwd' ? 'R' : 'Y', x: expect.closeTo(195, 0) },
    ]);
  });

  test('a mixed stretch is one labelled band instead of flags', async () => {
    const page = await openFile(readCorpusBytes('traces/sangerseqR/heterozygous.ab1'), orientation);

    await goToBase(page, 300);

    expect(await readVisibleText(page, 'flag-codes')).toBe('');
    expect(await getBox(page.getByTestId('mixed-band'))).toMatchObject({ x: 0, width: 390 });
    const label = await getBox(page.getByText(/^Mixed from \d+$/).filter({ visible: true }));
    expect(label.x).toBeCloseTo(8);
  });

  test('a channel toggle hides only its own curve', async () => {
    const page = await openReadAt(300, orientation);

    await tapControl(page, 'switch', 'A channel');

    expect(await measureShapeHeight(page, 'curve-A')).toBe(0);
    expect(await measureShapeHeight(page, 'curve-T')).toBeGreaterThan(100);
  });

  test('the height slider scales the peaks down to a quarter', async () => {
    const page = await openReadAt(300, orientation);
    const initialHeight = await measureShapeHeight(page, /^curve-/);
    const slider = await getBox(findControl(page, 'slider', 'Height'));

    await dragHorizontally(page, slider.center, -slider.width / 2);

    expect((await measureShapeHeight(page, /^curve-/)) / initialHeight).toBeCloseTo(0.25, 1);
  });

  test('the translation row follows the chosen frame and genetic code', async () => {
    // Frame 2 reads ATG TGA AGA TCA TAT forward, and ATA TGA TCT TCA CAT in reverse.
    const page = await openFile(buildAbifBytes({ calls: 'CATGTGAAGATCATATC' }), orientation);
    const readTranslation = () => readVisibleText(page, /^(amino-acids|stops)$/);
    expect(await readTranslation()).toBe('');

    await tapButton(page, 'More');
    await tapButton(page, /^Translation/);
    await tapControl(page, 'radio', 'Frame 2');
    expect(await readTranslation()).toBe(orientation === 'fwd' ? 'MStopRSY' : 'IStopSSH');

    await tapControl(page, 'radio', 'Vertebrate mitochondrial');
    await tapButton(page, 'Close');
    await waitUntilSheetCloses(page);
    expect(await readTranslation()).toBe(orientation === 'fwd' ? 'MWStopSY' : 'MWSSH');
  });
});
