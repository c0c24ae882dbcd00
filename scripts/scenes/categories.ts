import type { Scene, SceneContext } from '../screenshots/Scene';
import { openSettings } from './settings';

function openCategories(context: SceneContext): Promise<void> {
  return openSettings(context, context.t('categories.title'));
}

async function addCategory(context: SceneContext, name: string): Promise<void> {
  const { t, pressControl, fillField } = context;
  await openCategories(context);
  await pressControl(t('categories.create'));
  await fillField(t('categories.name'), name);
  await pressControl(t('common.add'));
}

export const scenes: Scene[] = [
  {
    name: 'categories-empty',
    options: { scenario: 'empty' },
    runSteps: openCategories,
  },
  {
    name: 'categories-list',
    runSteps: context => addCategory(context, 'Weekend woodworking and mosaic'),
  },
  {
    name: 'categories-duplicate-name',
    runSteps: context => addCategory(context, 'health'),
  },
  {
    name: 'categories-write-failed',
    async runSteps(context) {
      await context.runDevAction('failWrites');
      await addCategory(context, 'Books');
    },
  },
  {
    name: 'categories-discard',
    async runSteps(context) {
      await addCategory(context, 'health');
      await context.pressControl(context.t('common.close'));
    },
  },
  {
    name: 'categories-delete',
    async runSteps(context) {
      await openCategories(context);
      await context.pressControl(
        context.t('common.deleteItem', { name: 'Fitness' }),
      );
    },
  },
  {
    name: 'categories-picker',
    async runSteps({ t, pressControl }) {
      await pressControl(t('editor.createTitle'));
      await pressControl(t('categories.category'));
    },
  },
  {
    name: 'categories-rename',
    async runSteps(context) {
      await openCategories(context);
      await context.pressControl('Fitness');
    },
  },
];
