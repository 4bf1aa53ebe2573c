import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Download from 'lucide-react-native/icons/download';
import GitMerge from 'lucide-react-native/icons/git-merge';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Share from 'lucide-react-native/icons/share';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';
import { LOG_ACTION_LABELS, type LogAction, type LogEntry } from '../../domain/log/logEntry';
import { formatDateTime } from '../../domain/text/formatDates';

const ICON_BY_ACTION: Record<LogAction, LucideIcon> = {
  import: Download,
  trim: Scissors,
  edit: Pencil,
  revert: Undo2,
  align: ListChecks,
  consensus: GitMerge,
  check: BadgeCheck,
  export: Share,
  rename: TextCursorInput,
  delete: Trash,
  restore: ArchiveRestore,
};

export function LogRow({ entry }: { entry: LogEntry }) {
  const actionLabel = LOG_ACTION_LABELS[entry.action];
  const time = formatDateTime(entry.at);
  return (
    <View
      accessible
      role="group"
      aria-label={`${actionLabel}: ${entry.detail}, ${time}`}
      style={styles.row}
    >
      <Icon icon={ICON_BY_ACTION[entry.action]} color="accent" />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="bodyStrong">{actionLabel}</Text>
          <Text variant="caption" color="muted">
            {time}
          </Text>
        </View>
        <Text variant="caption">{entry.detail}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
