import { LONG_COUNTER_NAME } from '../../dev/sampleData/extremes';
import type { StatisticsRange } from '../../src/domain/statistics/statisticsPeriod';
import type { Scene, SceneContext } from '../screenshots/Scene';

/** Shows every panel and the first history rows. */
const FULL_HEIGHT = 1950;

interface StatisticsScene extends Omit<Scene, 'options'> {
  scenario?: 'demo' | 'extremes';
  counterName: string;
  range?: StatisticsRange;
}

/** `runSteps` starts on the counter's Statistics screen. */
function buildScene({
  name,
  scenario = 'demo',
  counterName,
  range = 'last30Days',
  height,
  runSteps,
}: StatisticsScene): Scene {
  return {
    name: `statistics-${name}`,
    options: { scenario, pro: true },
    height,
    async runSteps(context): Promise<void> {
      const { t, pressControl } = context;
      await pressControl(counterName);
      await pressControl(t('statistics.title'));
      await pressControl(t(`statistics.range.${range}`), 'tab');
      await runSteps?.(context);
    },
  };
}

async function selectInEveryChart({ page }: SceneContext): Promise<void> {
  const charts = page.getByRole('slider');
  await charts.first().waitFor();
  for (const chart of await charts.all()) {
    await chart.click();
  }
}

const statisticsScenes: StatisticsScene[] = [
  { name: '30-days', counterName: 'Push-ups', height: FULL_HEIGHT },
  {
    name: '7-days-goal',
    counterName: 'Water',
    range: 'last7Days',
    height: 1400,
  },
  {
    name: '12-months',
    counterName: 'Running',
    range: 'last12Months',
    height: FULL_HEIGHT,
  },
  {
    name: 'monthly-bars',
    counterName: 'Push-ups',
    range: 'last12Months',
    runSteps: ({ t, pressControl }) =>
      pressControl(t('statistics.barUnit.month'), 'radio'),
  },
  {
    name: 'all-time',
    counterName: 'Water',
    range: 'allTime',
    height: FULL_HEIGHT,
  },
  {
    name: 'readout',
    counterName: 'Push-ups',
    height: 1450,
    runSteps: selectInEveryChart,
  },
  {
    name: 'weekly-goal',
    scenario: 'extremes',
    counterName: 'Gym',
    runSteps: ({ t, pressControl }) =>
      pressControl(t('statistics.barUnit.week'), 'radio'),
  },
  {
    name: 'negative',
    scenario: 'extremes',
    counterName: 'Balance',
    height: FULL_HEIGHT,
  },
  {
    name: 'millions',
    scenario: 'extremes',
    counterName: 'Steps',
    height: FULL_HEIGHT,
  },
  {
    name: 'long-text',
    scenario: 'extremes',
    counterName: LONG_COUNTER_NAME,
    height: FULL_HEIGHT,
    runSteps: selectInEveryChart,
  },
  {
    name: 'one-point',
    scenario: 'extremes',
    counterName: 'Single event',
    range: 'allTime',
    height: 1250,
  },
  {
    name: 'zeros',
    scenario: 'extremes',
    counterName: 'Zeros',
    height: FULL_HEIGHT,
  },
  {
    name: 'delete-entry',
    counterName: 'Push-ups',
    async runSteps({ page, t }): Promise<void> {
      const title = page.getByRole('heading', {
        name: t('statistics.history.title'),
      });
      await title.locator('..').getByRole('button').click();
    },
  },
  {
    name: 'empty',
    scenario: 'extremes',
    counterName: 'Single event',
    range: 'last7Days',
    async runSteps({ runDevAction }): Promise<void> {
      for (let dayCount = 0; dayCount < 7; dayCount++) {
        await runDevAction('advanceDay');
      }
    },
  },
  {
    name: 'locked',
    counterName: 'Water',
    runSteps: ({ runDevAction }) => runDevAction('refundPurchase'),
  },
];

export const scenes: Scene[] = [
  ...statisticsScenes.map(buildScene),
  {
    name: 'statistics-preview',
    height: 1100,
    runSteps: ({ pressControl }) => pressControl('Push-ups'),
  },
];
