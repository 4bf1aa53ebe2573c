import { alignToSavedReference, alignToText } from '../../test/browser/alignmentActions';
import { findChromatogram } from '../../test/browser/chromatogramQueries';
import { mergePair, saveMergedPair } from '../../test/browser/consensusActions';
import {
  generateSampleData,
  importFiles,
  openTrace,
  selectTraces,
} from '../../test/browser/libraryActions';
import {
  captureDownload,
  findControl,
  tapControl,
  waitForText,
} from '../../test/browser/pageActions';
import { setUpBrowser } from '../../test/browser/setUpBrowser';
import { goToBase, tapBase } from '../../test/browser/traceActions';
import { declareAcceptanceChecks } from '../acceptance/acceptanceChecks';

const openPage = setUpBrowser();

const buildFilePayload = ({ name, bytes }) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(bytes),
});

declareAcceptanceChecks(async () => {
  const page = await openPage();
  return {
    alignToSavedReference: name => alignToSavedReference(page, name),
    alignToText: text => alignToText(page, text),
    generateSampleData: () => generateSampleData(page),
    mergePair: (forwardName, reverseName) => mergePair(page, forwardName, reverseName),
    openTrace: name => openTrace(page, name),
    saveMergedPair: () => saveMergedPair(page),
    selectTraces: names => selectTraces(page, names),
    tapBase: baseNumber => tapBase(page, baseNumber),
    typeText: (label, text) => findControl(page, 'textbox', label).fill(text),
    press: (role, name) => tapControl(page, role, name),
    importFiles: files => importFiles(page, files.map(buildFilePayload)),
    captureShare: startShare => captureDownload(page, startShare),
    readName: (role, name) => findControl(page, role, name).getAttribute('aria-label'),
    describeBase: async baseNumber => {
      await goToBase(page, baseNumber);
      return findChromatogram(page).getAttribute('aria-valuetext');
    },
    assertShown: (role, name) => findControl(page, role, name).waitFor(),
    assertTextShown: text => waitForText(page, text),
    assertTrimShadeShown: () => page.getByTestId('trim-shade').first().waitFor(),
    waitUntilAbsent: (role, name) =>
      page.getByRole(role, { name, exact: true }).waitFor({ state: 'detached' }),
    disableNetwork: async () => {
      // A phone has the fonts in its bundle, whereas a page fetches each at its first use.
      await page.evaluate('Promise.all([...document.fonts].map(font => font.load()))');
      await page.context().setOffline(true);
    },
    restart: () => page.reload(),
  };
});
