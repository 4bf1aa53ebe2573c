import { BASES, isBase } from '../../sequence/iupac';
import type { Letter } from '../chromatogramLayout';
import { LETTER_ROW_HEIGHT } from '../chromatogramRows';
import { buildRectanglePath, getTextBaseline, type Label, type Shape } from '../shapes';
import { areLettersLegible, getLetterSize, type LayerFrame } from './layerFrame';

const LETTER_COLORS = [...BASES, 'ambiguousBase', 'muted'] as const;
const TICK_HEIGHT = 10;

type LetterColor = (typeof LETTER_COLORS)[number];

function getLetterColor({ code, edit }: Letter): LetterColor {
  if (edit === 'deleted') return 'muted';
  return isBase(code) ? code : 'ambiguousBase';
}

/** Draws each base as a letter, or as a tick of the same colour where letters would be illegible. */
export function drawCalls(frame: LayerFrame): Shape[] {
  const fontSize = getLetterSize(frame);
  const rowCenter = frame.rows.letterTop + LETTER_ROW_HEIGHT / 2;
  const labelsByColor: Record<LetterColor, Label[]> = {
    A: [],
    C: [],
    G: [],
    T: [],
    ambiguousBase: [],
    muted: [],
  };
  frame.letters.forEach(({ letter, centerPx }) => {
    labelsByColor[getLetterColor(letter)].push({ text: letter.code, centerPx });
  });

  const buildTickPath = ({ centerPx }: Label) =>
    buildRectanglePath({
      leftPx: centerPx - fontSize / 4,
      topPx: rowCenter - TICK_HEIGHT / 2,
      widthPx: fontSize / 2,
      heightPx: TICK_HEIGHT,
    });

  const baselinePx = getTextBaseline(rowCenter, fontSize);
  return LETTER_COLORS.map(color => {
    const id = `calls-${color}`;
    const labels = labelsByColor[color];
    return areLettersLegible(frame)
      ? { id, kind: 'text', color, labels, baselinePx, fontSize, isBold: true }
      : { id, kind: 'fill', color, path: labels.map(buildTickPath).join('') };
  });
}
