import type { Reminder, ReminderKind } from '../domain/reminder';
import type { Database } from '../services/Database';
import { updateRow, upsertRow } from './statements';

type ReminderRow = {
  id: string;
  counter_id: string;
  kind: ReminderKind;
  time: string;
  date: string | null;
  weekdays: string;
  interval_days: number | null;
  message: string | null;
  enabled: number;
  scheduled_ids: string;
  updated_at: string;
};

function encodeReminder(reminder: Reminder): ReminderRow {
  return {
    id: reminder.id,
    counter_id: reminder.counterId,
    kind: reminder.kind,
    time: reminder.time,
    date: reminder.date,
    weekdays: JSON.stringify(reminder.weekdays),
    interval_days: reminder.intervalDays,
    message: reminder.message,
    enabled: Number(reminder.enabled),
    scheduled_ids: JSON.stringify(reminder.scheduledIds),
    updated_at: reminder.updatedAt,
  };
}

function decodeReminder(row: ReminderRow): Reminder {
  return {
    id: row.id,
    counterId: row.counter_id,
    kind: row.kind,
    time: row.time,
    date: row.date,
    weekdays: JSON.parse(row.weekdays) as number[],
    intervalDays: row.interval_days,
    message: row.message,
    enabled: row.enabled === 1,
    scheduledIds: JSON.parse(row.scheduled_ids) as string[],
    updatedAt: row.updated_at,
  };
}

/** Every counter's reminders, by time of day. */
export async function readReminders(database: Database): Promise<Reminder[]> {
  const rows = await database.execute<ReminderRow>(
    'SELECT * FROM reminders ORDER BY time, id',
  );
  return rows.map(decodeReminder);
}

export async function readReminder(
  database: Database,
  reminderId: string,
): Promise<Reminder | null> {
  const [row] = await database.execute<ReminderRow>(
    'SELECT * FROM reminders WHERE id = ?',
    [reminderId],
  );
  return row ? decodeReminder(row) : null;
}

export async function saveReminder(
  database: Database,
  reminder: Reminder,
): Promise<void> {
  await upsertRow(database, 'reminders', encodeReminder(reminder));
}

export async function saveScheduledIds(
  database: Database,
  reminderId: string,
  scheduledIds: string[],
): Promise<void> {
  await updateRow(database, 'reminders', reminderId, {
    scheduled_ids: JSON.stringify(scheduledIds),
  });
}

export async function deleteReminderRow(
  database: Database,
  reminderId: string,
): Promise<void> {
  await database.execute('DELETE FROM reminders WHERE id = ?', [reminderId]);
}
