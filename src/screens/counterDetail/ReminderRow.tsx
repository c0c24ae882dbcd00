import { daysInWeek } from 'date-fns/constants';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Switch } from '../../components/Switch';
import type { Reminder } from '../../domain/reminder';
import {
  hasReminderPassed,
  type ZonedInstant,
} from '../../domain/reminderOccurrences';
import { useDayText } from '../../hooks/useDayText';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useNextOccurrenceText } from '../../hooks/useNextOccurrenceText';
import { useOrderedWeekdays } from '../../hooks/useOrderedWeekdays';
import { useReminderOutcomeToast } from '../../hooks/useReminderOutcomeToast';
import { useAppState } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';
import { disableReminder, enableReminder } from '../../state/reminders';

const STATUS_ICONS = {
  scheduled: { icon: Bell, color: 'textMuted' },
  disabled: { icon: BellOff, color: 'textMuted' },
  done: { icon: CircleCheck, color: 'success' },
  unallocated: { icon: TriangleAlert, color: 'warning' },
  failed: { icon: TriangleAlert, color: 'warning' },
} as const;

interface Props {
  reminder: Reminder;
  now: ZonedInstant;
  onPress: () => void;
}

function useStatus(
  reminder: Reminder,
  now: ZonedInstant,
): keyof typeof STATUS_ICONS {
  const status = useAppState(
    state => state.scheduleResults.get(reminder.id)?.status ?? 'scheduled',
  );
  if (hasReminderPassed(reminder, now)) {
    return 'done';
  }
  return reminder.enabled ? status : 'disabled';
}

function useScheduleText({
  kind,
  date,
  weekdays,
  intervalDays,
}: Reminder): string {
  const { t } = useTranslation();
  const { formatList, formatWeekday } = useFormatter();
  const { describeDate } = useDayText();
  const orderedWeekdays = useOrderedWeekdays();

  if (kind === 'once' && date !== null) {
    return describeDate(date, 'medium');
  }
  if (kind === 'custom' && intervalDays !== null) {
    return t('reminders.interval', { count: intervalDays });
  }
  if (kind === 'weekly' && weekdays.length < daysInWeek) {
    return formatList(
      orderedWeekdays
        .filter(weekday => weekdays.includes(weekday))
        .map(weekday => formatWeekday(weekday, 'short')),
    );
  }
  return t('reminders.row.everyDay');
}

export function ReminderRow({ reminder, now, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useExclusiveAction();
  const showOutcome = useReminderOutcomeToast();
  const time = useFormatter().formatTime(reminder.time);
  const schedule = useScheduleText(reminder);
  const next = useNextOccurrenceText(reminder, now, 'medium');
  const status = useStatus(reminder, now);
  const isDone = status === 'done';

  function getSubtitle(): string {
    if (status === 'unallocated' || status === 'failed') {
      return [schedule, t(`reminders.row.${status}`)].join('\n');
    }
    // An interval alone does not say on which days the reminder fires.
    return status === 'scheduled' && reminder.kind === 'custom'
      ? [schedule, next].join('\n')
      : schedule;
  }

  function setEnabled(isEnabled: boolean): void {
    void runAction(store =>
      isEnabled
        ? enableReminder(store, reminder).then(showOutcome)
        : disableReminder(store, reminder.id),
    );
  }

  return (
    <Row
      title={time}
      subtitle={getSubtitle()}
      value={isDone ? t('reminders.row.done') : undefined}
      accessibleName={t('reminders.row.name', { time })}
      leading={<Icon {...STATUS_ICONS[status]} size={22} strokeWidth={1.8} />}
      hasChevron={isDone}
      onPress={onPress}
      trailing={
        !isDone && (
          <Switch
            label={t('reminders.row.switchName', { time, schedule })}
            isOn={reminder.enabled}
            onChange={setEnabled}
          />
        )
      }
    />
  );
}
