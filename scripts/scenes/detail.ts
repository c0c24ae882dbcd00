import { LONG_COUNTER_NAME } from '../../dev/sampleData/extremes';
import type { Scene, SceneContext } from '../screenshots/Scene';

const EXTREMES = { scenario: 'extremes', pro: true } as const;

type Step = (context: SceneContext) => Promise<void>;

/** Opens the counter's Detail, then runs `steps` in order. */
function openDetail(counterName: string, ...steps: Step[]): Step {
  return async context => {
    await context.pressControl(counterName);
    for (const runStep of steps) {
      await runStep(context);
    }
  };
}

const openMenu: Step = ({ t, pressControl }) =>
  pressControl(t('detail.moreActions'));
const openSetValue: Step = ({ t, pressControl }) =>
  pressControl(t('detail.setValue.action'));
const openAddEntry: Step = ({ t, pressControl }) =>
  pressControl(t('detail.addEntry.action'));
const openFullScreen: Step = ({ t, pressControl }) =>
  pressControl(t('detail.fullScreen'));
const selectEarlier: Step = ({ t, pressControl }) =>
  pressControl(t('detail.addEntry.earlier'), 'radio');

const reachWaterGoal: Step = async ({ t, pressControl }) => {
  await pressControl(t('home.increase', { name: 'Water' }));
  await pressControl(t('home.increase', { name: 'Water' }));
};

export const scenes: Scene[] = [
  {
    name: 'detail-goal-open',
    options: { pro: true },
    runSteps: openDetail('Water'),
  },
  {
    name: 'detail-goal-reached',
    runSteps: openDetail('Water', reachWaterGoal),
  },
  {
    name: 'detail-goal-exceeded',
    options: EXTREMES,
    runSteps: openDetail('Coffee'),
  },
  {
    name: 'detail-goal-weekly',
    options: EXTREMES,
    height: 844,
    runSteps: openDetail('Gym'),
  },
  { name: 'detail-plain', runSteps: openDetail('Push-ups') },
  {
    name: 'detail-new',
    options: EXTREMES,
    runSteps: openDetail('Single event'),
  },
  {
    name: 'detail-uncounted',
    options: { scenario: 'empty' },
    async runSteps({ t, pressControl }) {
      const name = t('home.templates.water.name');
      await pressControl(t('home.startWith', { name }));
      await pressControl(t('common.save'));
      await pressControl(name);
    },
  },
  { name: 'detail-locked', runSteps: openDetail('Scarf') },
  {
    name: 'detail-long-text',
    options: EXTREMES,
    runSteps: openDetail(LONG_COUNTER_NAME),
  },
  { name: 'detail-menu', runSteps: openDetail('Water', openMenu) },
  { name: 'detail-menu-locked', runSteps: openDetail('Scarf', openMenu) },
  {
    name: 'detail-reset',
    runSteps: openDetail('Water', openMenu, ({ t, pressControl }) =>
      pressControl(t('detail.reset.action')),
    ),
  },
  {
    name: 'detail-undo',
    runSteps: openDetail('Water', reachWaterGoal, ({ t, pressControl }) =>
      pressControl(t('common.undo')),
    ),
  },
  { name: 'detail-set-value', runSteps: openDetail('Running', openSetValue) },
  {
    name: 'detail-set-value-error',
    runSteps: openDetail(
      'Running',
      openSetValue,
      async ({ t, fillField, pressControl }) => {
        await fillField(t('detail.setValue.label'), '0.125');
        await pressControl(t('common.save'));
      },
    ),
  },
  { name: 'add-entry-now', runSteps: openDetail('Water', openAddEntry) },
  {
    name: 'add-entry-earlier',
    runSteps: openDetail('Push-ups', openAddEntry, selectEarlier),
  },
  {
    name: 'add-entry-errors',
    options: EXTREMES,
    height: 844,
    runSteps: openDetail(
      LONG_COUNTER_NAME,
      openAddEntry,
      selectEarlier,
      async ({ page, t, fillField, pressControl }) => {
        await fillField(t('detail.addEntry.amount'), '0');
        await pressControl(t('detail.addEntry.save'));
        await pressControl(t('detail.addEntry.time'));
        await page.locator('input[type=time]').fill('23:30');
      },
    ),
  },
  {
    name: 'full-screen-plain',
    runSteps: openDetail('Push-ups', openFullScreen),
  },
  {
    name: 'full-screen-goal-open',
    runSteps: openDetail('Water', openFullScreen),
  },
  {
    name: 'full-screen-goal-reached',
    runSteps: openDetail('Water', openFullScreen, reachWaterGoal),
  },
  { name: 'full-screen-locked', runSteps: openDetail('Scarf', openFullScreen) },
  {
    name: 'full-screen-long-text',
    options: EXTREMES,
    runSteps: openDetail(LONG_COUNTER_NAME, openFullScreen),
  },
];
