// An independent statement of the counting rules. It shares no code with src/,
// stores no reset or total, and recomputes everything from the user's entries.
// Amounts are integer hundredths, days are epoch days in UTC, and weeks start on Monday.

const DAY_DURATION = 86_400_000;

export function getEpochDay(timestamp) {
  return Math.floor(timestamp / DAY_DURATION);
}

function getPeriodKey(day, period) {
  const date = new Date(day * DAY_DURATION);
  const monday = day - ((date.getUTCDay() + 6) % 7);
  return { none: 0, day, week: monday, month: date.toISOString().slice(0, 7) }[
    period
  ];
}

function listDays(firstDay, lastDay) {
  return Array.from(
    { length: lastDay - firstDay + 1 },
    (_, index) => firstDay + index,
  );
}

function sumDeltas(entries) {
  return entries.reduce((sum, entry) => sum + entry.delta, 0);
}

function measureRuns(flags) {
  const lengths = flags
    .map(Number)
    .join('')
    .split('0')
    .map(run => run.length);
  return { current: lengths.at(-1), longest: Math.max(...lengths) };
}

/** The entries in time order, each with its `day`, `delta` and `valueAfter`. */
function evaluateEntries({ startValue, autoResetPeriod }, entries) {
  let value = startValue;
  let periodKey = null;
  return [...entries]
    .sort((left, right) => left.timestamp - right.timestamp)
    .map(entry => {
      const day = getEpochDay(entry.timestamp);
      const previousValue =
        getPeriodKey(day, autoResetPeriod) === periodKey ? value : startValue;
      periodKey = getPeriodKey(day, autoResetPeriod);
      value = {
        add: previousValue + entry.amount,
        set: entry.amount,
        reset: startValue,
      }[entry.kind];
      return {
        ...entry,
        day,
        valueAfter: value,
        delta: entry.kind === 'reset' ? 0 : value - previousValue,
      };
    });
}

export function computeValue(counter, entries, today) {
  const { autoResetPeriod, startValue } = counter;
  const lastEntry = evaluateEntries(counter, entries).at(-1);
  const isCurrent =
    lastEntry &&
    getPeriodKey(lastEntry.day, autoResetPeriod) ===
      getPeriodKey(today, autoResetPeriod);
  return isCurrent ? lastEntry.valueAfter : startValue;
}

export function computeStreakLengths(counter, entries, today) {
  const { goal, createdDay } = counter;
  const evaluatedEntries = evaluateEntries(counter, entries);
  const days = listDays(
    Math.min(createdDay, evaluatedEntries[0]?.day ?? createdDay),
    today,
  );
  const period = goal?.period ?? 'day';

  const flags = [...new Set(days.map(day => getPeriodKey(day, period)))].map(
    key => {
      const periodEntries = evaluatedEntries.filter(
        ({ day }) => getPeriodKey(day, period) === key,
      );
      if (!goal) {
        return periodEntries.some(
          ({ kind, delta }) => kind === 'set' || delta > 0,
        );
      }
      const net = sumDeltas(periodEntries);
      return goal.kind === 'atLeast' ? net >= goal.amount : net <= goal.amount;
    },
  );
  const isOpenPeriodDecided =
    goal?.kind === 'atMost' ? !flags.at(-1) : flags.at(-1);
  return measureRuns(isOpenPeriodDecided ? flags : flags.slice(0, -1));
}

export function computeDailyTotals(counter, entries) {
  const evaluatedEntries = evaluateEntries(counter, entries);
  return [...new Set(evaluatedEntries.map(({ day }) => day))].map(day => {
    const dayEntries = evaluatedEntries.filter(entry => entry.day === day);
    return {
      localDay: new Date(day * DAY_DURATION).toISOString().slice(0, 10),
      positiveDeltaSum:
        sumDeltas(dayEntries.filter(({ delta }) => delta > 0)) / 100,
      negativeDeltaSum:
        sumDeltas(dayEntries.filter(({ delta }) => delta < 0)) / 100,
      closingValue: dayEntries.at(-1).valueAfter / 100,
      userEventCount: dayEntries.length,
    };
  });
}
