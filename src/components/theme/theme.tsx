import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme, type TextStyle, type ViewStyle } from 'react-native';
import { CHANNEL_PALETTES } from '../../domain/chromatogram/channelPalettes';
import { GAP, isBase, type Base } from '../../domain/sequence/iupac';
import type { Settings } from '../../domain/settings/settings';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  channelColors: Record<Base, string>;
  channelDashes: Partial<Record<Base, string>>;
}

function buildTheme(isDark: boolean, channelPalette: Settings['channelPalette']): Theme {
  const palette = CHANNEL_PALETTES[channelPalette];
  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    channelColors: isDark ? palette.dark : palette.light,
    channelDashes: palette.dashes,
  };
}

const ThemeContext = createContext(buildTheme(false, 'standard'));

interface ThemeProviderProps {
  channelPalette: Settings['channelPalette'];
  children: ReactNode;
}

export function ThemeProvider({ channelPalette, children }: ThemeProviderProps) {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => buildTheme(isDark, channelPalette), [isDark, channelPalette]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the styles for the current theme, built once per theme. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

/** Returns the text colour for an IUPAC code or GAP. */
export function getCodeColor(theme: Theme, code: string): string {
  if (isBase(code)) return theme.channelColors[code];
  return code === GAP ? theme.colors.muted : theme.colors.ambiguousBase;
}
