import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { createThemedStyles } from './theme/theme';
import { MAXIMUM_CONTENT_WIDTH, SPACING } from './theme/tokens';

interface ScreenProps extends ScreenHeaderProps {
  /**
   * 'scroll' pads, spaces and scrolls the children. 'fill' leaves that to them (a CardList).
   * 'fullWidth' also lifts the width limit and leaves the bottom inset to them.
   */
  layout?: 'scroll' | 'fill' | 'fullWidth';
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe-area insets, keyboard avoidance, header and width limit. */
export function Screen({ layout = 'scroll', footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar covers the bottom inset.
  const needsBottomInset = headerProps.onBack !== undefined && layout !== 'fullWidth';
  const insetPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: needsBottomInset ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insetPadding.paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.safeArea, insetPadding]}>
        <View style={[styles.column, layout !== 'fullWidth' && styles.limitedWidth]}>
          <ScreenHeader {...headerProps} />
          {layout === 'scroll' ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={styles.column}>{children}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%' },
  limitedWidth: { maxWidth: MAXIMUM_CONTENT_WIDTH },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
