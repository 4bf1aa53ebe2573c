import { buildRectanglePath, type Label, type Shape } from '../../chromatogram/shapes';
import { getRangeLength, sumRangeLengths, type IndexRange } from '../../sequence/indexRange';
import { formatInteger } from '../../text/formatNumbers';
import type { Feature } from '../reference';
import { rankFeatures } from '../rankFeatures';
import { createLaneAllocator } from './laneAllocator';
import { buildArrowPath, toPixelRanges, type LinearScale } from './linearScale';
import {
  createFeatureFills,
  createFill,
  createLabelRow,
  fitLabel,
  GLYPH_WIDTH_PX,
  type MapDrawing,
} from './mapDrawing';

const RULER_LINE_TOP_PX = 18;
const FEATURES_TOP_PX = 25;
const FEATURE_HEIGHT_PX = 16;
/** Low enough for the label on a feature to keep its contrast. */
const FEATURE_OPACITY = 0.38;
const LANE_HEIGHT_PX = 19;
const MAXIMUM_LANE_COUNT = 4;
const MINIMUM_FEATURE_WIDTH_PX = 3;
const MINIMUM_TICK_SPACING_PX = 48;

/** Draws a ruler with the features in lanes below it. */
export function drawLinearMap(features: readonly Feature[], scale: LinearScale): MapDrawing {
  const lanes = createLaneAllocator(MAXIMUM_LANE_COUNT);
  const labelsByLane = Array.from({ length: MAXIMUM_LANE_COUNT }, (): Label[] => []);
  const getLaneTop = (laneIndex: number) => FEATURES_TOP_PX + laneIndex * LANE_HEIGHT_PX;

  const outlines = rankFeatures(features).flatMap(feature => {
    const pixelRanges = toPixelRanges(feature.parts, scale);
    const laneIndex =
      sumRangeLengths(pixelRanges) >= MINIMUM_FEATURE_WIDTH_PX
        ? lanes.allocateLane(pixelRanges)
        : null;
    if (laneIndex === null) return [];
    labelsByLane[laneIndex].push(createFeatureLabel(feature.name, pixelRanges));
    return { feature, path: buildFeaturePath(feature, scale, getLaneTop(laneIndex)) };
  });
  const labelRows = labelsByLane.map((labels, laneIndex) =>
    createLabelRow(
      `feature-labels-${laneIndex}`,
      'text',
      labels,
      getLaneTop(laneIndex) + FEATURE_HEIGHT_PX / 2,
    ),
  );
  return {
    shapes: [...drawRuler(scale), ...createFeatureFills(outlines, FEATURE_OPACITY), ...labelRows],
    heightPx: getLaneTop(lanes.getLaneCount()),
  };
}

function createFeatureLabel(name: string, pixelRanges: readonly IndexRange[]): Label {
  const widest = pixelRanges.reduce((best, range) =>
    getRangeLength(range) > getRangeLength(best) ? range : best,
  );
  return {
    text: fitLabel(name, getRangeLength(widest) - GLYPH_WIDTH_PX),
    centerPx: (widest.start + widest.end) / 2,
  };
}

function buildFeaturePath({ parts }: Feature, scale: LinearScale, topPx: number): string {
  const partPaths = parts.flatMap((part, partIndex) => {
    const direction = partIndex === parts.length - 1 ? part.strand : 0;
    return toPixelRanges([part], scale).map(range =>
      buildArrowPath(range, topPx, FEATURE_HEIGHT_PX, direction),
    );
  });
  return partPaths.join('');
}

function drawRuler({ viewRange, widthPx }: LinearScale): Shape[] {
  const pxPerBase = widthPx / getRangeLength(viewRange);
  const step = roundUpToTickStep(MINIMUM_TICK_SPACING_PX / pxPerBase);
  const paths = [buildRectanglePath({ leftPx: 0, topPx: RULER_LINE_TOP_PX, widthPx, heightPx: 1 })];
  const labels: Label[] = [];
  for (
    let position = Math.ceil((viewRange.start + 1) / step) * step;
    position <= viewRange.end;
    position += step
  ) {
    const centerPx = (position - 0.5 - viewRange.start) * pxPerBase;
    const text = formatInteger(position);
    const halfWidthPx = (text.length * GLYPH_WIDTH_PX) / 2;
    paths.push(
      buildRectanglePath({
        leftPx: centerPx - 0.5,
        topPx: RULER_LINE_TOP_PX - 4,
        widthPx: 1,
        heightPx: 4,
      }),
    );
    if (centerPx >= halfWidthPx && centerPx + halfWidthPx <= widthPx)
      labels.push({ text, centerPx });
  }
  return [
    createFill('ruler', 'qualityBar', paths),
    createLabelRow('positions', 'muted', labels, 6),
  ];
}

/** Returns the smallest of 1, 2, 5, 10, 20 ... that is at least `minimumStep`. */
function roundUpToTickStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(1, minimumStep)));
  return magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minimumStep) ?? 10);
}
