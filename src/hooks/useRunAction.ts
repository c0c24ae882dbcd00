import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import { RejectionError } from '../domain/RejectionError';
import { useFormatter } from '../i18n/LocaleProvider';
import type { StateStore } from '../state/StateStore';
import { useStateStore } from './useStateStore';

/** Resolves to whether `action` succeeded. It never rejects. */
export type RunAction = (
  action: (store: StateStore) => Promise<unknown>,
) => Promise<boolean>;

/**
 * Runs state actions and tells the user about a failure: a Pro gate opens the
 * Paywall, another rejection shows its reason, and any other error shows the
 * failed-write toast.
 */
export function useRunAction(): RunAction {
  const store = useStateStore();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();

  return useCallback(
    async action => {
      try {
        await action(store);
        return true;
      } catch (error) {
        if (!(error instanceof RejectionError)) {
          store.services.logError(error);
          showToast({ kind: 'error', message: t('errors.writeFailed') });
        } else if (
          error.reason === 'proRequired' ||
          error.reason === 'counterLimit'
        ) {
          navigation.navigate('Paywall', {
            isAtCounterLimit: error.reason === 'counterLimit',
          });
        } else {
          const bound = formatAmount(error.bound ?? 0);
          showToast({
            kind: 'info',
            message: t(`errors.rejection.${error.reason}`, { bound }),
          });
        }
        return false;
      }
    },
    [store, navigation, t, formatAmount],
  );
}
