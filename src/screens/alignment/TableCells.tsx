import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Minimum widths, so that the columns line up at the usual text size and wrap at a large one. */
const COLUMN_STYLES = [
  { minWidth: '21%' },
  { minWidth: '38%' },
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  cell: { maxWidth: '100%' },
});
