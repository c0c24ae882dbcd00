import { createContext, type RefObject, use, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

/** Whether the native modal has finished its entrance animation. */
export const DialogShownContext = createContext(false);

/**
 * Returns a ref for the field that a dialog focuses. `autoFocus` opens no
 * keyboard on Android, because it runs before the dialog's window has focus.
 */
export function useDialogAutoFocus(): RefObject<TextInput | null> {
  const isShown = use(DialogShownContext);
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (isShown) {
      inputRef.current?.focus();
    }
  }, [isShown]);
  return inputRef;
}
