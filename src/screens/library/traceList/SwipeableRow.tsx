import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../components/theme/theme';
import { SPACING } from '../../../components/theme/tokens';

const ACTIONS_WIDTH_PX = 160;
const TOUCH_SLOP_PX = 10;
/** A release counts as if the row had moved on at its velocity for this long. */
const FLING_PROJECTION_SECONDS = 0.1;
const SETTLE_ANIMATION = { duration: 160 };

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

/**
 * Reveals Rename and Delete on a swipe. Selection mode offers both without a gesture. This uses one
 * pan gesture because ReanimatedSwipeable is slow to mount, and a search mounts a screen of rows.
 */
export function SwipeableRow({
  isEnabled,
  isRevealed,
  onReveal,
  onConceal,
  onRename,
  onDelete,
  children,
}: SwipeableRowProps) {
  const offsetX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  // Also closes a revealed row that the list recycles for another trace.
  useEffect(() => (isRevealed ? () => offsetX.set(0) : undefined), [isRevealed, offsetX]);

  const panGesture = usePanGesture({
    enabled: isEnabled,
    // A closed row leaves rightward swipes to the system's back gesture.
    activeOffsetX: [-TOUCH_SLOP_PX, isRevealed ? TOUCH_SLOP_PX : Number.MAX_SAFE_INTEGER],
    failOffsetY: [-TOUCH_SLOP_PX, TOUCH_SLOP_PX],
    onActivate: () => scheduleOnRN(onReveal),
    onUpdate: event => offsetX.set(clamp(offsetX.get() + event.changeX, -ACTIONS_WIDTH_PX, 0)),
    onDeactivate: event => {
      const projectedX = offsetX.get() + event.velocityX * FLING_PROJECTION_SECONDS;
      const restingX = projectedX < -ACTIONS_WIDTH_PX / 2 ? -ACTIONS_WIDTH_PX : 0;
      offsetX.set(
        withTiming(restingX, SETTLE_ANIMATION, isFinished => {
          if (isFinished && restingX === 0) scheduleOnRN(onConceal);
        }),
      );
    },
  });

  return (
    <View>
      {isRevealed && (
        <View style={styles.actions}>
          <SwipeAction label="Rename" icon={Pencil} color="accent" onPress={onRename} />
          <SwipeAction label="Delete" icon={Trash} color="danger" onPress={onDelete} />
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={slideStyle}>
          {children}
          {isRevealed && (
            <Pressable
              role="button"
              aria-label="Hide actions"
              onPress={onConceal}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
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
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTIONS_WIDTH_PX,
    flexDirection: 'row',
  },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  pressed: { opacity: 0.65 },
});
