import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from './theme/theme';

interface PressableRowProps extends PressableProps {
  style: StyleProp<ViewStyle>;
}

/** A row that is highlighted while it is pressed. Its role defaults to "button". */
export function PressableRow({ role = 'button', style, ...pressableProps }: PressableRowProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { backgroundColor: colors.pressed }]}
      {...pressableProps}
    />
  );
}
