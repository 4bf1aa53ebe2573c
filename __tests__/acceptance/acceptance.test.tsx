import { screen, waitFor } from '@testing-library/react-native';
import { alignToSavedReference, alignToText } from '../../test/alignmentActions';
import { mergePair, saveMergedPair } from '../../test/consensusActions';
import {
  generateSampleData,
  importFiles,
  openTrace,
  selectTraces,
} from '../../test/libraryActions';
import { captureSharedFile, pressControl, renderApp, typeText } from '../../test/renderApp';
import { findChromatogram, goToBase, layOutChromatogram, tapBase } from '../../test/traceActions';
import { declareAcceptanceChecks } from './acceptanceChecks';

const findControl = (role, name) => screen.findByRole(role, { name });

function throwNetworkError() {
  throw new Error('Network request failed: the device is offline');
}

declareAcceptanceChecks(async () => {
  const device = await renderApp();
  return {
    alignToSavedReference,
    alignToText,
    generateSampleData,
    mergePair,
    openTrace,
    saveMergedPair,
    selectTraces,
    tapBase,
    typeText,
    press: pressControl,
    importFiles: files => importFiles(device, files),
    captureShare: startShare => captureSharedFile(device, startShare),
    readName: async (role, name) => {
      const { props } = await findControl(role, name);
      return props.accessibilityLabel ?? props['aria-label'];
    },
    describeBase: async baseNumber => {
      await goToBase(baseNumber);
      const { props } = await findChromatogram();
      return props['aria-valuetext'];
    },
    assertShown: async (role, name) => expect(await findControl(role, name)).toBeOnTheScreen(),
    assertTextShown: async text => expect(await screen.findByText(text)).toBeOnTheScreen(),
    assertTrimShadeShown: async () => {
      await layOutChromatogram();
      expect(
        await screen.findAllByTestId('trim-shade', { includeHiddenElements: true }),
      ).not.toHaveLength(0);
    },
    waitUntilAbsent: (role, name) =>
      waitFor(() => expect(screen.queryAllByRole(role, { name }).length).toBe(0)),
    disableNetwork: () =>
      Object.assign(globalThis, {
        fetch: throwNetworkError,
        XMLHttpRequest: throwNetworkError,
        WebSocket: throwNetworkError,
      }),
    restart: async () => {
      await screen.unmount();
      await renderApp(device);
    },
  };
});
