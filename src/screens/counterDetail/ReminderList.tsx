import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useAppState } from '../../hooks/useStateStore';
import { useZonedNow } from '../../hooks/useZonedNow';
import { SPACING } from '../../theme/tokens';
import { PermissionBanner } from '../common/PermissionBanner';
import { ReminderRow } from './ReminderRow';

interface Props {
  counterId: string;
}

/** The Reminders section of a counter's Detail. */
export function ReminderList({ counterId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useZonedNow();
  const permission = useAppState(state => state.notificationPermission);
  const reminders = useAppState(
    useShallow(state =>
      state.reminders.filter(reminder => reminder.counterId === counterId),
    ),
  );
  const isPermissionMissing =
    (permission === 'denied' && reminders.length > 0) ||
    (permission === 'undetermined' &&
      reminders.some(reminder => reminder.enabled));

  function openEditor(reminderId?: string): void {
    navigation.navigate('ReminderEditor', { counterId, reminderId });
  }

  return (
    <View>
      <SectionLabel>{t('reminders.title')}</SectionLabel>
      <View style={styles.blocks}>
        {isPermissionMissing && <PermissionBanner />}
        <RowGroup>
          {reminders.map(reminder => (
            <ReminderRow
              key={reminder.id}
              reminder={reminder}
              now={now}
              onPress={() => openEditor(reminder.id)}
            />
          ))}
          <Row
            icon={Plus}
            tone="link"
            title={t('reminders.add')}
            onPress={() => openEditor()}
          />
        </RowGroup>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.medium },
});
