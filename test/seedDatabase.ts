import type { Category } from '../src/domain/category';
import type { Counter } from '../src/domain/counter';
import type { CountEvent } from '../src/domain/countEvent';
import { FREE_ENTITLEMENT } from '../src/domain/entitlement';
import type { Reminder } from '../src/domain/reminder';
import { DEFAULT_SETTINGS, type Settings } from '../src/domain/settings';
import type { Database } from '../src/services/Database';
import { saveCategory } from '../src/storage/categoryRepository';
import { saveCounter } from '../src/storage/counterRepository';
import { saveEntitlement } from '../src/storage/entitlementRepository';
import { insertEvents } from '../src/storage/eventRepository';
import { saveReminder } from '../src/storage/reminderRepository';
import { saveSettings } from '../src/storage/settingsRepository';

export interface SeedData {
  counters?: Counter[];
  /** Stored as given: a counter's value and streak are not recomputed. */
  events?: CountEvent[];
  categories?: Category[];
  reminders?: Reminder[];
  settings?: Partial<Settings>;
  isPro?: boolean;
}

/** `database` is migrated, and the caller holds a transaction. */
export async function seedDatabase(
  database: Database,
  {
    counters = [],
    events = [],
    categories = [],
    reminders = [],
    settings,
    isPro = false,
  }: SeedData,
): Promise<void> {
  for (const category of categories) {
    await saveCategory(database, category);
  }
  for (const counter of counters) {
    await saveCounter(database, counter);
  }
  await insertEvents(database, events);
  for (const reminder of reminders) {
    await saveReminder(database, reminder);
  }
  await saveSettings(database, { ...DEFAULT_SETTINGS, ...settings });
  await saveEntitlement(database, { ...FREE_ENTITLEMENT, isPro });
}
