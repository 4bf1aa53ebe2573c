import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

/** React Native's Jest preset never calls `onDismiss`. iOS calls it once the Modal has closed. */
export default function ModalDouble({ visible, onDismiss, onRequestClose, children }) {
  const wasVisible = useRef(false);
  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);
  return visible ? (
    <View testID="modal" accessibilityViewIsModal onRequestClose={onRequestClose}>
      {children}
    </View>
  ) : null;
}
