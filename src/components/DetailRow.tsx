import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface DetailRowProps {
  label: string;
  value: string;
  isMonospace?: boolean;
}

/** A read-only label and value. A long value wraps below its label. */
export function DetailRow({ label, value, isMonospace = false }: DetailRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text color="muted" style={styles.text}>
        {label}
      </Text>
      <Text selectable variant={isMonospace ? 'mono' : 'label'} style={styles.text}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { maxWidth: '100%' },
});
