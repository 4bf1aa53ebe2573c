import type { Letter } from '../chromatogramLayout';
import { LETTER_ROW_HEIGHT } from '../chromatogramRows';
import { buildPolygonPath, buildRectanglePath, type Shape, type ShapeColor } from '../shapes';
import { getLetterSize, type LayerFrame } from './layerFrame';

const BOX_HEIGHT = 20;
const CARET_HEIGHT = 5;

/**
 * A changed base is underlined, an inserted one has a caret and a deleted one is struck through.
 * `backgrounds` go below the letters and `marks` above them.
 */
export function drawEditMarks(frame: LayerFrame): { backgrounds: Shape[]; marks: Shape[] } {
  const editedLetters = frame.letters.filter(({ letter }) => letter.edit !== null);
  if (editedLetters.length === 0) return { backgrounds: [], marks: [] };

  const widthPx = getLetterSize(frame) * 0.9;
  const rowCenter = frame.rows.letterTop + LETTER_ROW_HEIGHT / 2;
  const boxTop = rowCenter - BOX_HEIGHT / 2;
  const markTop = boxTop + BOX_HEIGHT - 2;

  const buildBar = (centerPx: number, topPx: number, heightPx: number) =>
    buildRectanglePath({ leftPx: centerPx - widthPx / 2, topPx, widthPx, heightPx }, 3);
  const buildBox = (centerPx: number) => buildBar(centerPx, boxTop, BOX_HEIGHT);
  const buildUnderline = (centerPx: number) => buildBar(centerPx, markTop, 2.5);
  const buildStrike = (centerPx: number) => buildBar(centerPx, rowCenter - 1, 2);
  const buildCaret = (centerPx: number) =>
    buildPolygonPath([
      [centerPx, markTop],
      [centerPx + widthPx / 2, markTop + CARET_HEIGHT],
      [centerPx - widthPx / 2, markTop + CARET_HEIGHT],
    ]);

  function drawMark(
    id: string,
    editKinds: Letter['edit'][],
    color: ShapeColor,
    buildPath: (centerPx: number) => string,
  ): Shape {
    const path = editedLetters
      .filter(({ letter }) => editKinds.includes(letter.edit))
      .map(({ centerPx }) => buildPath(centerPx))
      .join('');
    return { id, kind: 'fill', color, path };
  }

  return {
    backgrounds: [drawMark('edit-boxes', ['changed', 'inserted'], 'accentSoft', buildBox)],
    marks: [
      drawMark('changed-marks', ['changed'], 'accent', buildUnderline),
      drawMark('inserted-marks', ['inserted'], 'accent', buildCaret),
      drawMark('deleted-marks', ['deleted'], 'danger', buildStrike),
    ],
  };
}
