import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import type { LocalDay } from '../../domain/localDay';
import { useCloseWhenRemoved } from '../../hooks/useCloseWhenRemoved';
import { useCounterSummary } from '../../hooks/useCounterSummary';
import { useAppState } from '../../hooks/useStateStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsPro } from '../../state/selectors';
import { LockedNotice } from '../common/LockedNotice';
import { CountingControls } from './CountingControls';
import { EntryActions } from './EntryActions';
import { ReminderList } from './ReminderList';
import { StatisticsPreview } from './StatisticsPreview';
import { StatisticsRow } from './StatisticsRow';
import { StreakPanel } from './StreakPanel';
import { useCounterMenu } from './useCounterMenu';
import { useIsNameInHeader } from './useIsNameInHeader';

export function CounterDetailScreen({
  navigation,
  route,
}: ScreenProps<'CounterDetail'>): ReactElement {
  const { counterId } = route.params;
  const { t } = useTranslation();
  const summary = useCounterSummary(counterId);
  const { counter } = summary;
  const isPro = useAppState(selectIsPro);
  const openMenu = useCounterMenu(counter);
  const isNameInHeader = useIsNameInHeader(counter.name);
  useCloseWhenRemoved(counterId);

  function openAddEntry(day?: LocalDay): void {
    if (counter.locked) {
      showToast({ kind: 'info', message: t('errors.rejection.locked') });
    } else {
      navigation.navigate('AddEntry', { counterId, day });
    }
  }

  return (
    <Screen
      title={isNameInHeader ? counter.name : undefined}
      onBack={() => navigation.goBack()}
      actions={
        <>
          <IconButton
            icon={Maximize2}
            iconSize={20}
            label={t('detail.fullScreen')}
            onPress={() =>
              navigation.navigate('FullScreenCounter', { counterId })
            }
          />
          <IconButton
            icon={Pencil}
            iconSize={20}
            label={t('common.edit')}
            onPress={() => navigation.navigate('CounterEditor', { counterId })}
          />
          <IconButton
            icon={Ellipsis}
            label={t('detail.moreActions')}
            onPress={() => void openMenu()}
          />
        </>
      }
    >
      {!isNameInHeader && (
        <AppText role="heading" variant="header" isCentered>
          {counter.name}
        </AppText>
      )}
      <CountingControls summary={summary} />
      {counter.locked ? (
        <LockedNotice counterId={counterId} />
      ) : (
        <EntryActions summary={summary} onAddEntry={openAddEntry} />
      )}
      <StreakPanel summary={summary} onAddEntry={openAddEntry} />
      {isPro && <StatisticsRow counterId={counterId} />}
      <ReminderList counterId={counterId} />
      {!isPro && (
        <StatisticsPreview
          color={counter.color}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Screen>
  );
}
