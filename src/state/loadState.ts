import { shallow } from 'zustand/vanilla/shallow';
import { applyLocale } from '../i18n/createI18n';
import { resolveLocale } from '../i18n/locale';
import type { Database } from '../services/Database';
import { readCategories } from '../storage/categoryRepository';
import { readCounterSummaries } from '../storage/counterSummaries';
import { readEntitlement } from '../storage/entitlementRepository';
import { NewerDatabaseError } from '../storage/migrations/migrateDatabase';
import { readReminders } from '../storage/reminderRepository';
import { readSettings } from '../storage/settingsRepository';
import type { StateStore } from './StateStore';
import { createTimeContext } from './timeContext';

async function publishStoredState(
  store: StateStore,
  database: Database,
): Promise<void> {
  const { clock, device } = store.services;
  const settings = await readSettings(database);
  const locale = resolveLocale(settings.language, device);
  const calendar = createTimeContext(clock, settings, locale);
  const summaries = await readCounterSummaries(database, calendar);
  const categories = await readCategories(database);
  const reminders = await readReminders(database);
  // After launch, memory has the store's latest answer, which may not have been saved.
  const isLaunch = store.getState().status !== 'ready';
  const entitlement = isLaunch
    ? await readEntitlement(database)
    : store.getState().entitlement;

  const hasLocaleChanged = !shallow(locale, store.getState().locale);
  if (hasLocaleChanged) {
    applyLocale(store.i18n, locale);
  }
  device.setLayoutDirection(locale.direction);
  store.setState({
    ...(hasLocaleChanged ? { locale } : null),
    status: 'ready',
    today: calendar.today,
    summaries,
    categories,
    reminders,
    settings,
    entitlement,
    wallpaperPalette: device.getWallpaperPalette(),
  });
}

/**
 * Reads everything that Home needs from the database and the device. It never
 * rejects: a first load that fails sets `status`, and a later one keeps the
 * last good state.
 */
export async function loadState(store: StateStore): Promise<void> {
  try {
    await store.storage.runExclusive(database =>
      publishStoredState(store, database),
    );
  } catch (error) {
    store.services.logError(error);
    if (store.getState().status !== 'ready') {
      store.setState({
        status:
          error instanceof NewerDatabaseError ? 'newerDatabase' : 'openFailed',
      });
    }
  }
}
