import type { ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand';

interface DialogOptions<Result> {
  /** A centred card, or by default a sheet at the bottom edge. */
  presentation?: 'alert' | 'sheet';
  title: string;
  message?: string;
  /** Called once, when the dialog opens, so the content keeps its own state. */
  renderContent: (close: (result?: Result) => void) => ReactNode;
}

/** Resolves after the dialog has hidden, with `undefined` if it was dismissed. */
export type ShowDialog = <Result>(
  options: DialogOptions<Result>,
) => Promise<Result | undefined>;

export interface OpenDialog extends Omit<
  DialogOptions<unknown>,
  'renderContent'
> {
  content: ReactNode;
  dismiss: () => void;
}

interface DialogState {
  /** Bottom first. The last dialog to close stays here during its exit animation. */
  dialogs: OpenDialog[];
  isVisible: boolean;
  /** True from the end of the entrance animation until the modal has hidden. */
  isShown: boolean;
  showDialog: ShowDialog;
  handleShown: () => void;
  /** The host calls it when the native modal has hidden. */
  handleHidden: () => void;
}

/** A stack of dialogs that share one native modal. */
export function createDialogStore(): StoreApi<DialogState> {
  return createStore<DialogState>()((setState, getState, store) => {
    function isHiding(): boolean {
      const { dialogs, isVisible } = getState();
      return !isVisible && dialogs.length > 0;
    }

    function waitUntilHidden(): Promise<void> {
      return new Promise(resolve => {
        const unsubscribe = store.subscribe(() => {
          if (!isHiding()) {
            unsubscribe();
            resolve();
          }
        });
      });
    }

    async function removeDialog(dialog: OpenDialog): Promise<void> {
      const dialogs = getState().dialogs.filter(other => other !== dialog);
      setState(dialogs.length > 0 ? { dialogs } : { isVisible: false });
      if (isHiding()) {
        await waitUntilHidden();
      }
    }

    async function showDialog<Result>({
      renderContent,
      ...options
    }: DialogOptions<Result>): Promise<Result | undefined> {
      // iOS cannot present a modal during a dismissal.
      if (isHiding()) {
        await waitUntilHidden();
      }
      // A double press requests the same dialog twice.
      if (getState().dialogs.some(({ title }) => title === options.title)) {
        return undefined;
      }
      return new Promise(resolve => {
        const close = (result?: Result): void =>
          resolve(removeDialog(dialog).then(() => result));
        const dialog: OpenDialog = {
          ...options,
          content: renderContent(close),
          dismiss: () => close(),
        };
        setState({ dialogs: [...getState().dialogs, dialog], isVisible: true });
      });
    }

    return {
      dialogs: [],
      isVisible: false,
      isShown: false,
      showDialog,
      handleShown: () => setState({ isShown: true }),
      handleHidden: () => setState({ dialogs: [], isShown: false }),
    };
  });
}
