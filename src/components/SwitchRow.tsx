import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme/theme';
import { SPACING } from './theme/tokens';

interface SwitchRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({ label, description, isChecked, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {/* Extends the touch target. Assistive technology uses the Switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isChecked)}
        style={styles.labels}
      >
        <Text variant="label">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={isChecked}
        onValueChange={onChange}
        trackColor={{ false: colors.switchTrack, true: colors.accent }}
        thumbColor="#FFFFFF"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.lg },
  labels: {
    flex: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
