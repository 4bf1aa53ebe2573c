import type { IndexRange } from '../sequence/indexRange';
import type { Channels } from '../trace/decodedTrace';
import type { MeasuredTrace } from '../trace/measuredTrace';
import { computeSignalShares, measurePeakShape } from './peakStatistics';

/** The number of bases over which purity is averaged on each side of a step. */
const WINDOW_LENGTH = 40;
/** A window is shortened to this length at either end of the read. */
const MINIMUM_WINDOW_LENGTH = 30;
const MINIMUM_CLEAN_PURITY = 0.7;
const MINIMUM_PURITY_DROP = 0.23;
/** Past the end of a PCR product purity drops too, but so does the signal. */
const MINIMUM_HEIGHT_RATIO = 0.6;
const MINIMUM_SHARPNESS_RATIO = 0.6;
const MINIMUM_SHARPNESS = 0.33;
/** A single base is impure when its purity has fallen by this fraction of the step. */
const IMPURE_DROP_FRACTION = 0.6;
const RECOVERED_DROP_FRACTION = 0.25;
/** Longer than an insertion that leaves one allele alone at the end of a PCR product. */
const RECOVERY_LENGTH = 60;
/**
 * Log-likelihood ratios of mixed against clean for one base. Two unrelated sequences differ at
 * three positions in four, and about one clean base in twenty is impure.
 */
const IMPURE_BASE_SCORE = Math.log(0.75 / 0.05);
const PURE_BASE_SCORE = Math.log(0.25 / 0.95);

type MeanPurity = (start: number, end: number) => number;

interface PurityStep {
  index: number;
  cleanPurity: number;
  drop: number;
}

/**
 * Finds the calls from the step at which purity (the tallest channel's share less the second's)
 * drops and stays down while the peaks stay tall and sharp. A fading end loses purity gradually,
 * along with its resolution, so it has no such step.
 */
export function findMixedStretch(trace: MeasuredTrace, channels: Channels): IndexRange | null {
  const { tallest, second } = computeSignalShares(trace);
  const purities = tallest.map((share, index) => share - second[index]);
  const getMeanPurity = createMeanPurity(purities);
  const step = listPuritySteps(getMeanPurity, purities.length).find(
    candidate =>
      isSustained(candidate, getMeanPurity, purities.length) &&
      keepsPeakShape(trace, channels, candidate.index),
  );
  if (!step) return null;

  const isImpure = (index: number) =>
    purities[index] < step.cleanPurity - IMPURE_DROP_FRACTION * step.drop;
  const start = findChangePoint(step.index, -1, isImpure);
  const recoveredPurity = step.cleanPurity - RECOVERED_DROP_FRACTION * step.drop;
  for (let end = start + WINDOW_LENGTH; end + RECOVERY_LENGTH <= purities.length; end++) {
    if (getMeanPurity(end, end + RECOVERY_LENGTH) >= recoveredPurity) {
      return { start, end: findChangePoint(end, 1, isImpure) + 1 };
    }
  }
  return { start, end: purities.length };
}

/** The returned function clamps its range to the read. */
function createMeanPurity(purities: Float64Array): MeanPurity {
  const prefixSums = new Float64Array(purities.length + 1);
  for (let index = 0; index < purities.length; index++) {
    prefixSums[index + 1] = prefixSums[index] + purities[index];
  }
  return (start, end) => {
    const clampedStart = start < 0 ? 0 : start;
    const clampedEnd = end > purities.length ? purities.length : end;
    return (prefixSums[clampedEnd] - prefixSums[clampedStart]) / (clampedEnd - clampedStart);
  };
}

/** Lists, in read order, the largest drop of each cluster of indexes with a sufficient drop. */
function listPuritySteps(getMeanPurity: MeanPurity, baseCount: number): PurityStep[] {
  const steps: PurityStep[] = [];
  for (let index = MINIMUM_WINDOW_LENGTH; index <= baseCount - MINIMUM_WINDOW_LENGTH; index++) {
    const cleanPurity = getMeanPurity(index - WINDOW_LENGTH, index);
    if (cleanPurity < MINIMUM_CLEAN_PURITY) continue;
    const drop = cleanPurity - getMeanPurity(index, index + WINDOW_LENGTH);
    if (drop < MINIMUM_PURITY_DROP) continue;

    const previous = steps[steps.length - 1];
    if (!previous || index - previous.index > WINDOW_LENGTH) {
      steps.push({ index, cleanPurity, drop });
    } else if (drop > previous.drop) {
      steps[steps.length - 1] = { index, cleanPurity, drop };
    }
  }
  return steps;
}

/** True when purity is still down in the second window after the step. */
function isSustained(step: PurityStep, getMeanPurity: MeanPurity, baseCount: number): boolean {
  const start = step.index + WINDOW_LENGTH;
  if (start + WINDOW_LENGTH / 2 > baseCount) return false;
  return step.cleanPurity - getMeanPurity(start, start + WINDOW_LENGTH) >= MINIMUM_PURITY_DROP;
}

function keepsPeakShape(trace: MeasuredTrace, channels: Channels, stepIndex: number): boolean {
  const start = Math.max(0, stepIndex - WINDOW_LENGTH);
  const before = measurePeakShape(trace, channels, { start, end: stepIndex });
  const after = measurePeakShape(trace, channels, {
    start: stepIndex,
    end: stepIndex + WINDOW_LENGTH,
  });
  return (
    after.height >= MINIMUM_HEIGHT_RATIO * before.height &&
    after.sharpness >= Math.max(MINIMUM_SHARPNESS, MINIMUM_SHARPNESS_RATIO * before.sharpness)
  );
}

/**
 * Returns the outermost mixed base near `roughIndex`, which window means locate only to a few
 * bases. `direction` points from the mixed side to the clean side.
 */
function findChangePoint(
  roughIndex: number,
  direction: 1 | -1,
  isImpure: (index: number) => boolean,
): number {
  let bestIndex = roughIndex;
  let bestScore = -Infinity;
  let score = 0;
  for (let offset = -MINIMUM_WINDOW_LENGTH; offset < MINIMUM_WINDOW_LENGTH; offset++) {
    const index = roughIndex + direction * offset;
    score += isImpure(index) ? IMPURE_BASE_SCORE : PURE_BASE_SCORE;
    if (score > bestScore) {
      bestScore = score;
      bestIndex = index;
    }
  }
  return bestIndex;
}
