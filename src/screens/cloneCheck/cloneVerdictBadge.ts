import type { BadgeProps } from '../../components/Badge';
import type { Tone } from '../../components/theme/tones';
import type { CloneVerdict } from '../../domain/cloneCheck/judgeClone';
import { CLONE_VERDICT_LABELS } from '../../domain/cloneCheck/text/describeVerdict';
import { isOutOfDate, type ResolvedSource } from '../../domain/results/savedResult';

export const CLONE_VERDICT_TONES: Record<CloneVerdict, Tone> = {
  differs: 'danger',
  needsLook: 'warning',
  notCovered: 'accent',
  confirmed: 'success',
};

export function getCloneVerdictBadge(
  verdict: CloneVerdict,
  check: { sources: readonly ResolvedSource[] },
): BadgeProps {
  if (isOutOfDate(check)) return { label: 'Out of date', tone: 'neutral' };
  return { label: CLONE_VERDICT_LABELS[verdict], tone: CLONE_VERDICT_TONES[verdict] };
}
