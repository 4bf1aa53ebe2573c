import type { LucideIcon } from 'lucide-react-native';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme/theme';
import { MAXIMUM_CONTENT_WIDTH, MINIMUM_TOUCH_SIZE, SPACING } from './theme/tokens';

const COMPACT_WINDOW_HEIGHT = 480;

export interface ToolbarItem {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
}

interface ToolbarProps {
  role?: 'toolbar' | 'tablist';
  items: readonly ToolbarItem[];
}

/** The bar along the bottom edge: the app's tabs, or a screen's tools. It covers the bottom inset. */
export function Toolbar({ role = 'toolbar', items }: ToolbarProps) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <View role={role} style={styles.items}>
        {items.map(({ label, icon, onPress, isSelected, isDisabled }) => (
          <Pressable
            key={label}
            role={role === 'tablist' ? 'tab' : 'button'}
            aria-label={label}
            aria-selected={isSelected}
            disabled={isDisabled}
            onPress={() => void onPress()}
            style={({ pressed }) => [
              styles.item,
              isCompact && styles.compactItem,
              pressed && styles.pressed,
              isDisabled && styles.disabled,
            ]}
          >
            <Icon icon={icon} color={isSelected ? 'accent' : 'muted'} size={22} />
            <Text
              variant="small"
              color={isSelected ? 'accent' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  items: { width: '100%', maxWidth: MAXIMUM_CONTENT_WIDTH, flexDirection: 'row' },
  item: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2 },
  compactItem: { minHeight: MINIMUM_TOUCH_SIZE, flexDirection: 'row', gap: SPACING.sm },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.4 },
}));
