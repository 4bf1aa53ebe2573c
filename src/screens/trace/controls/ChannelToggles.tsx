import { memo } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { createThemedStyles, useTheme } from '../../../components/theme/theme';
import { MINIMUM_TOUCH_SIZE, RADII, SPACING } from '../../../components/theme/tokens';
import { BASES, type Base } from '../../../domain/sequence/iupac';

const SWATCH_WIDTH = 24;

interface ChannelTogglesProps {
  hiddenChannels: readonly Base[];
  onChange(hiddenChannels: readonly Base[]): void;
}

/** The legend. Each entry shows or hides its channel's curve. */
export const ChannelToggles = memo(function ChannelToggles({
  hiddenChannels,
  onChange,
}: ChannelTogglesProps) {
  const styles = useStyles();
  const { channelColors, channelDashes, colors } = useTheme();
  const hasDashes = Object.keys(channelDashes).length > 0;
  return (
    <View style={styles.row}>
      {BASES.map(base => {
        const isShown = !hiddenChannels.includes(base);
        const color = isShown ? channelColors[base] : colors.muted;
        return (
          <Pressable
            key={base}
            role="switch"
            aria-label={`${base} channel`}
            aria-checked={isShown}
            onPress={() =>
              onChange(
                isShown
                  ? [...hiddenChannels, base]
                  : hiddenChannels.filter(hidden => hidden !== base),
              )
            }
            style={({ pressed }) => [
              styles.toggle,
              isShown && styles.shown,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="monoStrong"
              maxFontSizeMultiplier={1.4}
              style={[styles.letter, { color }, !isShown && styles.hiddenLetter]}
            >
              {base}
            </Text>
            {hasDashes && (
              <Svg width={SWATCH_WIDTH} height={2}>
                <Line
                  x2={SWATCH_WIDTH}
                  y1={1}
                  y2={1}
                  stroke={color}
                  strokeWidth={2}
                  strokeDasharray={channelDashes[base]}
                />
              </Svg>
            )}
          </Pressable>
        );
      })}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  toggle: {
    width: MINIMUM_TOUCH_SIZE,
    height: MINIMUM_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.line,
  },
  shown: { backgroundColor: colors.card },
  pressed: { backgroundColor: colors.pressed },
  letter: { fontSize: 16 },
  hiddenLetter: { textDecorationLine: 'line-through' },
}));
