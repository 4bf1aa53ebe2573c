import type { MixedPeak } from '../../mixedPeaks/mixedPeak';
import { containsIndex, type IndexRange } from '../../sequence/indexRange';
import { orientCode } from '../../sequence/iupac';
import type { Orientation } from '../../sequence/read';
import { FLAG_ROW_HEIGHT } from '../chromatogramRows';
import { buildPolygonPath, getTextBaseline, type Label, type Shape } from '../shapes';
import { areLettersLegible, getLetterSize, type LayerFrame } from './layerFrame';

/** The suggested code, in the drawing's orientation, by index in the file's calls. */
export type FlagCodes = ReadonlyMap<number, string>;

/** Omits the flags inside `mixedStretch`, which is drawn as one band. */
export function indexFlagCodes(
  flags: readonly MixedPeak[],
  mixedStretch: IndexRange | null,
  orientation: Orientation,
): FlagCodes {
  return new Map(
    flags
      .filter(({ position }) => !mixedStretch || !containsIndex(mixedStretch, position))
      .map(({ position, iupac }) => [position, orientCode(iupac, orientation)]),
  );
}

export function drawFlags(frame: LayerFrame, flagCodes: FlagCodes): Shape[] {
  const labels: Label[] = [];
  frame.letters.forEach(({ letter, centerPx }) => {
    const text = letter.insertionOffset === 0 && flagCodes.get(letter.baseIndex);
    if (text) labels.push({ text, centerPx });
  });

  const markerWidth = getLetterSize(frame);
  const top = frame.rows.curveTop;
  const bodyTop = top + markerWidth * 0.3;
  const bottom = top + Math.min(FLAG_ROW_HEIGHT, markerWidth * 1.6);
  const buildMarkerPath = ({ centerPx }: Label) =>
    buildPolygonPath([
      [centerPx, top],
      [centerPx + markerWidth / 2, bodyTop],
      [centerPx + markerWidth / 2, bottom],
      [centerPx - markerWidth / 2, bottom],
      [centerPx - markerWidth / 2, bodyTop],
    ]);

  const fontSize = Math.min(12, markerWidth);
  return [
    {
      id: 'flag-markers',
      kind: 'fill',
      color: 'mixedPeak',
      path: labels.map(buildMarkerPath).join(''),
    },
    {
      id: 'flag-codes',
      kind: 'text',
      color: 'onMixedPeak',
      labels: areLettersLegible(frame) ? labels : [],
      baselinePx: getTextBaseline((bodyTop + bottom) / 2, fontSize),
      fontSize,
      isBold: true,
    },
  ];
}
