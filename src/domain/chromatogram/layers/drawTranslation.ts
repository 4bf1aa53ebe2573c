import type { Span } from '../chromatogramLayout';
import { TRANSLATION_ROW_HEIGHT } from '../chromatogramRows';
import { buildRectanglePath, getTextBaseline, type Shape } from '../shapes';
import { areLettersLegible, getLetterSize, type LayerFrame } from './layerFrame';

const STOP_SYMBOL = '*';
const BOX_HEIGHT = TRANSLATION_ROW_HEIGHT - 3;
const BOX_GAP = 2;

export interface CodonSpan extends Span {
  /** A one-letter code, or "*" for a stop. */
  aminoAcid: string;
}

export function drawTranslation(
  frame: LayerFrame,
  codons: readonly CodonSpan[],
  toPx: (x: number) => number,
): Shape[] {
  if (frame.rows.translationTop === null) return [];
  const topPx = frame.rows.translationTop + 1;
  const isLegible = areLettersLegible(frame);
  const isStop = (codon: CodonSpan) => codon.aminoAcid === STOP_SYMBOL;
  const buildBoxPath = ({ startX, endX }: CodonSpan) =>
    buildRectanglePath(
      {
        leftPx: toPx(startX) + BOX_GAP / 2,
        topPx,
        widthPx: toPx(endX) - toPx(startX) - BOX_GAP,
        heightPx: BOX_HEIGHT,
      },
      isLegible ? 4 : 0,
    );

  function drawCodons(id: string, group: CodonSpan[], fontSize: number, text?: string): Shape[] {
    const labels = group.map(codon => ({
      text: text ?? codon.aminoAcid,
      centerPx: toPx((codon.startX + codon.endX) / 2),
    }));
    const baselinePx = getTextBaseline(topPx + BOX_HEIGHT / 2, fontSize);
    return [{ id, kind: 'text', color: 'text', labels, baselinePx, fontSize, isBold: true }];
  }

  const stops = codons.filter(isStop);
  const residues = codons.filter(codon => !isStop(codon));
  // The four letters of "Stop" must fit the width of three base letters.
  const stopFontSize = getLetterSize(frame) * 0.72;
  return [
    { id: 'codon-boxes', kind: 'fill', color: 'line', path: residues.map(buildBoxPath).join('') },
    { id: 'stop-boxes', kind: 'fill', color: 'dangerSoft', path: stops.map(buildBoxPath).join('') },
    ...drawCodons('amino-acids', residues, 12),
    ...drawCodons('stops', stops, stopFontSize, 'Stop'),
  ];
}
