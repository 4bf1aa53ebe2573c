import { UNKNOWN_CHANNEL, type PeakEvidence } from './peakEvidence';
import { CHANNEL_COUNT } from './peakStatistics';
import {
  MAXIMUM_DELETION_LENGTH,
  MAXIMUM_INSERTION_LENGTH,
  type ReadTemplate,
} from './readTemplate';

/** How far from the start of the mixed stretch an allele's indel may lie. */
export const BREAKPOINT_RADIUS = 40;

/** Log odds: a true shift's base is among the peaks 95% of the time, and any other's 45%. */
const HIT_SCORE = Math.log(0.95 / 0.45);
const MISS_SCORE = Math.log(0.05 / 0.55);
const MINIMUM_SHIFT_SCORE = 18;
/** A tandem repeat fits many shifts. */
const MAXIMUM_SHIFT_COUNT = 6;

/** Lists, best first, the shifts at which the reference's bases are among the mixed peaks. */
export function findShifts(evidence: PeakEvidence, template: ReadTemplate): number[] {
  const candidates: { shift: number; score: number }[] = [];
  for (let shift = -MAXIMUM_DELETION_LENGTH; shift <= MAXIMUM_INSERTION_LENGTH; shift++) {
    const score = scoreShift(evidence, template, shift);
    if (score >= MINIMUM_SHIFT_SCORE) candidates.push({ shift, score });
  }
  return candidates
    .sort((first, second) => second.score - first.score)
    .slice(0, MAXIMUM_SHIFT_COUNT)
    .map(candidate => candidate.shift);
}

/** Returns the score of the best run of bases that starts near the end of the shift's indel. */
function scoreShift(evidence: PeakEvidence, template: ReadTemplate, shift: number): number {
  const { scores, baseCount, mixedIndex } = evidence;
  const start = mixedIndex + Math.max(0, shift);
  const lastRestartIndex = start + BREAKPOINT_RADIUS;
  const templateOffset = MAXIMUM_INSERTION_LENGTH - shift;
  let score = 0;
  let bestScore = 0;
  for (let readIndex = start; readIndex < baseCount; readIndex++) {
    const channel = template[templateOffset + readIndex];
    if (channel === UNKNOWN_CHANNEL) continue;
    score += scores[readIndex * CHANNEL_COUNT + channel] > 0 ? HIT_SCORE : MISS_SCORE;
    if (score > bestScore) bestScore = score;
    if (score < 0) {
      if (readIndex > lastRestartIndex) break;
      score = 0;
    }
  }
  return bestScore;
}
