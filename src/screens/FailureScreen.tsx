import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorView } from '../components/ErrorView';
import { Screen } from '../components/Screen';

interface Props {
  failure: 'openFailed' | 'newerDatabase' | 'renderFailed';
  onRetry: () => void;
}

/** Replaces the whole app when it cannot run. */
export function FailureScreen({ failure, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={null}>
      <ErrorView
        title={t(`errors.${failure}.title`)}
        message={t(`errors.${failure}.message`)}
        onRetry={onRetry}
      />
    </Screen>
  );
}
