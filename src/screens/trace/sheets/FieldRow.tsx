import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../../components/theme/tokens';

const MINIMUM_FIELD_WIDTH = 130;

/** Puts short fields side by side at equal widths, and stacks them at large text sizes. */
export function FieldRow({ children }: { children: ReactNode }) {
  const flexBasis = MINIMUM_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, child => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
