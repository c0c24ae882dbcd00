import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/dialog/useDialog';
import { Row } from '../../components/Row';
import { createFeedbackUrl, FEEDBACK_ADDRESS } from '../../domain/feedback';
import { useServices } from '../../hooks/useStateStore';
import { SPACING } from '../../theme/tokens';

/** Opens the mail composer, or shows the address on a phone with no mail app. */
export function FeedbackRow(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const showDialog = useDialog();
  const version = device.getAppVersion();

  function showAddress(): void {
    void showDialog({
      presentation: 'alert',
      title: t('settings.feedback.noMailAppTitle'),
      message: t('settings.feedback.noMailAppMessage', { version }),
      renderContent: close => (
        <>
          <AppText selectable variant="bodyStrong" style={styles.address}>
            {FEEDBACK_ADDRESS}
          </AppText>
          <Button label={t('common.done')} onPress={close} />
        </>
      ),
    });
  }

  function sendFeedback(): void {
    const subject = t('settings.feedback.subject', { version });
    device.openUrl(createFeedbackUrl(subject)).catch(showAddress);
  }

  return (
    <Row
      icon={Mail}
      title={t('settings.feedback.title')}
      onPress={sendFeedback}
    />
  );
}

const styles = StyleSheet.create({
  address: { paddingHorizontal: SPACING.tiny, paddingBottom: SPACING.small },
});
