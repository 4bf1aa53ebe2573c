import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from './Text';

const TAIL_LENGTH = 8;
const MAXIMUM_UNSPLIT_LENGTH = 16;

interface NameTextProps extends Pick<TextProps, 'variant' | 'color'> {
  name: string;
}

/**
 * A one-line name that is truncated in the middle. Read names differ in their last characters
 * (well, primer, direction), so those always stay visible.
 */
export function NameText({ name, variant = 'bodyStrong', color }: NameTextProps) {
  const characters = [...name];
  const splitIndex =
    characters.length > MAXIMUM_UNSPLIT_LENGTH
      ? characters.length - TAIL_LENGTH
      : characters.length;
  // An ordinary space at the split would collapse.
  const head = characters.slice(0, splitIndex).join('').replace(/ $/, '\u00a0');
  const tail = characters.slice(splitIndex).join('').replace(/^ /, '\u00a0');
  return (
    <View style={styles.row}>
      <Text variant={variant} color={color} numberOfLines={1} style={styles.head}>
        {head}
      </Text>
      {tail !== '' && (
        <Text variant={variant} color={color} numberOfLines={1} style={styles.tail}>
          {tail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  head: { flexShrink: 1 },
  tail: { flexShrink: 0 },
});
