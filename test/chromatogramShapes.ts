import { getPxPerUnit } from '../src/domain/chromatogram/camera';
import { getChromatogramLayout } from '../src/domain/chromatogram/chromatogramLayout';
import { computeRows } from '../src/domain/chromatogram/chromatogramRows';
import {
  drawChromatogram,
  type ChromatogramScene,
} from '../src/domain/chromatogram/drawChromatogram';
import { indexFlagCodes } from '../src/domain/chromatogram/layers/drawFlags';
import { GLYPH_ADVANCE, PATH_UNITS_PER_PX, type Shape } from '../src/domain/chromatogram/shapes';
import { computeTypicalPeakHeight } from '../src/domain/chromatogram/typicalPeakHeight';
import { findMixedPeaks } from '../src/domain/mixedPeaks/findMixedPeaks';
import type { Orientation } from '../src/domain/sequence/read';

/** Returns the labels of the text shapes whose id starts with `idPrefix`, left to right. */
export function listLabels(shapes: readonly Shape[], idPrefix: string) {
  return shapes
    .flatMap(shape =>
      shape.kind === 'text' && shape.id.startsWith(idPrefix)
        ? shape.labels.map(label => ({ ...label, fontSize: shape.fontSize }))
        : [],
    )
    .sort((first, second) => first.centerPx - second.centerPx);
}

export function joinLabels(shapes: readonly Shape[], idPrefix: string): string {
  return listLabels(shapes, idPrefix)
    .map(label => label.text)
    .join('');
}

/** Returns the end point of each absolute M, L and S command of one shape, in pixels. */
export function listPathPoints(shapes: readonly Shape[], id: string) {
  const shape = shapes.find(candidate => candidate.id === id);
  if (!shape || shape.kind === 'text') throw new Error(`No path shape has id ${id}`);
  return [...shape.path.matchAll(/(?:[ML]|S\S+ \S+ )(-?\d+) (-?\d+)/g)].map(([, x, y]) => ({
    x: Number(x) / PATH_UNITS_PER_PX,
    y: Number(y) / PATH_UNITS_PER_PX,
  }));
}

/** Returns the highest point of one channel's curve. */
export function findApex(shapes: readonly Shape[], base: string) {
  return listPathPoints(shapes, `curve-${base}`).reduce((apex, point) =>
    point.y < apex.y ? point : apex,
  );
}

/** Returns the A, C, G and T letters of an SVG figure, left to right. */
export function readFigureBases(svg: string): string {
  return [...svg.matchAll(/<text x="([^"]+)"[^>]*>([ACGT])</g)]
    .sort((first, second) => Number(first[1]) - Number(second[1]))
    .map(match => match[2])
    .join('');
}

/** Builds what the Trace screen draws for a result of `buildTestTrace` or `loadCorpusTrace`. */
export function buildScene(
  { trace, channels },
  orientation: Orientation = 'fwd',
): ChromatogramScene {
  return {
    layout: getChromatogramLayout(trace, orientation),
    signal: { channels, referenceHeight: computeTypicalPeakHeight(trace) },
    rows: computeRows(400, { hasRuler: true, hasQualities: trace.hasQualities }),
    flagCodes: indexFlagCodes(findMixedPeaks(trace, 0.33), trace.mixedStretch, orientation),
  };
}

export function drawWholeScene(scene: ChromatogramScene, zoom = 1): Shape[] {
  return drawChromatogram(scene, scene.layout.extent, getPxPerUnit(zoom));
}

/** Returns the labels that start before the previous one ends. */
export function listOverlappingLabels(shapes: readonly Shape[], idPrefix: string) {
  return listLabels(shapes, idPrefix).filter((label, index, labels) => {
    const previous = labels[index - 1];
    if (!previous) return false;
    const meanWidthPx =
      ((label.text.length + previous.text.length) / 2) * label.fontSize * GLYPH_ADVANCE;
    return label.centerPx - previous.centerPx < meanWidthPx - 1e-6;
  });
}
