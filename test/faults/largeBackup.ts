import { millisecondsInHour } from 'date-fns/constants';
import { createProStore, exportText, importContent } from '../backupHelpers';
import { DEFAULT_NOW } from '../fakeClock';

/**
 * A backup of one counter with `eventCount` hourly events of +1, up to now. Its
 * ids depend only on the times, so a larger backup contains a smaller one.
 */
export async function buildLargeBackup(eventCount: number): Promise<string> {
  const timestamps = Array.from(
    { length: eventCount },
    (_, index) => Date.parse(DEFAULT_NOW) - (index + 1) * millisecondsInHour,
  );
  const app = await createProStore();
  await importContent(app, `Steps,${timestamps.join()}`, 'merge');
  return exportText(app);
}
