import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/dialog/useConfirm';
import { showToast } from '../components/Toast';
import type { CountEvent } from '../domain/countEvent';
import { deleteEntry } from '../state/historyEdits';
import { useRunAction } from './useRunAction';

/** `description` identifies the event in the confirmation. */
export type DeleteEntry = (
  event: CountEvent,
  description: string,
) => Promise<void>;

/** Returns a function that asks, then deletes. For a locked counter it refuses without asking. */
export function useDeleteEntry(isLocked: boolean): DeleteEntry {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();

  return useCallback(
    async (event, description) => {
      if (isLocked) {
        showToast({ kind: 'info', message: t('errors.rejection.locked') });
        return;
      }
      const isConfirmed = await confirm({
        title: t('statistics.history.deleteTitle'),
        message: t('statistics.history.deleteMessage', { entry: description }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (
        isConfirmed &&
        (await runAction(store => deleteEntry(store, event)))
      ) {
        showToast({
          kind: 'success',
          message: t('statistics.history.deleted'),
        });
      }
    },
    [isLocked, t, confirm, runAction],
  );
}
