import { createContext, use, useEffect } from 'react';

export const UnsavedInputContext = createContext<
  ((hasUnsavedInput: boolean) => void) | null
>(null);

/**
 * For dialog content. While `hasUnsavedInput` is true, the close button, the
 * backdrop and the back button ask before they dismiss the dialog.
 */
export function useDialogDiscardGuard(hasUnsavedInput: boolean): void {
  const setHasUnsavedInput = use(UnsavedInputContext);
  useEffect(() => {
    setHasUnsavedInput?.(hasUnsavedInput);
    return () => setHasUnsavedInput?.(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);
}
