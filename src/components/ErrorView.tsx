import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props {
  /** `title` and `message` default to a failed read. */
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorView({ title, message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      iconColor="danger"
      iconBackgroundColor="dangerTint"
      title={title ?? t('common.loadFailed')}
      message={message ?? t('common.loadFailedMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
