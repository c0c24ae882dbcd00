import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressOverlay } from '../components/ProgressOverlay';
import { useAppState } from '../hooks/useStateStore';

/** Covers the app while a replay or a deletion works through a long history. */
export function HistoryProgressOverlay(): ReactElement | null {
  const { t } = useTranslation();
  const fraction = useAppState(state => state.historyProgress);
  return fraction === null ? null : (
    <ProgressOverlay title={t('common.updatingHistory')} fraction={fraction} />
  );
}
