import { VERDICT_LABELS, type VerdictKind } from '../../../domain/verdicts/readVerdict';
import { TONE_BY_VERDICT } from './verdictTones';

export function getVerdictBadge(verdict: VerdictKind) {
  return { label: VERDICT_LABELS[verdict], tone: TONE_BY_VERDICT[verdict] };
}
