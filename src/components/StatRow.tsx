import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface Stat {
  label: string;
  value: string;
}

/** A card of two to four headline figures. */
export function StatRow({ stats }: { stats: readonly Stat[] }) {
  return (
    <Card layout="padded" style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
          <Text variant="figure">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
  },
});
