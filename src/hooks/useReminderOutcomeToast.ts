import { useTranslation } from 'react-i18next';
import { showToast } from '../components/Toast';
import type { ReminderOutcome } from '../state/reminders';

/** Returns a function that tells the user why a reminder was stored disabled. */
export function useReminderOutcomeToast(): (outcome: ReminderOutcome) => void {
  const { t } = useTranslation();
  return outcome => {
    if (outcome !== 'enabled') {
      showToast({
        kind: outcome === 'scheduleFailed' ? 'error' : 'info',
        message: t(`reminders.outcome.${outcome}`),
      });
    }
  };
}
