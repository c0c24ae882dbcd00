import { deleteStoredData } from '../../src/backup/replaceData';
import { deriveId } from '../../src/domain/ids';
import { addDays, getDayStartTimestamp } from '../../src/domain/localDay';
import type { TimeContext } from '../../src/domain/timeContext';
import type { Database } from '../../src/services/Database';
import type { StateStore } from '../../src/state/StateStore';
import { getTimeContext } from '../../src/state/timeContext';
import { saveCategory } from '../../src/storage/categoryRepository';
import { saveCounter } from '../../src/storage/counterRepository';
import { saveReminder } from '../../src/storage/reminderRepository';
import {
  buildCategory,
  buildCounter,
  buildReminder,
} from '../../test/factories';
import type { SampleCounter } from './SampleData';
import { SCENARIOS, type ScenarioName } from './scenarios';
import { writeHistory } from './writeHistory';

async function writeCounter(
  database: Database,
  { fields, categoryName, days, reminders = [] }: SampleCounter,
  sortOrder: number,
  context: TimeContext,
): Promise<void> {
  const createdDay = addDays(context.today, -(days[0]?.daysAgo ?? 0));
  const createdTimestamp = getDayStartTimestamp(
    context.timeZone,
    createdDay,
    context.dayStartHour,
  );
  const counter = buildCounter({
    ...fields,
    categoryId: categoryName ? deriveId(categoryName) : null,
    sortOrder,
    createdDay,
    createdAt: new Date(createdTimestamp).toISOString(),
  });
  await saveCounter(database, counter);
  await writeHistory(database, counter, days, context);
  for (const reminder of reminders) {
    await saveReminder(
      database,
      buildReminder({ ...reminder, counterId: counter.id }),
    );
  }
}

/** Replaces every counter and category. The caller reloads the state. */
export async function writeScenario(
  store: StateStore,
  scenarioName: ScenarioName,
): Promise<void> {
  const { categoryNames, counters } = SCENARIOS[scenarioName];
  const context = getTimeContext(store);
  await store.storage.runTransaction(async database => {
    await deleteStoredData(database);
    for (const [sortOrder, name] of categoryNames.entries()) {
      await saveCategory(
        database,
        buildCategory({ id: deriveId(name), name, sortOrder }),
      );
    }
    for (const [sortOrder, counter] of counters.entries()) {
      await writeCounter(database, counter, sortOrder, context);
    }
  });
}
