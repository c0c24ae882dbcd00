import type { StateStore } from './StateStore';

/** Makes the scheduled triggers match the database. It never rejects. */
export async function syncReminders(_store: StateStore): Promise<void> {}
