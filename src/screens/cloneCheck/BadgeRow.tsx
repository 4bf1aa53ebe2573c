import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { PressableRow } from '../../components/PressableRow';
import { Text } from '../../components/Text';
import { MINIMUM_TOUCH_SIZE, SPACING } from '../../components/theme/tokens';

interface BadgeRowProps {
  /** The text of `children`, for the accessible name. */
  title: string;
  children: ReactNode;
  /** It wraps below the title when the line is full. */
  badge?: BadgeProps;
  note?: string;
  captions?: readonly string[];
  /** Without it the row is disabled. */
  onPress?: () => void;
}

/** A row with a styled title, a badge beside it, and lines of detail below. */
export function BadgeRow({
  title,
  children,
  badge,
  note = '',
  captions = [],
  onPress,
}: BadgeRowProps) {
  return (
    <PressableRow
      aria-label={[title, badge?.label, note, ...captions].filter(Boolean).join(', ')}
      disabled={!onPress}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <View style={styles.title}>{children}</View>
          {badge && <Badge {...badge} />}
        </View>
        {note !== '' && <Text variant="caption">{note}</Text>}
        {captions.map(caption => (
          <Text key={caption} variant="caption" color="muted">
            {caption}
          </Text>
        ))}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} />}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  content: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
});
