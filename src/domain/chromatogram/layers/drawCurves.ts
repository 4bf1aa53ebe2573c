import { BASES, type Base } from '../../sequence/iupac';
import type { Orientation } from '../../sequence/read';
import type { Channels } from '../../trace/decodedTrace';
import { orientCode } from '../../trace/traceRead';
import type { ChromatogramRows } from '../chromatogramRows';
import { PATH_UNITS_PER_PX, toPathUnits, type Shape } from '../shapes';

/** The share of the curves' area that a peak of `Signal.referenceHeight` fills. */
const REFERENCE_PEAK_SHARE = 0.62;
/** Points further apart than this are joined by cubic segments, because corners would show. */
const SMOOTHING_DISTANCE_PX = 3;

export interface Signal {
  channels: Channels;
  /** The signal value that sets the vertical scale. */
  referenceHeight: number;
  /** Channels as labelled in the drawing's orientation. */
  hiddenChannels?: readonly Base[];
}

/** Consecutive curve points. Point i shows the `binSize` samples from `firstSample + i * binSize`. */
export interface CurveRun {
  firstSample: number;
  binSize: number;
  /** In path units. */
  pointXs: readonly number[];
}

export function drawCurves(
  { channels, referenceHeight, hiddenChannels = [] }: Signal,
  runs: readonly CurveRun[],
  rows: ChromatogramRows,
  orientation: Orientation,
): Shape[] {
  const drawableRuns = runs.filter(run => run.pointXs.length > 1);
  return BASES.map(base => {
    const samples = channels[orientCode(base, orientation)];
    const path = (hiddenChannels.includes(base) ? [] : drawableRuns)
      .map(run => buildCurvePath(run.pointXs, computePointYs(samples, run, rows, referenceHeight)))
      .join('');
    return { id: `curve-${base}`, kind: 'curve', color: base, path };
  });
}

/** A point takes its bin's maximum, so no apex is lost, and is clipped to the curves' area. */
function computePointYs(
  samples: Channels[Base],
  { firstSample, binSize, pointXs }: CurveRun,
  rows: ChromatogramRows,
  referenceHeight: number,
): number[] {
  const baseline = toPathUnits(rows.curveBaseline);
  const areaHeight = baseline - toPathUnits(rows.curveTop);
  const scale = (areaHeight * REFERENCE_PEAK_SHARE) / referenceHeight;
  const endSample = Math.min(samples.length, firstSample + pointXs.length * binSize);
  const pointYs: number[] = [];
  let sampleIndex = firstSample;
  for (let pointIndex = 0; sampleIndex < endSample; pointIndex++) {
    const binEnd = sampleIndex + binSize;
    let maximum = 0;
    for (; sampleIndex < binEnd && sampleIndex < endSample; sampleIndex++) {
      const sample = samples[sampleIndex];
      if (sample > maximum) maximum = sample;
    }
    const height = maximum * scale;
    pointYs[pointIndex] = baseline - (height < areaHeight ? height | 0 : areaHeight);
  }
  return pointYs;
}

function buildCurvePath(pointXs: readonly number[], pointYs: readonly number[]): string {
  const lastIndex = pointXs.length - 1;
  const meanDistancePx = Math.abs(pointXs[lastIndex] - pointXs[0]) / lastIndex / PATH_UNITS_PER_PX;
  return meanDistancePx > SMOOTHING_DISTANCE_PX
    ? buildSmoothPath(pointXs, pointYs)
    : buildPolylinePath(pointXs, pointYs);
}

/** Omits the inner points of horizontal runs, which make up much of a channel. */
function buildPolylinePath(pointXs: readonly number[], pointYs: readonly number[]): string {
  let path = 'M' + pointXs[0] + ' ' + pointYs[0];
  for (let index = 1; index < pointYs.length; index++) {
    const y = pointYs[index];
    if (y !== pointYs[index - 1] || y !== pointYs[index + 1])
      path += 'L' + pointXs[index] + ' ' + y;
  }
  return path;
}

/** A monotone cubic spline (Fritsch-Butland tangents): it adds no peak that the samples lack. */
function buildSmoothPath(pointXs: readonly number[], pointYs: readonly number[]): string {
  let path = 'M' + pointXs[0] + ' ' + pointYs[0];
  for (let index = 1; index < pointYs.length; index++) {
    const x = pointXs[index];
    const y = pointYs[index];
    const rise = y - pointYs[index - 1];
    const nextRise = index + 1 < pointYs.length ? pointYs[index + 1] - y : rise;
    const tangent = rise * nextRise > 0 ? (2 * rise * nextRise) / (rise + nextRise) : 0;
    const controlX = x - (((x - pointXs[index - 1]) / 3) | 0);
    const controlY = y - ((tangent / 3) | 0);
    path += 'S' + controlX + ' ' + controlY + ' ' + x + ' ' + y;
  }
  return path;
}
