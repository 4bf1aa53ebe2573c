import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';
import { TONES, type Tone } from './theme/tones';

export interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = 'accent' }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="small" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.badge, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
});
