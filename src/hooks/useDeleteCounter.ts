import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../components/dialog/useConfirm';
import type { Counter } from '../domain/counter';
import { deleteCounter } from '../state/counters';
import { useRunAction } from './useRunAction';

/** Returns a function that asks, then deletes, and resolves to whether the counter is gone. */
export function useDeleteCounter(): (
  counter: Pick<Counter, 'id' | 'name'>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const runAction = useRunAction();

  return useCallback(
    async ({ id, name }) => {
      const isConfirmed = await confirm({
        title: t('common.deleteCounterTitle'),
        message: t('common.deleteCounterMessage', { name }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      return isConfirmed && runAction(store => deleteCounter(store, id));
    },
    [t, confirm, runAction],
  );
}
