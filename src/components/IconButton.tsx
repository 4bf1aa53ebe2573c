import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { createThemedStyles } from './theme/theme';
import { MINIMUM_TOUCH_SIZE, RADII, type ColorRole } from './theme/tokens';

interface IconButtonProps {
  /** The accessible name. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  color?: ColorRole;
  isDisabled?: boolean;
  /** When defined, the button is a switch with this state. */
  isChecked?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'accent',
  isDisabled = false,
  isChecked,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        isChecked && styles.checked,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={isChecked ? 'onAccent' : color} size={22} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  checked: { backgroundColor: colors.accent },
  pressed: { backgroundColor: colors.line },
  disabled: { opacity: 0.35 },
}));
