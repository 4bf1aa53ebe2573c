import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { createThemedStyles } from './theme/theme';
import { SPACING } from './theme/tokens';

interface ProgressRowProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function ProgressRow({ label, fraction, onCancel }: ProgressRowProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <Text variant="caption" color="muted">
          {label}
        </Text>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </View>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  progress: { flex: 1, gap: SPACING.xs },
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.line },
  fill: { height: '100%', backgroundColor: colors.accent },
}));
