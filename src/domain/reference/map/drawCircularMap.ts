import { buildPolygonPath, buildRectanglePath, type Shape } from '../../chromatogram/shapes';
import { getRangeLength } from '../../sequence/indexRange';
import { formatCount } from '../../text/formatNumbers';
import type { Feature, FeaturePart, Reference } from '../reference';
import { rankFeatures } from '../rankFeatures';
import { createLaneAllocator } from './laneAllocator';
import {
  createFeatureFills,
  createFill,
  createLabelRow,
  fitLabel,
  GLYPH_WIDTH_PX,
  type MapDrawing,
} from './mapDrawing';

const MAXIMUM_RADIUS_PX = 110;
const MARGIN_PX = 26;
const FEATURE_THICKNESS_PX = 9;
const LANE_THICKNESS_PX = 11;
const MAXIMUM_LANE_COUNT = 3;
const MAXIMUM_DRAWN_FEATURE_COUNT = 100;
const LABEL_ROW_HEIGHT_PX = 13;
const LABEL_DISTANCE_PX = 14;
/** Arcs are polygons with this many sides to a full turn. */
const SIDES_PER_TURN = 96;
const ARROWHEAD_TURNS = 0.012;
const MINIMUM_ARC_TURNS = 0.005;

interface Ring {
  centerX: number;
  centerY: number;
  radiusPx: number;
  baseCount: number;
}

/** Draws a plasmid as a ring with base 1 at the top, running clockwise. */
export function drawCircularMap({ sequence, features }: Reference, widthPx: number): MapDrawing {
  const radiusPx = Math.min(MAXIMUM_RADIUS_PX, widthPx * 0.23);
  const ring = {
    centerX: widthPx / 2,
    centerY: radiusPx + MARGIN_PX,
    radiusPx,
    baseCount: sequence.length,
  };
  const lanes = createLaneAllocator(MAXIMUM_LANE_COUNT);
  const outlines = rankFeatures(features)
    .slice(0, MAXIMUM_DRAWN_FEATURE_COUNT)
    .flatMap(feature => {
      const laneIndex = lanes.allocateLane(feature.parts);
      if (laneIndex === null) return [];
      const laneRing = { ...ring, radiusPx: radiusPx - laneIndex * LANE_THICKNESS_PX };
      const paths = feature.parts.map((part, partIndex) =>
        buildArcPath(laneRing, part, FEATURE_THICKNESS_PX, partIndex === feature.parts.length - 1),
      );
      return { feature, path: paths.join('') };
    });

  const backbonePath = buildArcPath(ring, { start: 0, end: sequence.length, strand: 1 }, 1, false);
  const originPath = buildRectanglePath({
    leftPx: ring.centerX - 0.75,
    topPx: MARGIN_PX - 9,
    widthPx: 1.5,
    heightPx: 18,
  });
  const lengthLabel = { text: formatCount(sequence.length, 'bp', 'bp'), centerPx: ring.centerX };
  return {
    shapes: [
      createFill('backbone', 'qualityBar', [backbonePath]),
      ...createFeatureFills(outlines, 1),
      createFill('origin', 'muted', [originPath]),
      createLabelRow('length', 'muted', [lengthLabel], ring.centerY),
      ...drawFeatureLabels(
        outlines.map(outline => outline.feature),
        ring,
      ),
    ],
    heightPx: 2 * ring.centerY,
  };
}

function getPoint(ring: Ring, turns: number, radiusOffsetPx: number): [x: number, y: number] {
  const radiusPx = ring.radiusPx + radiusOffsetPx;
  const angle = 2 * Math.PI * turns;
  return [ring.centerX + radiusPx * Math.sin(angle), ring.centerY - radiusPx * Math.cos(angle)];
}

function buildArcPath(
  ring: Ring,
  part: FeaturePart,
  thicknessPx: number,
  hasArrowhead: boolean,
): string {
  const arcTurns = Math.max(MINIMUM_ARC_TURNS, getRangeLength(part) / ring.baseCount);
  const shaftTurns = arcTurns - (hasArrowhead ? Math.min(ARROWHEAD_TURNS, arcTurns / 2) : 0);
  const tailTurns = (part.strand === 1 ? part.start : part.end) / ring.baseCount;
  const sideCount = Math.ceil(shaftTurns * SIDES_PER_TURN);
  const listEdgePoints = (radiusOffsetPx: number) =>
    Array.from({ length: sideCount + 1 }, (_, index) =>
      getPoint(ring, tailTurns + (part.strand * shaftTurns * index) / sideCount, radiusOffsetPx),
    );
  return buildPolygonPath([
    ...listEdgePoints(thicknessPx / 2),
    getPoint(ring, tailTurns + part.strand * arcTurns, 0),
    ...listEdgePoints(-thicknessPx / 2).reverse(),
  ]);
}

/** Each text row has one label on either side of the ring. Earlier features take it first. */
function drawFeatureLabels(features: readonly Feature[], ring: Ring): Shape[] {
  const shapesById = new Map<string, Shape>();
  for (const { name, parts } of features) {
    const { start, end } = parts[Math.floor(parts.length / 2)];
    const [x, y] = getPoint(ring, (start + end) / 2 / ring.baseCount, LABEL_DISTANCE_PX);
    const side = x < ring.centerX ? -1 : 1;
    const rowIndex = Math.round(y / LABEL_ROW_HEIGHT_PX);
    const id = `feature-label-${rowIndex}-${side}`;
    if (shapesById.has(id)) continue;
    const text = fitLabel(name, ring.centerX - Math.abs(x - ring.centerX));
    const label = { text, centerPx: x + (side * text.length * GLYPH_WIDTH_PX) / 2 };
    shapesById.set(id, createLabelRow(id, 'text', [label], rowIndex * LABEL_ROW_HEIGHT_PX));
  }
  return [...shapesById.values()];
}
