import type { IndexRange } from '../sequence/indexRange';
import type { NumberRule } from '../text/parseNumber';

export type TrimSettings =
  | { method: 'mott'; limit: number }
  | { method: 'window'; windowSize: number; minimumMeanQ: number }
  | { method: 'manual'; range: IndexRange };

export const MOTT_LIMIT_RULE: NumberRule = { minimum: 0.0001, maximum: 0.5, isInteger: false };
export const WINDOW_SIZE_RULE: NumberRule = { minimum: 5, maximum: 50, isInteger: true };
export const MINIMUM_MEAN_Q_RULE: NumberRule = { minimum: 1, maximum: 60, isInteger: true };
