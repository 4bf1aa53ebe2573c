import { useState, type ComponentRef, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { MAXIMUM_FONT_SCALE, Text } from './Text';
import { createThemedStyles, useTheme } from './theme/theme';
import { FONTS, MINIMUM_TOUCH_SIZE, RADII, SPACING } from './theme/tokens';

export type TextInputHandle = ComponentRef<typeof TextInput>;

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the field while there is no `errorText`. */
  hint?: string;
  errorText?: string;
  ref?: Ref<TextInputHandle>;
}

export function TextField({
  label,
  hint,
  errorText,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorText !== undefined;
  const caption = errorText ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextInput
        aria-label={label}
        accessibilityHint={caption}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, isFocused && styles.focused, hasError && styles.invalid, style]}
        {...inputProps}
      />
      {caption !== undefined && (
        <Text
          accessibilityLiveRegion="polite"
          variant="caption"
          color={hasError ? 'danger' : 'muted'}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.xs },
  input: {
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: RADII.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
