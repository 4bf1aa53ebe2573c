import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from './Badge';
import { Icon } from './Icon';
import { NameText } from './NameText';
import { PressableRow } from './PressableRow';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface ListRowProps {
  title: string;
  onPress: () => void;
  /** True when `title` is a record's name, which is truncated instead of wrapped. */
  isName?: boolean;
  subtitle?: string;
  icon?: LucideIcon;
  badge?: BadgeProps;
  /** Decorative content before the indicator. Screen readers skip it. */
  trailing?: ReactNode;
  /** Sets the role and the indicator at the end of the row. */
  kind?: 'link' | 'action' | 'destructive' | 'radio' | 'checkbox';
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  onPress,
  isName = false,
  subtitle,
  icon,
  badge,
  trailing,
  kind = 'link',
  isChecked = false,
  isDisabled = false,
}: ListRowProps) {
  const isCheckable = kind === 'radio' || kind === 'checkbox';
  const isDestructive = kind === 'destructive';
  return (
    <PressableRow
      role={isCheckable ? kind : 'button'}
      aria-label={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
      aria-checked={isCheckable ? isChecked : undefined}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View style={styles.labels}>
        {isName ? (
          <NameText name={title} />
        ) : (
          <Text variant="label" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {badge && <Badge {...badge} />}
      {trailing}
      {kind === 'link' && <Icon icon={ChevronRight} size={18} />}
      {kind === 'radio' && isChecked && <Icon icon={Check} color="accent" />}
      {kind === 'checkbox' && (
        <Icon
          icon={isChecked ? SquareCheck : Square}
          color={isChecked ? 'accent' : 'muted'}
          size={22}
        />
      )}
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1 },
  disabled: { opacity: 0.4 },
});
