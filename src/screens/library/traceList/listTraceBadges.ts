import type { BadgeProps } from '../../../components/Badge';
import { formatCount } from '../../../domain/text/formatNumbers';
import { formatReadPosition } from '../../../domain/trace/readPosition';
import type { TraceSummary } from '../../../domain/trace/traceRecord';
import { getVerdictBadge } from '../../shared/verdictBadge';

/** Returns what sets a trace apart, most serious first. A good, unedited trace has no badge. */
export function listTraceBadges(trace: TraceSummary): BadgeProps[] {
  const { mixedStretch, verdict } = trace;
  const badges: BadgeProps[] = [];
  const isVerdictRedundant = verdict.kind === 'mixed' && mixedStretch !== null;
  if (verdict.kind !== 'good' && !isVerdictRedundant) badges.push(getVerdictBadge(verdict.kind));
  if (mixedStretch) {
    const position = formatReadPosition({ baseIndex: mixedStretch.start, insertionOffset: 0 });
    badges.push({ label: `Mixed from ${position}`, tone: 'warning' });
  }
  if (trace.editCount > 0)
    badges.push({ label: formatCount(trace.editCount, 'edit'), tone: 'accent' });
  if (trace.isSample) badges.push({ label: 'Sample', tone: 'neutral' });
  return badges;
}
