import { createContext, use } from 'react';
import type { ShowDialog } from './dialogStore';

export const DialogContext = createContext<ShowDialog | null>(null);

/** Returns a function that opens a dialog or sheet with custom content. */
export function useDialog(): ShowDialog {
  const showDialog = use(DialogContext);
  if (showDialog === null) {
    throw new Error('useDialog requires a DialogProvider');
  }
  return showDialog;
}
