import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../IconButton';
import { NameText } from '../NameText';
import { createThemedStyles } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import type { SheetControl } from './useSheet';

const MAXIMUM_SHEET_WIDTH = 560;
const SLIDE_DISTANCE = 40;
const SLIDE_DURATION_MS = 180;

interface SheetProps {
  control: SheetControl;
  title: string;
  /** 'scroll' fits the content and scrolls it. 'fill' takes the full height, for a CardList. */
  layout?: 'scroll' | 'fill';
  /** Buttons before the Close button. */
  actions?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Focus a field here: with `autoFocus`, Android may not show the keyboard for a new Modal. */
  onShow?: () => void;
  /** Mounted only while the sheet is open, so a form inside starts fresh each time. */
  children: ReactNode;
}

/** A bottom sheet. The Close button, the backdrop and Android's back button all close it. */
export function Sheet(props: SheetProps) {
  const { control, title, onShow } = props;
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  // A tap outside the keyboard is usually meant to hide it, and must not discard the typed text.
  const dismissKeyboardOrSheet = () =>
    Keyboard.isVisible() ? Keyboard.dismiss() : control.close();
  return (
    <Modal
      aria-label={title}
      visible={control.isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={onShow}
      onRequestClose={control.close}
      onDismiss={control.onDismissed}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          testID="sheet-backdrop"
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={dismissKeyboardOrSheet}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={layoutStyles.container}
        >
          <SheetPanel {...props} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ control, title, layout = 'scroll', actions, footer, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, { duration: SLIDE_DURATION_MS })), [offsetY]);

  const insetStyle = { marginTop: insets.top + SPACING.lg, paddingBottom: insets.bottom };
  return (
    <Animated.View
      onAccessibilityEscape={control.close}
      style={[styles.panel, layout === 'fill' && styles.fill, insetStyle, slideStyle]}
    >
      <View style={styles.header}>
        <View accessible role="heading" aria-label={title} style={styles.fill}>
          <NameText name={title} variant="heading" />
        </View>
        {actions}
        <IconButton label="Close" icon={X} color="muted" onPress={control.close} />
      </View>
      {layout === 'scroll' ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const layoutStyles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAXIMUM_SHEET_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg + SPACING.xs,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));
