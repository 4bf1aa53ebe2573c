import { StyleSheet, Text as NativeText } from 'react-native';
import { Text, type TextProps } from './Text';

const MAXIMUM_TAIL_LENGTH = 14;

interface NameTextProps extends Pick<TextProps, 'variant' | 'color'> {
  name: string;
}

/**
 * A one-line name that is truncated in the middle, because read names differ in their last
 * characters (well, primer, direction). A phone does that by `ellipsizeMode`. The two spans give the
 * same result in a renderer that can only truncate at the end.
 */
export function NameText({ name, variant = 'bodyStrong', color }: NameTextProps) {
  const characters = [...name];
  const splitIndex = Math.max(
    characters.length - MAXIMUM_TAIL_LENGTH,
    Math.ceil(characters.length / 2),
  );
  return (
    <Text
      variant={variant}
      color={color}
      numberOfLines={1}
      ellipsizeMode="middle"
      style={styles.name}
    >
      <NativeText numberOfLines={1} style={styles.head}>
        {characters.slice(0, splitIndex).join('').replace(/ $/, '\u00a0')}
      </NativeText>
      <NativeText style={styles.tail}>
        {characters.slice(splitIndex).join('').replace(/^ /, '\u00a0')}
      </NativeText>
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { display: 'flex', flexShrink: 1 },
  head: { flexShrink: 1 },
  tail: { flexShrink: 0 },
});
