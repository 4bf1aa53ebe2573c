import { Badge } from '../../../components/Badge';
import { VERDICT_LABELS, type VerdictKind } from '../../../domain/verdicts/readVerdict';
import { TONE_BY_VERDICT } from './verdictTones';

export function VerdictBadge({ verdict }: { verdict: VerdictKind }) {
  return <Badge label={VERDICT_LABELS[verdict]} tone={TONE_BY_VERDICT[verdict]} />;
}
