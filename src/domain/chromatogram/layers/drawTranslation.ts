import type { TranslatedCodon } from '../../proofreading/translateRead';
import { STOP } from '../../sequence/geneticCodes';
import type { ChromatogramLayout, Span } from '../chromatogramLayout';
import { TRANSLATION_ROW_HEIGHT } from '../chromatogramRows';
import { getSelectionSpan } from '../selection';
import { buildRectanglePath, getTextBaseline, type Shape, type ShapeColor } from '../shapes';
import { areLettersLegible, getLetterSize, type LayerFrame } from './layerFrame';

const BOX_HEIGHT = TRANSLATION_ROW_HEIGHT - 3;
const BOX_GAP = 2;
const FONT_SIZE = 12;
/** The size of "Stop" relative to a base letter. Its four glyphs must fit below three bases. */
const STOP_FONT_SCALE = 0.72;

export interface CodonSpan extends Span {
  /** A one-letter code, or "*" for a stop. */
  aminoAcid: string;
}

export function locateCodons(
  layout: ChromatogramLayout,
  codons: readonly TranslatedCodon[],
): CodonSpan[] {
  return codons.map(({ aminoAcid, positions }) => {
    const { startX, endX } = getSelectionSpan(layout, { anchor: positions[0], head: positions[2] });
    return { startX, endX, aminoAcid };
  });
}

export function drawTranslation(
  frame: LayerFrame,
  codons: readonly CodonSpan[],
  toPx: (x: number) => number,
): Shape[] {
  if (frame.rows.translationTop === null) return [];
  const topPx = frame.rows.translationTop + 1;
  const isLegible = areLettersLegible(frame);

  function drawBoxes(id: string, group: readonly CodonSpan[], color: ShapeColor): Shape {
    const paths = group.map(({ startX, endX }) => {
      const leftPx = toPx(startX) + BOX_GAP / 2;
      const widthPx = toPx(endX) - toPx(startX) - BOX_GAP;
      return buildRectanglePath(
        { leftPx, topPx, widthPx, heightPx: BOX_HEIGHT },
        isLegible ? 4 : 0,
      );
    });
    return { id, kind: 'fill', color, path: paths.join('') };
  }

  function drawLabels(
    id: string,
    group: readonly CodonSpan[],
    color: ShapeColor,
    fontSize: number,
  ): Shape {
    const labels = group.map(({ aminoAcid, startX, endX }) => ({
      text: aminoAcid === STOP ? 'Stop' : aminoAcid,
      centerPx: toPx((startX + endX) / 2),
    }));
    const baselinePx = getTextBaseline(topPx + BOX_HEIGHT / 2, fontSize);
    return { id, kind: 'text', color, labels, baselinePx, fontSize, isBold: true };
  }

  const stops = codons.filter(codon => codon.aminoAcid === STOP);
  const residues = codons.filter(codon => codon.aminoAcid !== STOP);
  return [
    drawBoxes('codon-boxes', residues, 'line'),
    drawBoxes('stop-boxes', stops, 'danger'),
    drawLabels('amino-acids', residues, 'text', FONT_SIZE),
    drawLabels(
      'stops',
      isLegible ? stops : [],
      'dangerSoft',
      getLetterSize(frame) * STOP_FONT_SCALE,
    ),
  ];
}
