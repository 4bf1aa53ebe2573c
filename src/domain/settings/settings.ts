import type { NumberRule } from '../text/parseNumber';
import type { TrimSettings } from '../trimming/trimSettings';

export interface Settings {
  trimMethod: 'mott' | 'window';
  mottLimit: number;
  windowSize: number;
  minimumMeanQ: number;
  /** The secondary-to-primary height ratio from which a peak is flagged. */
  mixedPeakShare: number;
  /** The quality lead with which one read settles a consensus conflict. */
  qualityGap: number;
  channelPalette: 'standard' | 'colorBlind';
}

export const DEFAULT_SETTINGS: Settings = {
  trimMethod: 'mott',
  mottLimit: 0.05,
  windowSize: 10,
  minimumMeanQ: 20,
  mixedPeakShare: 0.33,
  qualityGap: 10,
  channelPalette: 'standard',
};

export const MIXED_PEAK_SHARE_RULE: NumberRule = { minimum: 0.1, maximum: 0.9, isInteger: false };
export const QUALITY_GAP_RULE: NumberRule = { minimum: 1, maximum: 60, isInteger: true };

/** Returns the trim that a newly imported trace gets. */
export function getDefaultTrim(settings: Settings): TrimSettings {
  return settings.trimMethod === 'mott'
    ? { method: 'mott', limit: settings.mottLimit }
    : { method: 'window', windowSize: settings.windowSize, minimumMeanQ: settings.minimumMeanQ };
}
