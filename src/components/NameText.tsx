import { StyleSheet, Text as NativeText } from 'react-native';
import { Text, type TextProps } from './Text';

const MAXIMUM_UNSPLIT_LENGTH = 16;
const TRAILING_WORDS = /[ _.-].{3,14}$/su;
const TRAILING_CHARACTERS = /.{8}$/su;

interface NameTextProps extends Pick<TextProps, 'variant' | 'color' | 'maxFontSizeMultiplier'> {
  name: string;
}

/**
 * A one-line name that is truncated in the middle, because read names differ in their last
 * characters (well, primer, direction).
 */
export function NameText({ name, variant = 'bodyStrong', ...textProps }: NameTextProps) {
  const isSplit = name.length > MAXIMUM_UNSPLIT_LENGTH;
  return (
    <Text
      variant={variant}
      {...textProps}
      numberOfLines={1}
      ellipsizeMode="middle"
      style={[styles.shrinkable, isSplit && styles.split]}
    >
      {isSplit ? <NameSpans name={name} /> : name}
    </Text>
  );
}

/** A phone joins the spans. A renderer without `ellipsizeMode` truncates the first one instead. */
function NameSpans({ name }: { name: string }) {
  const splitIndex = name.search(TRAILING_WORDS.test(name) ? TRAILING_WORDS : TRAILING_CHARACTERS);
  const head = name.slice(0, splitIndex);
  // An ordinary space at the start of a span would collapse.
  const tail = name.slice(splitIndex).replace(/^ /, '\u00a0');
  return (
    <>
      <NativeText numberOfLines={1} style={styles.shrinkable}>
        {head}
      </NativeText>
      <NativeText style={styles.tail}>{tail}</NativeText>
    </>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  split: { display: 'flex' },
  tail: { flexShrink: 0 },
});
