import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';
import type { CounterFields } from '../src/domain/counter';
import { MIN_POSITION } from '../src/domain/countEvent';
import { GOAL_KINDS } from '../src/domain/goal';
import { PERIODS } from '../src/domain/period';
import { RejectionError } from '../src/domain/RejectionError';
import { archiveCounter } from '../src/state/archive';
import { createCategory } from '../src/state/categories';
import {
  createCounter,
  deleteCounter,
  editCounter,
} from '../src/state/counters';
import {
  resetCounter,
  setCounterValue,
  stepCounter,
} from '../src/state/counting';
import {
  addEntry,
  deleteEntry,
  undoLastEntry,
} from '../src/state/historyEdits';
import { createReminder } from '../src/state/reminders';
import { updateSettings } from '../src/state/settings';
import { readEventsAfter } from '../src/storage/eventRepository';
import { buildCounterFields, buildReminder } from './factories';
import type { TestStore } from './testStore';

/** Each action reads only the arguments that it needs. */
interface ActionArguments {
  counterId: string;
  /** From 1 to 6. */
  quantity: number;
  fields: CounterFields;
}

type Action = (app: TestStore, actionArguments: ActionArguments) => unknown;

const ACTIONS = {
  increase: ({ store }, { counterId }) => stepCounter(store, counterId, 'inc'),
  decrease: ({ store }, { counterId }) => stepCounter(store, counterId, 'dec'),
  setValue: ({ store }, { counterId, quantity }) =>
    setCounterValue(store, counterId, quantity),
  resetValue: ({ store }, { counterId }) => resetCounter(store, counterId),
  undoEntry: ({ store }, { counterId }) => undoLastEntry(store, counterId),
  addPastEntry: ({ store, clock }, { counterId, quantity, fields }) =>
    addEntry(store, counterId, {
      amount: fields.step,
      timestamp: clock.getTimestamp() - quantity * 9 * millisecondsInHour,
    }),
  async deleteEntry({ store, database }, { counterId, quantity }) {
    const events = await readEventsAfter(
      database,
      counterId,
      MIN_POSITION,
      quantity,
    );
    const event = events.filter(({ origin }) => origin === 'user').at(-1);
    return event && deleteEntry(store, event);
  },
  editCounter: ({ store }, { counterId, fields }) =>
    editCounter(store, counterId, fields),
  archiveCounter: ({ store }, { counterId }) =>
    archiveCounter(store, counterId),
  createCounter: ({ store }, { fields }) => createCounter(store, fields),
  deleteCounter: ({ store }, { counterId }) => deleteCounter(store, counterId),
  async assignCategory({ store }, { counterId }) {
    const category = await createCategory(
      store,
      `Category ${store.getState().categories.length}`,
    );
    return editCounter(store, counterId, { categoryId: category.id });
  },
  addReminder: ({ store }, { counterId, quantity }) =>
    createReminder(
      store,
      counterId,
      buildReminder({ counterId, kind: 'weekly', weekdays: [quantity] }),
    ),
  setDayStart: ({ store }, { quantity }) =>
    updateSettings(store, { dayStartHour: quantity }),
  advanceClock: ({ clock }, { quantity }) =>
    clock.advanceTime(quantity * 5 * millisecondsInHour),
  rewindClock: ({ clock }, { quantity }) =>
    clock.advanceTime(-quantity * millisecondsInHour),
  setTimeZone: ({ clock }, { quantity }) =>
    clock.setTimeZone(quantity > 3 ? 'Asia/Tokyo' : 'America/Los_Angeles'),
} satisfies Record<string, Action>;

type ActionName = keyof typeof ACTIONS;

interface UserAction extends Omit<ActionArguments, 'counterId'> {
  name: ActionName;
  counterIndex: number;
}

/** The bounds are tight, so that merged values often leave them. */
export const counterFieldsArbitrary: fc.Arbitrary<CounterFields> = fc
  .record({
    name: fc.constantFrom('Water', 'Tea, "green" 茶 👍', '=1+1', 'a\\b\nc'),
    step: fc.constantFrom(0.1, 1, 2.5),
    startValue: fc.constantFrom(1, 2),
    min: fc.constantFrom(null, 0, 1),
    max: fc.constantFrom(null, 3, 6),
    autoResetPeriod: fc.constantFrom('none', 'day', ...PERIODS),
    goal: fc.option(
      fc.record({
        kind: fc.constantFrom(...GOAL_KINDS),
        amount: fc.constantFrom(1, 3),
        period: fc.constantFrom(...PERIODS),
      }),
    ),
  })
  .map(buildCounterFields);

export const userActionsArbitrary: fc.Arbitrary<UserAction[]> = fc.array(
  fc.record({
    name: fc.oneof(
      fc.constantFrom<ActionName>(
        'increase',
        'increase',
        'decrease',
        'editCounter',
        'advanceClock',
      ),
      fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])),
    ),
    counterIndex: fc.nat(2),
    quantity: fc.integer({ min: 1, max: 6 }),
    fields: counterFieldsArbitrary,
  }),
  { maxLength: 15, size: 'max' },
);

/** Runs the app's own state actions. One that a rule rejects is skipped. */
export async function runUserActions(
  app: TestStore,
  actions: UserAction[],
): Promise<void> {
  for (const { name, counterIndex, ...actionArguments } of actions) {
    const counterIds = Array.from(app.store.getState().summaries.keys());
    const counterId = counterIds[counterIndex % counterIds.length] ?? 'deleted';
    app.clock.advanceTime(1000);
    try {
      await ACTIONS[name](app, { ...actionArguments, counterId });
    } catch (error) {
      if (!(error instanceof RejectionError)) {
        throw error;
      }
    }
  }
}
