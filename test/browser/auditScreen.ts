import { source as axeSource } from 'axe-core';
import type { Page } from 'playwright-core';
import { MINIMUM_TOUCH_SIZE } from '../../src/components/theme/tokens';

/** The sizes that follow the system's text size in full. Tab labels and large titles are capped. */
const SCALED_FONT_SIZES = [13, 14, 15, 16, 17, 21];

/** Simulates the system's text size at 200%, which a browser does not pass to the app. */
export async function doubleTextSize(page: Page) {
  const css = SCALED_FONT_SIZES.map(
    size =>
      `[style*="font-size: ${size}px"]:not(svg *) { font-size: ${size * 2}px !important; line-height: 1.35 !important }`,
  ).join('\n');
  await page.addInitScript(rules => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(rules);
    document.adoptedStyleSheets = [sheet];
  }, css);
  await page.reload();
}

export async function listSeriousAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate('window.axe !== undefined'))) await page.evaluate(axeSource);
  const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

/** Lists the controls that are too small to touch or that extend past the side of the screen. */
export async function listLayoutProblems(page: Page): Promise<string[]> {
  const screenWidth = page.viewportSize().width;
  const controls = ['button', 'radio', 'checkbox', 'tab', 'textbox']
    .map(role => page.getByRole(role))
    .reduce((union, locator) => union.or(locator));
  const boxes = await controls.evaluateAll(elements =>
    elements.map(element =>
      Object.assign(element.getBoundingClientRect().toJSON(), {
        name: element.ariaLabel ?? element.textContent,
      }),
    ),
  );
  return boxes.flatMap(({ name, left, right, width, height }) => {
    if (left < -1 || right > screenWidth + 1) return [`off screen: ${name}`];
    return Math.round(Math.min(width, height)) < MINIMUM_TOUCH_SIZE ? [`too small: ${name}`] : [];
  });
}
