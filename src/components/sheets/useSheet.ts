import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** What a Sheet needs from its owner. */
export interface SheetControl {
  isOpen: boolean;
  /**
   * Resolves when the sheet has left the screen. Await it before navigating or opening another
   * sheet, the picker or the share sheet: iOS cannot present while a Modal is being dismissed.
   */
  close(): Promise<void>;
  /** Called by Sheet. */
  onDismissed(): void;
}

export interface SheetState<Value> extends SheetControl {
  /** The argument of the last `open`. It is retained while the sheet fades out. */
  value: Value | undefined;
  open(value: Value): void;
}

/** The Sheet that receives the result must stay mounted until `close` has resolved. */
export function useSheet<Value = void>(): SheetState<Value> {
  const [state, setState] = useState<{ isOpen: boolean; value?: Value }>({ isOpen: false });
  const isPresented = useRef(false);
  const dismissalListeners = useRef<(() => void)[]>([]);

  const open = useCallback((value: Value) => {
    // KeyboardAvoidingView ignores a keyboard that was already shown when it mounted.
    Keyboard.dismiss();
    setState({ isOpen: true, value });
  }, []);

  const close = useCallback(async () => {
    setState(current => ({ ...current, isOpen: false }));
    if (isPresented.current) {
      await new Promise<void>(resolve => dismissalListeners.current.push(resolve));
    }
  }, []);

  const onDismissed = useCallback(() => {
    isPresented.current = false;
    dismissalListeners.current.splice(0).forEach(notifyListener => notifyListener());
  }, []);

  const { isOpen, value } = state;
  useEffect(() => {
    if (isOpen) isPresented.current = true;
    // Android's Modal has no onDismiss event, and can present during a dismissal.
    else if (Platform.OS === 'android') onDismissed();
  }, [isOpen, onDismissed]);

  return useMemo(
    () => ({ isOpen, value, open, close, onDismissed }),
    [isOpen, value, open, close, onDismissed],
  );
}
