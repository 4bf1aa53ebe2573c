import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme/theme';
import { TEXT_VARIANTS, type ColorRole } from './theme/tokens';

export const MAXIMUM_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorRole;
}

export function Text({ variant = 'body', color = 'text', style, ...textProps }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
