import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme/theme';
import type { ColorRole } from './theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon. The control around it carries the accessible name. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'muted', size = 20 }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={1.8} />
    </View>
  );
});
