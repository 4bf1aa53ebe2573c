import type { Alignment } from '../alignment/alignment';
import { getAnchorIndex } from '../annotation/variant';
import type { Shape, ShapeColor } from '../chromatogram/shapes';
import { drawLinearMap } from '../reference/map/drawLinearMap';
import { createLaneAllocator } from '../reference/map/laneAllocator';
import { buildArrowPath, toPixelRanges, type LinearScale } from '../reference/map/linearScale';
import { createFill, type MapDrawing } from '../reference/map/mapDrawing';
import { splitAtOrigin } from '../sequence/circularRanges';
import { mergeRanges, type IndexRange } from '../sequence/indexRange';
import { listReadRanges } from './alignedSpan';
import type { CloneCheck, MergedDifference } from './cloneCheck';
import type { JudgedCheck } from './judgedCheck';

const MARKER_HEIGHT_PX = 10;
const COVERAGE_ROW_HEIGHT_PX = 5;
const READ_HEIGHT_PX = 7;
const READ_LANE_HEIGHT_PX = 10;
const MAXIMUM_READ_LANE_COUNT = 16;
const TRACK_GAP_PX = 8;
const UNCOVERED_OPACITY = 0.55;
const VIEW_MARGIN_SHARE = 0.15;
const ORIENTATIONS = ['fwd', 'rev'] as const;

const MAP_LEGEND = {
  fwd: { label: 'Forward', color: 'accent' },
  rev: { label: 'Reverse', color: 'qualityBar' },
  established: { label: 'Differs', color: 'danger' },
  doubtful: { label: 'Needs a look', color: 'mixedPeak' },
  uncovered: { label: 'Not covered', color: 'line' },
} satisfies Record<string, { label: string; color: ShapeColor }>;

/** Returns the entries for the strands and the kinds of finding that the check has. */
export function listLegendEntries({ record: { body } }: JudgedCheck) {
  const hasStatus = (status: MergedDifference['status']) =>
    body.differences.some(difference => difference.status === status);
  const keys: (keyof typeof MAP_LEGEND)[] = ORIENTATIONS.filter(orientation =>
    body.reads.some(read => read.alignment?.orientation === orientation),
  );
  if (hasStatus('established')) keys.push('established');
  if (hasStatus('disputed') || listDoubtfulBases(body).length > 0) keys.push('doubtful');
  if (body.uncoveredRanges.length > 0) keys.push('uncovered');
  return keys.map(key => MAP_LEGEND[key]);
}

function listDoubtfulBases({ reads, standingFlagIndexes }: CloneCheck): IndexRange[] {
  const divergenceIndexes = reads.flatMap(read => read.divergences).map(end => end.referenceIndex);
  return [...standingFlagIndexes, ...divergenceIndexes].map(start => ({ start, end: start + 1 }));
}

/** The whole reference, or the chosen feature with a margin. */
export function getMapViewRange({
  reference,
  judgement: { scopeRanges },
}: JudgedCheck): IndexRange {
  const { start } = scopeRanges[0];
  const { end } = scopeRanges[scopeRanges.length - 1];
  const margin = Math.ceil((end - start) * VIEW_MARGIN_SHARE);
  return {
    start: Math.max(0, start - margin),
    end: Math.min(reference.sequence.length, end + margin),
  };
}

