import {
  doubleTextSize,
  listLayoutProblems,
  listSeriousAxeViolations,
} from '../../test/browser/auditScreen';
import { setUpBrowser } from '../../test/browser/setUpBrowser';
import { tourScreens } from '../../test/browser/tourScreens';

jest.setTimeout(400_000);

const openPage = setUpBrowser();

async function auditEveryScreen(page, listProblems) {
  const problems = [];
  await tourScreens(page, async screenName => {
    problems.push(...(await listProblems(page)).map(problem => `${screenName}: ${problem}`));
  });
  return problems;
}

test.each(['light', 'dark'])('axe finds nothing serious in %s mode', async colorScheme => {
  const page = await openPage({ colorScheme });
  expect(await auditEveryScreen(page, listSeriousAxeViolations)).toEqual([]);
});

test.each([
  [320, 568],
  [844, 390],
  [820, 1180],
])('every control fits and can be touched at %d × %d', async (width, height) => {
  const page = await openPage({ viewport: { width, height } });
  expect(await auditEveryScreen(page, listLayoutProblems)).toEqual([]);
});

test('every control fits and can be touched with large text', async () => {
  const page = await openPage();
  await doubleTextSize(page);
  expect(await auditEveryScreen(page, listLayoutProblems)).toEqual([]);
});
