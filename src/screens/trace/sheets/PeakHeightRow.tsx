import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { BaseText } from '../../../components/BaseText';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { createThemedStyles, useTheme } from '../../../components/theme/theme';
import { SPACING } from '../../../components/theme/tokens';
import type { Base } from '../../../domain/sequence/iupac';
import { MAXIMUM_KEY_FONT_SCALE } from './KeypadKey';
import type { BaseEditor } from './useBaseEditor';

const BAR_HEIGHT = 4;

/** The four channels' heights at the base, between the buttons that step to its neighbours. */
export function PeakHeightRow({ editor }: { editor: BaseEditor }) {
  const styles = useStyles();
  const { inspection, previousPosition, nextPosition, moveToPosition } = editor;
  const maximumHeight = Math.max(1, ...inspection.peakHeights.map(({ height }) => height ?? 0));
  return (
    <View style={styles.row}>
      <IconButton
        label="Previous base"
        icon={ChevronLeft}
        isDisabled={!previousPosition}
        onPress={() => previousPosition && moveToPosition(previousPosition)}
      />
      <View style={styles.meters}>
        {inspection.peakHeights.map(peak => (
          <HeightMeter key={peak.channel} {...peak} maximumHeight={maximumHeight} />
        ))}
      </View>
      <IconButton
        label="Next base"
        icon={ChevronRight}
        isDisabled={!nextPosition}
        onPress={() => nextPosition && moveToPosition(nextPosition)}
      />
    </View>
  );
}

interface HeightMeterProps {
  channel: Base;
  height: number | null;
  maximumHeight: number;
}

function HeightMeter({ channel, height, maximumHeight }: HeightMeterProps) {
  const styles = useStyles();
  const { channelColors } = useTheme();
  const heightText = height === null ? 'none' : String(height);
  const percent = (100 * Math.max(0, height ?? 0)) / maximumHeight;
  return (
    <View
      accessible
      role="group"
      aria-label={`${channel} height: ${heightText}`}
      style={styles.meter}
    >
      <View style={styles.gauge}>
        <BaseText bases={channel} />
        <View style={styles.track}>
          <View
            style={[styles.bar, { width: `${percent}%`, backgroundColor: channelColors[channel] }]}
          />
        </View>
      </View>
      <Text
        variant="small"
        color="muted"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAXIMUM_KEY_FONT_SCALE}
      >
        {heightText}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  meters: {
    flex: 1,
    flexDirection: 'row',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  meter: { flex: 1 },
  gauge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  track: { flex: 1, borderRadius: BAR_HEIGHT, backgroundColor: colors.line },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT },
}));
