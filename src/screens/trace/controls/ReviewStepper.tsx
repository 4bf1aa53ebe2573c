import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../components/theme/theme';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../components/theme/tokens';
import type { StepDirection } from '../../../domain/edits/editPositions';

const FULL_WIDTH = 184;
const NARROW_WIDTH = 116;

interface ReviewStepperProps {
  /** Shortens the visible label to "Next". */
  isNarrow: boolean;
  onStep(direction: StepDirection): void;
}

export function ReviewStepper({ isNarrow, onStep }: ReviewStepperProps) {
  const styles = useStyles();
  return (
    <View style={[styles.stepper, { width: isNarrow ? NARROW_WIDTH : FULL_WIDTH }]}>
      <Pressable
        role="button"
        aria-label="Previous to check"
        onPress={() => onStep('previous')}
        style={({ pressed }) => [styles.button, styles.previous, pressed && styles.pressed]}
      >
        <Icon icon={ChevronLeft} color="text" size={18} />
      </Pressable>
      <Pressable
        role="button"
        aria-label="Next to check"
        onPress={() => onStep('next')}
        style={({ pressed }) => [styles.button, styles.next, pressed && styles.pressed]}
      >
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
          {isNarrow ? 'Next' : 'Next to check'}
        </Text>
        <Icon icon={ChevronRight} color="text" size={18} />
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexShrink: 1, flexDirection: 'row' },
  button: {
    height: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  previous: {
    width: MINIMUM_TOUCH_SIZE,
    borderRightWidth: 0,
    borderTopLeftRadius: RADII.control,
    borderBottomLeftRadius: RADII.control,
  },
  next: {
    flex: 1,
    justifyContent: 'space-around',
    borderLeftWidth: 0,
    borderTopRightRadius: RADII.control,
    borderBottomRightRadius: RADII.control,
  },
  pressed: { backgroundColor: colors.pressed },
  label: { flexShrink: 1, fontSize: 13 },
}));
