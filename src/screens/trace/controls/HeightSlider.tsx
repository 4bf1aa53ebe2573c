import { memo } from 'react';
import { View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { Scrubber } from '../../../components/chromatogram/Scrubber';
import { Text } from '../../../components/Text';
import { createThemedStyles } from '../../../components/theme/theme';
import { SPACING } from '../../../components/theme/tokens';

/** The scale is logarithmic, from 0.25 at step -16 to 4 at step 16, so 1 is in the middle. */
const STEPS_PER_DOUBLING = 8;
const MAXIMUM_STEP = 16;
const SCREEN_READER_STEP_COUNT = 4;
const THUMB_SIZE = 20;

interface HeightSliderProps {
  heightScale: number;
  onChange(heightScale: number): void;
}

export const HeightSlider = memo(function HeightSlider({
  heightScale,
  onChange,
}: HeightSliderProps) {
  const styles = useStyles();
  const step = Math.round(Math.log2(heightScale) * STEPS_PER_DOUBLING);
  const fraction = (step + MAXIMUM_STEP) / (2 * MAXIMUM_STEP);
  const text = `${heightScale.toFixed(heightScale < 1 ? 2 : 1)}×`;

  function changeStep(newStep: number) {
    onChange(2 ** (clamp(newStep, -MAXIMUM_STEP, MAXIMUM_STEP) / STEPS_PER_DOUBLING));
  }

  return (
    <View style={styles.row}>
      <Text aria-hidden variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
        Height
      </Text>
      <View style={styles.slider}>
        <Scrubber
          label="Height"
          value={{ minimum: -MAXIMUM_STEP, maximum: MAXIMUM_STEP, current: step, text }}
          insetPx={THUMB_SIZE / 2 + SPACING.xs}
          onScrub={newFraction => changeStep(Math.round((2 * newFraction - 1) * MAXIMUM_STEP))}
          onStep={direction => changeStep(step + direction * SCREEN_READER_STEP_COUNT)}
          renderTrack={({ widthPx, isPressed }) => (
            <>
              <View style={styles.track}>
                <View style={[styles.filledTrack, { width: fraction * widthPx }]} />
              </View>
              <View
                style={[
                  styles.thumb,
                  { left: fraction * widthPx - THUMB_SIZE / 2 },
                  isPressed && styles.pressedThumb,
                ]}
              />
            </>
          )}
        />
      </View>
      <Text
        aria-hidden
        variant="mono"
        color="muted"
        maxFontSizeMultiplier={1.2}
        style={styles.value}
      >
        {text}
      </Text>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.line },
  filledTrack: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.accent,
  },
  pressedThumb: { transform: [{ scale: 1.25 }] },
  // A constant width keeps the track still while the number of digits changes.
  value: { width: 44, fontSize: 12, textAlign: 'right' },
}));
