import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { IconTile } from './IconTile';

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
      illustration={
        <IconTile
          icon={TriangleAlert}
          size={80}
          color="danger"
          backgroundColor="dangerTint"
        />
      }
      title={title ?? t('common.loadFailed')}
      message={message ?? t('common.loadFailedMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
