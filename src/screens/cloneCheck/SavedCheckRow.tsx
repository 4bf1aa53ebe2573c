import { NameText } from '../../components/NameText';
import type { CloneCheckSummary } from '../../domain/results/cloneCheckRecord';
import type { ResultListItem } from '../../domain/results/savedResult';
import { formatDate } from '../../domain/text/formatDates';
import { formatCount } from '../../domain/text/formatNumbers';
import { useAppNavigation } from '../routes';
import { BadgeRow } from './BadgeRow';
import { getCloneVerdictBadge } from './cloneVerdictBadge';

export type SavedCheck = ResultListItem<CloneCheckSummary>;

export function SavedCheckRow({ check }: { check: SavedCheck }) {
  const navigation = useAppNavigation();
  const { verdict, scopeName } = check.summary;
  return (
    <BadgeRow
      title={check.name}
      badge={getCloneVerdictBadge(verdict, check)}
      captions={[
        scopeName,
        `${formatCount(check.sources.length, 'read')} · ${formatDate(check.createdAt)}`,
      ]}
      onPress={() => navigation.navigate('CloneCheck', { checkId: check.id })}
    >
      <NameText name={check.name} />
    </BadgeRow>
  );
}
