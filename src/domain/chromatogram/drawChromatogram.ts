import type { ChromatogramLayout, Span } from './chromatogramLayout';
import type { ChromatogramRows } from './chromatogramRows';
import { drawCalls } from './layers/drawCalls';
import { drawCurves, type CurveRun, type Signal } from './layers/drawCurves';
import { drawEditMarks } from './layers/drawEditMarks';
import { drawFlags, type FlagCodes } from './layers/drawFlags';
import { drawQualityBars } from './layers/drawQualityBars';
import { drawRuler } from './layers/drawRuler';
import { drawTranslation, type CodonSpan } from './layers/drawTranslation';
import { findLettersInSpan } from './layoutQueries';
import { PATH_UNITS_PER_PX, type Shape } from './shapes';

/** Half the width of the widest mark, a ruler label. Adjacent tiles each draw their part of it. */
const OVERHANG_PX = 22;
const MINIMUM_POINT_DISTANCE_PX = 1.5;

/** Everything that a drawing shows, independent of its horizontal range and zoom. */
export interface ChromatogramScene {
  layout: ChromatogramLayout;
  signal: Signal;
  rows: ChromatogramRows;
  flagCodes?: FlagCodes;
  codons?: readonly CodonSpan[];
}

/** Draws `span` at the signal's own spacing, with `span.startX` at pixel 0. The caller clips. */
export function drawChromatogram(scene: ChromatogramScene, span: Span, pxPerUnit: number): Shape[] {
  const { layout, signal, rows, flagCodes, codons = [] } = scene;
  const toPx = (x: number) => (x - span.startX) * pxPerUnit;
  const overhang = OVERHANG_PX / pxPerUnit;
  const { start, end } = findLettersInSpan(layout, {
    startX: span.startX - overhang,
    endX: span.endX + overhang,
  });
  const letters = layout.letters
    .slice(start, end)
    .map(letter => ({ letter, centerPx: toPx(letter.x) }));
  const frame = { letters, pxPerUnit, rows };
  const visibleCodons = codons.filter(
    codon => codon.endX > span.startX && codon.startX < span.endX,
  );
  const { backgrounds, marks } = drawEditMarks(frame);
  return [
    ...drawQualityBars(frame, toPx(span.endX)),
    ...drawCurves(signal, [planCurveRun(scene, span, pxPerUnit)], rows, layout.orientation),
    ...drawRuler(frame),
    ...backgrounds,
    ...drawCalls(frame),
    ...marks,
    ...drawTranslation(frame, visibleCodons, toPx),
    ...(flagCodes ? drawFlags(frame, flagCodes) : []),
  ];
}

/**
 * Bins start at multiples of their size and extend two beyond each end of `span`, so adjacent tiles
 * compute the same points and tangents at their common edge.
 */
function planCurveRun(
  { layout, signal }: ChromatogramScene,
  span: Span,
  pxPerUnit: number,
): CurveRun {
  const pxPerSample = pxPerUnit / layout.samplesPerUnit;
  const binSize = Math.ceil(MINIMUM_POINT_DISTANCE_PX / Math.abs(pxPerSample));
  const leftSample = span.startX * layout.samplesPerUnit;
  const rightSample = span.endX * layout.samplesPerUnit;
  const startBin = Math.max(0, Math.floor(Math.min(leftSample, rightSample) / binSize) - 2);
  const endBin = Math.min(
    Math.ceil(signal.channels.A.length / binSize),
    Math.ceil(Math.max(leftSample, rightSample) / binSize) + 2,
  );
  const pointXs: number[] = [];
  for (let binIndex = startBin; binIndex < endBin; binIndex++) {
    const centerSample = binIndex * binSize + (binSize - 1) / 2;
    pointXs.push(Math.round((centerSample - leftSample) * pxPerSample * PATH_UNITS_PER_PX));
  }
  return { firstSample: startBin * binSize, binSize, pointXs };
}
