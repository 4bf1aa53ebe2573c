import type { Tone } from '../../components/theme/tones';
import { VERDICT_LABELS, type VerdictKind } from '../../domain/verdicts/readVerdict';

export const VERDICT_TONES: Record<VerdictKind, Tone> = {
  good: 'success',
  short: 'warning',
  mixed: 'warning',
  weak: 'danger',
  noSignal: 'danger',
};

export function getVerdictBadge(verdict: VerdictKind) {
  return { label: VERDICT_LABELS[verdict], tone: VERDICT_TONES[verdict] };
}
