import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/theme';
import { SPACING } from '../../../components/theme/tokens';

const ACTION_WIDTH = 80;

interface SwipeableRowProps {
  isEnabled: boolean;
  /** True from the start of a swipe. Setting it to false closes the row. */
  isRevealed: boolean;
  onReveal: () => void;
  onConceal: () => void;
  onRename: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** Reveals Rename and Delete on a swipe. The list's selection mode offers both without a gesture. */
export function SwipeableRow({
  isEnabled,
  isRevealed,
  onReveal,
  onConceal,
  onRename,
  onDelete,
  children,
}: SwipeableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  // Also closes a revealed row that the list recycles for another trace.
  useEffect(() => (isRevealed ? swipeableRef.current?.reset : undefined), [isRevealed]);

  // Concealed buttons are not mounted, which keeps them from screen readers and the keyboard.
  const renderActions = () => (
    <View style={styles.actions}>
      {isRevealed && <SwipeAction label="Rename" icon={Pencil} color="accent" onPress={onRename} />}
      {isRevealed && <SwipeAction label="Delete" icon={Trash2} color="danger" onPress={onDelete} />}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={onReveal}
      onSwipeableClose={onConceal}
    >
      {children}
    </Swipeable>
  );
}

interface SwipeActionProps {
  label: string;
  icon: LucideIcon;
  color: 'accent' | 'danger';
  onPress: () => void;
}

function SwipeAction({ label, icon, color, onPress }: SwipeActionProps) {
  const backgroundColor = useTheme().colors[color];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.action, { backgroundColor }, pressed && styles.pressed]}
    >
      <Icon icon={icon} color="onAccent" />
      <Text variant="small" color="onAccent" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  actions: { width: 2 * ACTION_WIDTH, flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  pressed: { opacity: 0.65 },
});
