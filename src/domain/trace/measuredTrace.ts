import type { Base } from '../sequence/iupac';
import type { BaseCalls } from './decodedTrace';

/** The calls with per-base signal measurements: all that analysis needs, without the channels. */
export interface MeasuredTrace extends BaseCalls {
  /** False when no stored quality is above 1. */
  hasQualities: boolean;
  /**
   * `quals`, or an estimate from the signal when `hasQualities` is false. It serves trimming and
   * verdicts and is never exported.
   */
  effectiveQuals: readonly number[];
  /** For each channel and base, the channel's maximum in the window around the base's peak. */
  peakHeights: Record<Base, readonly number[]>;
  /** For each base, the base mask of the channels that have their own apex in that window. */
  apexMasks: readonly number[];
}
