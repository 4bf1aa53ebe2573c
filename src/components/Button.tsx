import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, useTheme } from './theme/theme';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING } from './theme/tokens';

const FOREGROUND_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  danger: 'danger',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof FOREGROUND_BY_VARIANT;
  icon?: LucideIcon;
  /** A longer accessible name. It should contain `label`. */
  accessibleName?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibleName = label,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const foreground = FOREGROUND_BY_VARIANT[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={18} />}
      <Text
        variant={variant === 'secondary' ? 'label' : 'bodyStrong'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    paddingHorizontal: SPACING.md,
  },
  plain: {},
  danger: { backgroundColor: colors.dangerSoft },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1, textAlign: 'center' },
}));
