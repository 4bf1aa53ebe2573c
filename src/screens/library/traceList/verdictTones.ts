import type { Tone } from '../../../components/theme/tones';
import type { VerdictKind } from '../../../domain/verdicts/readVerdict';

export const TONE_BY_VERDICT: Record<VerdictKind, Tone> = {
  good: 'success',
  short: 'warning',
  mixed: 'warning',
  weak: 'danger',
  noSignal: 'danger',
};
