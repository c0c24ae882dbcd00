import { FREE_ENTITLEMENT, type Entitlement } from '../domain/entitlement';
import type { Database } from '../services/Database';
import { upsertRow } from './statements';

export async function readEntitlement(
  database: Database,
): Promise<Entitlement> {
  const [row] = await database.execute<{ json: string }>(
    'SELECT json FROM entitlement',
  );
  return row ? (JSON.parse(row.json) as Entitlement) : FREE_ENTITLEMENT;
}

export async function saveEntitlement(
  database: Database,
  entitlement: Entitlement,
): Promise<void> {
  await upsertRow(database, 'entitlement', {
    id: 1,
    json: JSON.stringify(entitlement),
  });
}
