import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { type DialogActionLabels, DialogActions } from './DialogActions';
import { useDialog } from './useDialog';

interface ConfirmOptions extends DialogActionLabels {
  title: string;
  message?: string;
}

/** The returned function resolves after the dialog has hidden, with true if the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showDialog = useDialog();
  return useCallback(
    async ({ title, message, ...labels }) => {
      Keyboard.dismiss();
      const isConfirmed = await showDialog<boolean>({
        presentation: 'alert',
        title,
        message,
        renderContent: close => (
          <DialogActions
            {...labels}
            onConfirm={() => close(true)}
            onCancel={() => close(false)}
          />
        ),
      });
      return isConfirmed ?? false;
    },
    [showDialog],
  );
}

/** The returned function asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}
