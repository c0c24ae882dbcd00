import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import type { Counter } from '../domain/counter';
import { restoreCounter } from '../state/archive';
import { useExclusiveAction } from './useExclusiveAction';

/** Returns a function that moves an archived counter back to Home. */
export function useRestoreCounter(): (counter: Counter) => void {
  const { t } = useTranslation();
  const { runAction } = useExclusiveAction();
  return ({ id, name }) =>
    void runAction(async store => {
      await restoreCounter(store, id);
      showToast({ kind: 'success', message: t('archive.restored', { name }) });
    });
}
