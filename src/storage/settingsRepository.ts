import * as v from 'valibot';
import { settingsSchema, type Settings } from '../domain/settings';
import type { Database } from '../services/Database';
import { upsertRow } from './statements';

export async function readSettings(database: Database): Promise<Settings> {
  const [row] = await database.execute<{ json: string }>(
    'SELECT json FROM settings',
  );
  return v.parse(settingsSchema, row ? JSON.parse(row.json) : {});
}

export async function saveSettings(
  database: Database,
  settings: Settings,
): Promise<void> {
  await upsertRow(database, 'settings', {
    id: 1,
    json: JSON.stringify(settings),
  });
}
