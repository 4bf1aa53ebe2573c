import type { Locator, Page } from 'playwright-core';
import { findControl } from './pageActions';

export async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return { ...box, center: { x: box.x + box.width / 2, y: box.y + box.height / 2 } };
}

export function findChromatogram(page: Page) {
  return findControl(page, 'slider', 'Chromatogram');
}

/** Finds the tiles' shapes whose id matches. Screens lower in the stack are excluded. */
function findShapes(page: Page, id: string | RegExp) {
  return findTileLayer(page).getByTestId(id);
}

function findTileLayer(page: Page) {
  return page.getByTestId('tile-layer').filter({ visible: true });
}

/** Waits until the chromatogram has been still for several frames. */
export async function waitUntilSettled(page: Page) {
  let previousTransform = '';
  for (let stillFrameCount = 0; stillFrameCount < 3;) {
    const transform = await findTileLayer(page).evaluate(layer =>
      new Promise(requestAnimationFrame).then(() => layer.style.transform),
    );
    stillFrameCount = transform === previousTransform ? stillFrameCount + 1 : 0;
    previousTransform = transform;
  }
}

export async function readZoom(page: Page): Promise<number> {
  await waitUntilSettled(page);
  return findTileLayer(page).evaluate(layer => new DOMMatrix(layer.style.transform).a);
}

/** Measures the glyphs that text shapes paint on the screen, left to right. */
export async function readGlyphs(page: Page, id: string | RegExp) {
  await waitUntilSettled(page);
  const glyphs = await findShapes(page, id).evaluateAll(elements =>
    elements
      .filter(element => element instanceof SVGTextElement)
      .flatMap(element => {
        const tile = (element.parentElement as Element).getBoundingClientRect();
        return Array.from(element.textContent)
          .map((text, index) => {
            const { x, width } = element.getExtentOfChar(index);
            return { text, x: tile.left + x + width / 2, width };
          })
          .filter(
            ({ x }) =>
              x >= Math.max(0, tile.left - 0.1) && x < Math.min(innerWidth, tile.right - 0.1),
          );
      }),
  );
  return glyphs.sort((first, second) => first.x - second.x);
}

export async function readVisibleText(page: Page, id: string | RegExp): Promise<string> {
  return (await readGlyphs(page, id)).map(glyph => glyph.text).join('');
}

export function readLetters(page: Page) {
  return readGlyphs(page, /^calls-/);
}

export function readVisibleBases(page: Page) {
  return readVisibleText(page, /^calls-/);
}

/** Returns the height in pixels of the tallest path that the tiles draw for `id`; 0 for none. */
export async function measureShapeHeight(page: Page, id: string | RegExp): Promise<number> {
  await waitUntilSettled(page);
  return findShapes(page, id).evaluateAll(paths =>
    Math.max(...paths.map(path => path.getBoundingClientRect().height)),
  );
}

export async function getSelectionBox(page: Page) {
  await waitUntilSettled(page);
  return getBox(page.getByTestId('selection').filter({ visible: true }));
}