/** Draws, from the top: the ruler, features, findings, coverage by strand and an arrow for each read. */
export function drawCheckMap(check: JudgedCheck, widthPx: number): MapDrawing {
  const { reads, differences, uncoveredRanges } = check.record.body;
  const scale = { viewRange: getMapViewRange(check), widthPx };
  const alignments = reads.flatMap(read => read.alignment ?? []);
  const featureMap = drawLinearMap(check.reference.features, scale);
  const coverageTopPx = featureMap.heightPx + MARKER_HEIGHT_PX + TRACK_GAP_PX / 2;
  const arrows = drawReadArrows(
    alignments,
    scale,
    coverageTopPx + 2 * COVERAGE_ROW_HEIGHT_PX + TRACK_GAP_PX,
  );

  const trackHeightPx = arrows.heightPx - featureMap.heightPx;
  const drawBands = (
    id: keyof typeof MAP_LEGEND,
    ranges: readonly IndexRange[],
    heightPx = MARKER_HEIGHT_PX,
    opacity = 1,
  ) =>
    createFill(
      id,
      MAP_LEGEND[id].color,
      buildBars(ranges, scale, featureMap.heightPx, heightPx),
      opacity,
    );
  const listDifferenceRanges = (status: MergedDifference['status']) =>
    differences
      .filter(difference => difference.status === status)
      .flatMap(difference =>
        splitAtOrigin(
          { start: getAnchorIndex(difference), end: difference.end },
          check.reference.sequence.length,
        ),
      );
  return {
    shapes: [
      drawBands('uncovered', uncoveredRanges, trackHeightPx, UNCOVERED_OPACITY),
      ...featureMap.shapes,
      ...drawCoverage(alignments, scale, coverageTopPx),
      ...arrows.shapes,
      drawBands('doubtful', [
        ...listDifferenceRanges('disputed'),
        ...listDoubtfulBases(check.record.body),
      ]),
      drawBands('established', listDifferenceRanges('established')),
    ],
    heightPx: arrows.heightPx,
  };
}

function buildBars(
  ranges: readonly IndexRange[],
  scale: LinearScale,
  topPx: number,
  heightPx: number,
): string[] {
  return toPixelRanges(mergeRanges(ranges), scale).map(range =>
    buildArrowPath(range, topPx, heightPx, 0),
  );
}

function drawCoverage(
  alignments: readonly Alignment[],
  scale: LinearScale,
  topPx: number,
): Shape[] {
  return ORIENTATIONS.flatMap((orientation, rowIndex) => {
    const buildRow = (ranges: readonly IndexRange[]) =>
      buildBars(
        ranges,
        scale,
        topPx + rowIndex * COVERAGE_ROW_HEIGHT_PX,
        COVERAGE_ROW_HEIGHT_PX - 1,
      );
    const readRanges = alignments
      .filter(alignment => alignment.orientation === orientation)
      .flatMap(listReadRanges);
    return [
      createFill(`strand-${orientation}`, 'line', buildRow([scale.viewRange])),
      createFill(`coverage-${orientation}`, MAP_LEGEND[orientation].color, buildRow(readRanges)),
    ];
  });
}

function drawReadArrows(
  alignments: readonly Alignment[],
  scale: LinearScale,
  topPx: number,
): MapDrawing {
  const lanes = createLaneAllocator(MAXIMUM_READ_LANE_COUNT);
  const buildReadPaths = (alignment: Alignment) => {
    const extents = toPixelRanges(alignment.referenceRanges, scale).map(({ start, end }) => ({
      start,
      end: end + 2,
    }));
    const laneIndex = extents.length > 0 ? lanes.allocateLane(extents) : null;
    return laneIndex === null
      ? []
      : buildReadArrow(alignment, scale, topPx + laneIndex * READ_LANE_HEIGHT_PX);
  };
  const shapes = ORIENTATIONS.map(orientation => {
    const paths = alignments
      .filter(alignment => alignment.orientation === orientation)
      .flatMap(buildReadPaths);
    return createFill(`reads-${orientation}`, MAP_LEGEND[orientation].color, paths);
  });
  return {
    shapes,
    heightPx: topPx + lanes.getLaneCount() * READ_LANE_HEIGHT_PX + TRACK_GAP_PX / 2,
  };
}

function buildReadArrow(alignment: Alignment, scale: LinearScale, topPx: number): string[] {
  const ranges = listReadRanges(alignment);
  const [headIndex, direction] = alignment.orientation === 'fwd' ? [ranges.length - 1, 1] : [0, -1];
  return ranges.flatMap((range, index) =>
    toPixelRanges([range], scale).map(pixelRange =>
      buildArrowPath(pixelRange, topPx, READ_HEIGHT_PX, index === headIndex ? direction : 0),
    ),
  );
}
