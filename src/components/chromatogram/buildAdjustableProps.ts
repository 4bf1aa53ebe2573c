import type { AccessibilityActionEvent, ViewProps } from 'react-native';

export interface Adjustable {
  label: string;
  /** Integers: the native accessibility value holds no fractions. */
  value: { minimum: number; maximum: number; current: number; text: string };
  onStep(step: -1 | 1): void;
  onActivate?(): void;
}

/** Returns the props with which a screen reader announces a view and adjusts it by swiping. */
export function buildAdjustableProps({ label, value, onStep, onActivate }: Adjustable) {
  const actionNames = ['increment', 'decrement', ...(onActivate ? ['activate'] : [])];
  return {
    accessible: true,
    // Not `role: 'slider'`, which React Native does not map to the adjustable trait on iOS.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': value.minimum,
    'aria-valuemax': value.maximum,
    'aria-valuenow': value.current,
    'aria-valuetext': value.text,
    accessibilityActions: actionNames.map(name => ({ name })),
    onAccessibilityTap: onActivate,
    onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
      if (actionName === 'activate') onActivate?.();
      else onStep(actionName === 'increment' ? 1 : -1);
    },
  } satisfies ViewProps;
}
