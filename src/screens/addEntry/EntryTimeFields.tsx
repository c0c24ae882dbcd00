import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { DateTimeRow } from '../../components/DateTimeRow';
import { FieldErrorText } from '../../components/FieldErrorText';
import { RowGroup } from '../../components/RowGroup';
import type { EntryTime } from '../../domain/entryTime';
import { addDays, getDayStartTime } from '../../domain/localDay';
import { useDayText } from '../../hooks/useDayText';
import { useAppState, useServices } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';

interface Props {
  entryTime: EntryTime;
  isFuture: boolean;
  onChange: (entryTime: EntryTime) => void;
  /** Called when the fields appear, and when an inline picker or a message resizes them. */
  onLayout: () => void;
}

/** The day and time of a past entry. */
export function EntryTimeFields({
  entryTime,
  isFuture,
  onChange,
  onLayout,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const { DateTimePicker } = useServices();
  const today = useAppState(state => state.today);
  const dayStartTime = useAppState(state =>
    getDayStartTime(state.settings.dayStartHour),
  );
  const dayText = useDayText().describeDay(entryTime.day);
  const timeText = formatTime(entryTime.time);

  return (
    <View onLayout={onLayout} style={styles.fields}>
      <RowGroup>
        <DateTimeRow
          Picker={DateTimePicker}
          mode="date"
          label={t('detail.addEntry.day')}
          value={entryTime.day}
          valueText={dayText}
          maximumDay={today}
          onChange={day => onChange({ ...entryTime, day })}
        />
        <DateTimeRow
          Picker={DateTimePicker}
          mode="time"
          label={t('detail.addEntry.time')}
          value={entryTime.time}
          valueText={timeText}
          onChange={time => onChange({ ...entryTime, time })}
        />
      </RowGroup>
      {isFuture && (
        <FieldErrorText message={t('errors.rejection.futureEntry')} />
      )}
      {entryTime.time < dayStartTime && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {t('detail.addEntry.afterMidnight', {
            dayStart: formatTime(dayStartTime),
            time: timeText,
            calendarDay: formatDay(addDays(entryTime.day, 1), 'long'),
          })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 6, marginTop: SPACING.medium },
  note: { paddingHorizontal: SPACING.tiny },
});
