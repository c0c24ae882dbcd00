import type { Scene, SceneContext } from '../screenshots/Scene';

const DETAIL_HEIGHT = 1300;
const SAMPLE_REMINDER_NAME = /9:00|٩:٠٠/;

async function openNewReminder({
  t,
  pressControl,
}: SceneContext): Promise<void> {
  await pressControl('Water');
  await pressControl(t('reminders.add'));
}

export const scenes: Scene[] = [
  { name: 'reminder-editor-daily', runSteps: openNewReminder },
  {
    name: 'reminder-editor-weekly-denied',
    options: { actions: ['denyNotifications'] },
    async runSteps({ pressControl }) {
      await pressControl('Water');
      await pressControl(SAMPLE_REMINDER_NAME);
    },
  },
  {
    name: 'reminder-editor-no-weekday',
    async runSteps(context) {
      const { t, pressControl } = context;
      await openNewReminder(context);
      await pressControl(t('reminders.kinds.weekly'), 'radio');
      await pressControl(t('reminders.editor.save'));
    },
  },
  {
    name: 'reminder-editor-custom',
    async runSteps(context) {
      const { t, pressControl } = context;
      await openNewReminder(context);
      await pressControl(t('reminders.kinds.custom'), 'radio');
      await pressControl(t('reminders.editor.time'));
    },
  },
  {
    name: 'reminder-editor-past',
    async runSteps(context) {
      const { page, t, pressControl } = context;
      await openNewReminder(context);
      await pressControl(t('reminders.kinds.once'), 'radio');
      await pressControl(t('reminders.editor.date'));
      await page.locator('input[type=date]').fill('2027-01-08');
    },
  },
  {
    name: 'reminder-editor-delete',
    async runSteps({ t, pressControl }) {
      await pressControl('Water');
      await pressControl(SAMPLE_REMINDER_NAME);
      await pressControl(t('reminders.editor.delete'));
    },
  },
  {
    name: 'reminder-list-kinds',
    height: DETAIL_HEIGHT,
    async runSteps({ t, pressControl, runDevAction }) {
      await pressControl('Water');
      for (const kind of ['once', 'custom', 'daily'] as const) {
        await pressControl(t('reminders.add'));
        await pressControl(t(`reminders.kinds.${kind}`), 'radio');
        await pressControl(t('reminders.editor.save'));
      }
      await runDevAction('advanceDay');
    },
  },
  {
    name: 'reminder-list-failed',
    options: { actions: ['failSchedule'] },
    height: DETAIL_HEIGHT,
    runSteps: ({ pressControl }) => pressControl('Water'),
  },
  {
    name: 'reminder-list-denied',
    options: { actions: ['denyNotifications'] },
    height: DETAIL_HEIGHT,
    async runSteps(context) {
      await openNewReminder(context);
      await context.pressControl(context.t('reminders.editor.save'));
    },
  },
];
