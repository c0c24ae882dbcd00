import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from '../../components/DateTimeRow';
import { RowGroup } from '../../components/RowGroup';
import { getEarlierDay, type LocalDay } from '../../domain/localDay';
import type {
  DatedReminderDraft,
  ReminderDraft,
} from '../../domain/reminderDraft';
import { useDayText } from '../../hooks/useDayText';
import { useServices } from '../../hooks/useStateStore';
import { IntervalStepper } from './IntervalStepper';
import { WeekdayPicker } from './WeekdayPicker';

interface Props {
  draft: DatedReminderDraft;
  today: LocalDay;
  weekdaysError?: string;
  onEdit: (edits: Partial<ReminderDraft>) => void;
}

/** The controls that `draft.kind` needs beside the time. */
export function ScheduleFields({
  draft,
  today,
  weekdaysError,
  onEdit,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { describeDate } = useDayText();

  if (draft.kind === 'daily') {
    return null;
  }
  if (draft.kind === 'weekly') {
    return (
      <WeekdayPicker
        selectedWeekdays={draft.weekdays}
        error={weekdaysError}
        onChange={weekdays => onEdit({ weekdays })}
      />
    );
  }
  const isCustom = draft.kind === 'custom';
  return (
    <RowGroup>
      {isCustom && (
        <IntervalStepper
          intervalDays={draft.intervalDays}
          onChange={intervalDays => onEdit({ intervalDays })}
        />
      )}
      <DateTimeRow
        Picker={DateTimePicker}
        mode="date"
        label={t(
          isCustom ? 'reminders.editor.startDate' : 'reminders.editor.date',
        )}
        value={draft.date}
        valueText={describeDate(draft.date, 'medium')}
        // The picker cannot show a `value` before `minimumDay`.
        minimumDay={isCustom ? undefined : getEarlierDay(today, draft.date)}
        onChange={date => onEdit({ date })}
      />
    </RowGroup>
  );
}
