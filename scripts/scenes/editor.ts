import type { Scene, SceneContext } from '../screenshots/Scene';

async function fillNewCounter({
  t,
  pressControl,
  fillField,
}: SceneContext): Promise<void> {
  await pressControl(t('editor.createTitle'));
  await fillField(t('editor.name'), 'Bench press');
  await fillField(t('editor.step'), '2.5');
  await fillField(t('editor.unit'), 'kg');
}

export const scenes: Scene[] = [
  {
    name: 'editor-new',
    async runSteps({ t, pressControl }) {
      await pressControl(t('editor.createTitle'));
    },
  },
  { name: 'editor-filled', runSteps: fillNewCounter },
  {
    name: 'editor-template',
    options: { scenario: 'empty' },
    height: 960,
    async runSteps({ t, pressControl }) {
      await pressControl(
        t('home.startWith', { name: t('home.templates.coffee.name') }),
      );
    },
  },
  {
    name: 'editor-goal',
    async runSteps({ t, pressControl }) {
      await pressControl('Water');
      await pressControl(t('common.edit'));
      await pressControl(t('editor.goal.title'));
    },
  },
  {
    name: 'editor-bounds',
    async runSteps({ t, pressControl, fillField }) {
      await pressControl('Push-ups');
      await pressControl(t('common.edit'));
      await fillField(t('editor.startValue'), '100');
      await pressControl(t('editor.bounds.title'));
      await pressControl(t('editor.bounds.lock'), 'switch');
    },
  },
  {
    name: 'editor-errors',
    height: 1280,
    async runSteps({ t, pressControl, fillField }) {
      await pressControl(t('editor.createTitle'));
      await fillField(t('editor.startValue'), '0.1234');
      await fillField(t('editor.step'), '0');
      await fillField(t('editor.unit'), 'repetitions');
      await pressControl(t('editor.bounds.title'));
      await fillField(t('editor.bounds.min'), '-5');
      await pressControl(t('common.save'));
    },
  },
  {
    name: 'editor-discard',
    async runSteps(context) {
      await fillNewCounter(context);
      await context.pressControl(context.t('common.cancel'));
    },
  },
];
