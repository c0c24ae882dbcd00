import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppState, useServices } from '../../hooks/useStateStore';
import { requestNotificationPermission } from '../../state/reminders';

/** Links to the system settings, or prompts if the user has never been asked. */
export function PermissionBanner(): ReactElement {
  const { t } = useTranslation();
  const { notifier, logError } = useServices();
  const { runAction } = useExclusiveAction();
  const canPrompt = useAppState(
    state => state.notificationPermission === 'undetermined',
  );
  const action = canPrompt
    ? {
        label: t('reminders.permission.allow'),
        onPress: (): void => void runAction(requestNotificationPermission),
      }
    : {
        label: t('reminders.permission.openSettings'),
        onPress: (): void => void notifier.openSettings().catch(logError),
      };

  return (
    <Banner
      icon={BellOff}
      title={t('reminders.permission.title')}
      message={t('reminders.permission.message')}
      action={action}
    />
  );
}
