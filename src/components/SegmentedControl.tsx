import { Pressable, View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme/theme';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING } from './theme/tokens';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option, index) => {
        const isChecked = option.value === value;
        return (
          <Pressable
            key={index}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isChecked && styles.checked,
              pressed && styles.pressed,
            ]}
          >
            <Text variant="label" color={isChecked ? 'text' : 'muted'} style={styles.label}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control,
    backgroundColor: colors.segmentTrack,
  },
  segment: {
    flexGrow: 1,
    minHeight: MINIMUM_TOUCH_SIZE,
    minWidth: MINIMUM_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 3,
    borderColor: colors.segmentTrack,
  },
  checked: { backgroundColor: colors.selectedSegment },
  pressed: { backgroundColor: colors.pressed },
  label: { textAlign: 'center' },
}));
