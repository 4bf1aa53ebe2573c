import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../components/theme/tokens';

/** Minimum widths, so that the columns line up at the usual text size and wrap at a large one. */
const COLUMN_STYLES = [
  { minWidth: '20%' },
  { minWidth: '35%' },
  { minWidth: '26%' },
  { flexGrow: 1, alignItems: 'flex-end' },
] as const;

/** Lays out the four columns of the difference and mixed-site tables. */
export function TableCells({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) => (
        <View style={[styles.cell, COLUMN_STYLES[index]]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  cell: { maxWidth: '100%' },
});
