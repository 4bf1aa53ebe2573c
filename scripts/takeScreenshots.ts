// Retakes the pictures in docs/screenshots from the built page, using generated sample data only.
import { launchApp } from '../test/browser/launchApp';
import { tourScreens } from '../test/browser/tourScreens';

const SCREEN_NAMES_BY_COLOR_SCHEME = {
  light: [
    'import-summary',
    'trace',
    'edit',
    'trim',
    'alignment',
    'mixed-sites',
    'consensus',
    'clone-check',
    'read-stack',
    'batch',
    'merge-results',
    'export',
  ],
  dark: ['consensus'],
};

async function takeScreenshots(): Promise<void> {
  const app = await launchApp();
  try {
    for (const colorScheme of ['light', 'dark'] as const) {
      const { page } = await app.openPage({ colorScheme, deviceScaleFactor: 1.5 });
      await tourScreens(page, async screenName => {
        if (!SCREEN_NAMES_BY_COLOR_SCHEME[colorScheme].includes(screenName)) return;
        await page.getByRole('status').waitFor({ state: 'detached' });
        await page.screenshot({ path: `docs/screenshots/${screenName}-${colorScheme}.png` });
      });
    }
  } finally {
    await app.close();
  }
}

void takeScreenshots();
