import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MAXIMUM_FONT_SCALE } from './Text';
import { createThemedStyles, useTheme } from './theme/theme';
import { FONTS, MINIMUM_TOUCH_SIZE, RADII, SPACING } from './theme/tokens';

interface SearchFieldProps {
  /** The placeholder and accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon icon={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton label="Clear search" icon={X} color="muted" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 15,
  },
}));
