import type { Scene, SceneContext } from '../screenshots/Scene';
import { openSettings } from './settings';

function openPaywall(context: SceneContext): Promise<void> {
  return openSettings(context, context.t('pro.upgrade'));
}

async function buyPro(context: SceneContext): Promise<void> {
  await openPaywall(context);
  await context.pressControl(context.t('pro.buy', { price: '€4.99' }));
}

function openArchive(context: SceneContext): Promise<void> {
  return openSettings(context, context.t('archive.title'));
}

export const scenes: Scene[] = [
  { name: 'paywall-price', runSteps: openPaywall },
  {
    name: 'paywall-unavailable',
    options: { actions: ['toggleOffline'] },
    runSteps: openPaywall,
  },
  { name: 'paywall-success', runSteps: buyPro },
  {
    name: 'paywall-pending',
    options: { actions: ['deferPurchase'] },
    runSteps: buyPro,
  },
  {
    name: 'paywall-cancelled',
    options: { actions: ['cancelPurchase'] },
    runSteps: buyPro,
  },
  {
    name: 'paywall-error',
    options: { actions: ['failPurchase'] },
    runSteps: buyPro,
  },
  {
    name: 'paywall-not-owned',
    async runSteps(context) {
      await openPaywall(context);
      await context.pressControl(context.t('pro.restore'));
    },
  },
  {
    name: 'paywall-counter-limit',
    options: { scenario: 'extremes' },
    runSteps: ({ t, pressControl }) => pressControl(t('editor.createTitle')),
  },
  {
    name: 'archive-list',
    options: { scenario: 'extremes', pro: true },
    runSteps: openArchive,
  },
  { name: 'archive-empty', options: { pro: true }, runSteps: openArchive },
  {
    name: 'archive-restored',
    options: { scenario: 'extremes', pro: true },
    async runSteps(context) {
      await openArchive(context);
      await context.pressControl(
        context.t('archive.restoreCounter', { name: 'Books' }),
      );
    },
  },
];
