import { getRangeLength, type IndexRange } from '../sequence/indexRange';
import { formatCount, formatInteger, formatPercent } from '../text/formatNumbers';
import type { MeasuredTrace } from '../trace/measuredTrace';
import { computeMeanQuality, countReliableBases } from '../trace/qualityStatistics';
import { findMottRange } from '../trimming/mottRange';
import { BASELINE_HEIGHT_RATIO, computeMedianHeight, measurePeakMixture } from './peakMixture';
import type { ReadVerdict } from './readVerdict';

// docs/methods/verdicts.md gives the evidence for these thresholds.

/** Fixed, so that a verdict does not depend on the user's trim settings. */
const READABLE_MOTT_LIMIT = 0.05;

const MINIMUM_RELIABLE_COUNTS = { signal: 30, product: 100, good: 300 };
const MINIMUM_GOOD_RELIABLE_SHARE = 0.65;
const MINIMUM_SIGNAL_MEAN_QUALITY = 10;
const MINIMUM_CLEAN_MEAN_QUALITY = 30;

/** The first peaks of every read are unresolved, so they say nothing about the template. */
const UNRESOLVED_START_LENGTH = 30;
const MIXTURE_WINDOW_LENGTHS = { minimum: 50, maximum: 200 };
const MINIMUM_DOUBLE_PEAK_SHARE = 0.15;
const MINIMUM_DOUBLE_PEAKS_TO_BACKGROUND = 4;
const NOISE_BACKGROUND_RATIO = 0.4;

const END_WINDOW_LENGTH = 30;

/** Judges the sequencing reaction. `mixedStretch` is the result of `findMixedStretch`. */
export function assessRead(trace: MeasuredTrace, mixedStretch: IndexRange | null): ReadVerdict {
  if (mixedStretch) {
    const startText = formatInteger(mixedStretch.start + 1);
    const reason = `Double peaks from base ${startText}: a heterozygous indel, a second clone, or slippage after a repeat.`;
    return { kind: 'mixed', reason };
  }
  return assessFirstPeaks(trace) ?? assessQualities(trace);
}

/** Finds reads that are mixed or only noise from the start, whatever their qualities claim. */
function assessFirstPeaks(trace: MeasuredTrace): ReadVerdict | null {
  const start = UNRESOLVED_START_LENGTH;
  const end = Math.min(trace.calls.length, start + MIXTURE_WINDOW_LENGTHS.maximum);
  if (end - start < MIXTURE_WINDOW_LENGTHS.minimum) return null;

  const { doublePeakShare, backgroundRatio } = measurePeakMixture(trace, { start, end });
  if (backgroundRatio >= NOISE_BACKGROUND_RATIO) {
    return { kind: 'noSignal', reason: 'No peaks stand out from the background.' };
  }
  const isMixed =
    doublePeakShare >= MINIMUM_DOUBLE_PEAK_SHARE &&
    doublePeakShare >= MINIMUM_DOUBLE_PEAKS_TO_BACKGROUND * backgroundRatio;
  if (!isMixed) return null;
  const reason = `Double peaks from the start, at ${formatPercent(doublePeakShare)} of bases: two templates or two priming sites.`;
  return { kind: 'mixed', reason };
}

function assessQualities(trace: MeasuredTrace): ReadVerdict {
  if (
    countReliableBases(trace.effectiveQuals) < MINIMUM_RELIABLE_COUNTS.signal &&
    computeMeanQuality(trace.effectiveQuals) < MINIMUM_SIGNAL_MEAN_QUALITY
  ) {
    return { kind: 'noSignal', reason: 'Almost no readable bases: the reaction failed.' };
  }

  const readableRange = findMottRange(trace.effectiveQuals, READABLE_MOTT_LIMIT);
  const readableQuals = trace.effectiveQuals.slice(readableRange.start, readableRange.end);
  const reliableCount = countReliableBases(readableQuals);
  const countText =
    formatCount(reliableCount, 'reliable base') + (trace.hasQualities ? '' : ' (estimated)');
  const endText = formatInteger(readableRange.end);

  if (
    reliableCount >= MINIMUM_RELIABLE_COUNTS.good &&
    reliableCount >= MINIMUM_GOOD_RELIABLE_SHARE * getRangeLength(readableRange)
  ) {
    return { kind: 'good', reason: `Clear peaks, with ${countText}.` };
  }
  if (
    reliableCount < MINIMUM_RELIABLE_COUNTS.signal ||
    computeMeanQuality(readableQuals) < MINIMUM_CLEAN_MEAN_QUALITY
  ) {
    const reason = `Noisy or poorly resolved peaks, with ${countText} in the best stretch.`;
    return { kind: 'weak', reason };
  }
  if (reliableCount >= MINIMUM_RELIABLE_COUNTS.product && endsCleanly(trace, readableRange.end)) {
    const reason = `Clean to its end at base ${endText}, like a whole PCR product, with ${countText}.`;
    return { kind: 'good', reason };
  }
  return { kind: 'short', reason: `Readable only to base ${endText}, with ${countText}.` };
}

/** True when the quality holds up to `end`, and then the calls or the signal stop. */
function endsCleanly(trace: MeasuredTrace, end: number): boolean {
  const start = end - END_WINDOW_LENGTH;
  if (computeMeanQuality(trace.effectiveQuals.slice(start, end)) < MINIMUM_CLEAN_MEAN_QUALITY) {
    return false;
  }
  if (end + END_WINDOW_LENGTH > trace.calls.length) return true;
  const heightAfter = computeMedianHeight(trace, { start: end, end: end + END_WINDOW_LENGTH });
  return heightAfter < BASELINE_HEIGHT_RATIO * computeMedianHeight(trace, { start, end });
}
