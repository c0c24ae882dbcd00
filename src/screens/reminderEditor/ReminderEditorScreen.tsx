import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { REMINDER_KINDS, type ReminderFields } from '../../domain/reminder';
import { getCalendarDay } from '../../domain/reminderOccurrences';
import { useCloseWhenRemoved } from '../../hooks/useCloseWhenRemoved';
import { useCounterSummary } from '../../hooks/useCounterSummary';
import { useNextOccurrenceText } from '../../hooks/useNextOccurrenceText';
import { useAppState, useServices } from '../../hooks/useStateStore';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { PermissionBanner } from '../common/PermissionBanner';
import { ScheduleFields } from './ScheduleFields';
import { TimePanel } from './TimePanel';
import { useReminderEditor } from './useReminderEditor';

export function ReminderEditorScreen({
  navigation,
  route,
}: ScreenProps<'ReminderEditor'>): ReactElement {
  const { counterId, reminderId } = route.params;
  const { t } = useTranslation();
  const { notifier } = useServices();
  const { name } = useCounterSummary(counterId).counter;
  const permission = useAppState(state => state.notificationPermission);
  const {
    draft,
    errors,
    now,
    isSaving,
    editDraft,
    saveDraft,
    confirmAndDelete,
  } = useReminderEditor(counterId, reminderId);
  const nextText = useNextOccurrenceText(draft, now, 'long');
  useCloseWhenRemoved(counterId);

  function getErrorText(fieldName: keyof ReminderFields): string | undefined {
    const error = errors[fieldName];
    return error && t(`reminders.errors.${error}`);
  }

  return (
    <Screen
      title={t(
        reminderId === undefined
          ? 'reminders.editor.newTitle'
          : 'reminders.editor.editTitle',
      )}
      onClose={() => navigation.goBack()}
      closeLabel={t('common.cancel')}
      actions={
        reminderId !== undefined && (
          <IconButton
            icon={Trash}
            color="danger"
            label={t('reminders.editor.delete')}
            onPress={() => void confirmAndDelete(reminderId)}
          />
        )
      }
      footer={
        <Button
          label={t('reminders.editor.save')}
          isLoading={isSaving}
          onPress={() => void saveDraft()}
        />
      }
    >
      <TimePanel
        time={draft.time}
        caption={nextText ?? t('reminders.next.none')}
        error={getErrorText('time')}
        onChange={time => editDraft({ time })}
      />
      <SegmentedControl
        label={t('reminders.editor.repeat')}
        options={REMINDER_KINDS.map(kind => ({
          value: kind,
          label: t(`reminders.kinds.${kind}`),
        }))}
        value={draft.kind}
        onChange={kind => editDraft({ kind })}
      />
      <ScheduleFields
        draft={draft}
        today={getCalendarDay(now)}
        weekdaysError={getErrorText('weekdays')}
        onEdit={editDraft}
      />
      <TextField
        label={t('reminders.editor.message')}
        placeholder={t('reminders.defaultMessage', { name })}
        value={draft.message}
        error={getErrorText('message')}
        enterKeyHint="done"
        onChangeText={message => editDraft({ message })}
      />
      {permission === 'denied' && <PermissionBanner />}
      {!notifier.isDeliveryExact && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {t('reminders.editor.inexactDelivery')}
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.tiny },
});
