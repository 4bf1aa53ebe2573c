import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from './Text';

const MAXIMUM_TAIL_LENGTH = 14;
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
  const splitIndex = getSplitIndex(characters.length);
  // An ordinary space at the split would collapse.
  const head = characters.slice(0, splitIndex).join('').replace(/ $/, '\u00a0');
  const tail = characters.slice(splitIndex).join('').replace(/^ /, '\u00a0');
  return (
    <View style={styles.row}>
      <Text variant={variant} color={color} numberOfLines={1} style={styles.head}>
        {head}
      </Text>
      {tail !== '' && (
        <Text
          variant={variant}
          color={color}
          numberOfLines={1}
          ellipsizeMode="head"
          style={styles.tail}
        >
          {tail}
        </Text>
      )}
    </View>
  );
}

function getSplitIndex(characterCount: number): number {
  if (characterCount <= MAXIMUM_UNSPLIT_LENGTH) return characterCount;
  return Math.max(characterCount - MAXIMUM_TAIL_LENGTH, Math.ceil(characterCount / 2));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  head: { flexShrink: 1 },
  tail: { flexShrink: 0, maxWidth: '85%' },
});
