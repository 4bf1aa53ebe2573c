import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/tokens';

/** A line holds a whole number of these groups, which keeps its positions easy to count. */
const GROUP_TEXT = 'ACGTA';
/** A list row's padding and border. */
const ROW_INSET = SPACING.lg + 1;

/** Invisible. Reports how many bases fit on a line of a list row, at the user's text size. */
export function LineLengthProbe({ onChange }: { onChange: (lineLength: number) => void }) {
  const [lineWidthPx, setLineWidthPx] = useState(0);
  const [groupWidthPx, setGroupWidthPx] = useState(0);

  useEffect(() => {
    if (lineWidthPx === 0 || groupWidthPx === 0) return;
    onChange(GROUP_TEXT.length * Math.max(1, Math.floor(lineWidthPx / groupWidthPx)));
  }, [lineWidthPx, groupWidthPx, onChange]);

  return (
    <View
      aria-hidden
      style={styles.probe}
      onLayout={event => setLineWidthPx(event.nativeEvent.layout.width)}
    >
      <Text variant="mono" onLayout={event => setGroupWidthPx(event.nativeEvent.layout.width)}>
        {GROUP_TEXT}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  probe: {
    position: 'absolute',
    left: ROW_INSET,
    right: ROW_INSET,
    alignItems: 'flex-start',
    opacity: 0,
    pointerEvents: 'none',
  },
});
