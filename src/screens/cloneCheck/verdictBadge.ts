import type { Tone } from '../../components/theme/tones';
import type { CloneVerdict } from '../../domain/cloneCheck/judgeClone';
import { CLONE_VERDICT_LABELS } from '../../domain/cloneCheck/text/describeVerdict';
import { isOutOfDate, type ResolvedSource } from '../../domain/results/savedResult';

export const VERDICT_TONES: Record<CloneVerdict, Tone> = {
  differs: 'danger',
  needsLook: 'warning',
  notCovered: 'accent',
  confirmed: 'success',
};

export function getVerdictBadge(
  verdict: CloneVerdict,
  check: { sources: readonly ResolvedSource[] },
): { label: string; tone: Tone } {
  if (isOutOfDate(check)) return { label: 'Out of date', tone: 'neutral' };
  return { label: CLONE_VERDICT_LABELS[verdict], tone: VERDICT_TONES[verdict] };
}
