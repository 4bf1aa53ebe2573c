import type { ChromatogramLayout } from './chromatogramLayout';
import type { CurveRun } from './layers/drawCurves';
import type { PositionedLetter } from './layers/layerFrame';
import { findLetterIndex, getSpanOfLetters } from './layoutQueries';
import { toPathUnits } from './shapes';

/** Columns further apart in the read than this, as at a large insertion, are not joined. */
const MAXIMUM_JOINED_BASE_DISTANCE = 4;

/** Pins a fractional sample index to a pixel. Samples between two knots are spaced evenly. */
interface Knot {
  sample: number;
  px: number;
}

/**
 * Maps the signal onto columns, with each letter's peak at its column's centre. The signal between
 * two letters stretches across any gap columns, which is where a missed base's peak then shows.
 */
export function planColumnRuns(
  layout: ChromatogramLayout,
  letters: readonly PositionedLetter[],
  columnWidth: number,
  sampleCount: number,
): CurveRun[] {
  return groupContinuousLetters(letters).map(group => {
    const first = group[0];
    const last = group[group.length - 1];
    const { startX, endX } = getSpanOfLetters(layout, {
      start: findLetterIndex(layout, first.letter),
      end: findLetterIndex(layout, last.letter) + 1,
    });
    const createKnot = (x: number, px: number) => ({ sample: x * layout.samplesPerUnit, px });
    const knots = [
      createKnot(startX, first.centerPx - columnWidth / 2),
      ...group.map(({ letter, centerPx }) => createKnot(letter.x, centerPx)),
      createKnot(endX, last.centerPx + columnWidth / 2),
    ];
    return interpolateKnots(layout.orientation === 'fwd' ? knots : knots.reverse(), sampleCount);
  });
}

function groupContinuousLetters(letters: readonly PositionedLetter[]): PositionedLetter[][] {
  const groups: PositionedLetter[][] = [];
  letters.forEach((current, index) => {
    const previous = letters[index - 1]?.letter;
    const isContinuous =
      previous !== undefined &&
      current.letter.x > previous.x &&
      Math.abs(current.letter.baseIndex - previous.baseIndex) <= MAXIMUM_JOINED_BASE_DISTANCE;
    if (isContinuous) groups[groups.length - 1].push(current);
    else groups.push([current]);
  });
  return groups;
}

/** `knots` are in order of strictly increasing sample. */
function interpolateKnots(knots: readonly Knot[], sampleCount: number): CurveRun {
  const firstSample = Math.max(0, Math.floor(knots[0].sample));
  const lastSample = Math.min(sampleCount - 1, Math.ceil(knots[knots.length - 1].sample));
  const pointXs: number[] = [];
  let knotIndex = 1;
  for (let sample = firstSample; sample <= lastSample; sample++) {
    while (knotIndex < knots.length - 1 && knots[knotIndex].sample < sample) knotIndex++;
    const previous = knots[knotIndex - 1];
    const next = knots[knotIndex];
    const fraction = (sample - previous.sample) / (next.sample - previous.sample);
    pointXs.push(toPathUnits(previous.px + fraction * (next.px - previous.px)));
  }
  return { firstSample, binSize: 1, pointXs };
}
