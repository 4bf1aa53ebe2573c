import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII, SPACING } from '../../../components/theme/tokens';

/** Five keys share a row, so their text cannot grow as far as other text. */
export const MAXIMUM_KEY_FONT_SCALE = 1.3;

interface KeypadKeyProps {
  accessibleName: string;
  caption?: string;
  onPress: () => void;
  highlight?: 'active' | 'suggested' | null;
  isDisabled?: boolean;
  /** A letter or an icon. */
  children: ReactNode;
}

export function KeypadKey({
  accessibleName,
  caption,
  onPress,
  highlight,
  isDisabled = false,
  children,
}: KeypadKeyProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.key,
        highlight && styles[highlight],
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
      {caption !== undefined && (
        <Text
          variant="small"
          color="muted"
          style={styles.caption}
          maxFontSizeMultiplier={MAXIMUM_KEY_FONT_SCALE}
        >
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

export function KeypadRow({ children }: { children: ReactNode }) {
  return <View style={rowStyles.row}>{children}</View>;
}

const rowStyles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.xs } });

const useStyles = createThemedStyles(({ colors }) => ({
  key: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  caption: { textAlign: 'center' },
  active: { borderWidth: 2, borderColor: colors.accent },
  suggested: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.mixedPeak },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.4 },
}));
