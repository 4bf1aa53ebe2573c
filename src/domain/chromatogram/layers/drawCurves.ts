import { BASES, orientCode, type Base } from '../../sequence/iupac';
import type { Orientation } from '../../sequence/read';
import type { Channels } from '../../trace/decodedTrace';
import type { ChromatogramRows } from '../chromatogramRows';
import { createPathBuilder } from '../curvePaths';
import { toPathUnits, type Shape } from '../shapes';

/** The share of the curves' area that a peak of `Signal.referenceHeight` fills. */
const REFERENCE_PEAK_SHARE = 0.62;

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
  const pathBuilders = drawableRuns.map(run => createPathBuilder(run.pointXs));
  return BASES.map(base => {
    const samples = channels[orientCode(base, orientation)];
    const path = (hiddenChannels.includes(base) ? [] : drawableRuns)
      .map((run, runIndex) =>
        pathBuilders[runIndex](computePointYs(samples, run, rows, referenceHeight)),
      )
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
  const sampleCount = samples.length;
  const pointCount = pointXs.length;
  const pointYs = new Array<number>(pointCount);
  let sampleIndex = firstSample;
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
    const binEnd = sampleIndex + binSize < sampleCount ? sampleIndex + binSize : sampleCount;
    let maximum = 0;
    for (; sampleIndex < binEnd; sampleIndex++) {
      const sample = samples[sampleIndex];
      if (sample > maximum) maximum = sample;
    }
    const height = maximum * scale;
    pointYs[pointIndex] = baseline - (height < areaHeight ? height | 0 : areaHeight);
  }
  return pointYs;
}
