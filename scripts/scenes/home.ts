import type { Page } from '@playwright/test';
import {
  dragPointer,
  LONG_PRESS_DURATION,
  startDrag,
} from '../../e2e/gestures';
import { getButton } from '../../e2e/locators';
import type { Scene } from '../screenshots/Scene';

const SWIPE_DISTANCE = 110;

async function getSwipeDelta(page: Page): Promise<number> {
  const direction = await page.locator('body').getAttribute('dir');
  return direction === 'rtl' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
}

export const scenes: Scene[] = [
  { name: 'home-list' },
  { name: 'home-empty', options: { scenario: 'empty' } },
  {
    name: 'home-extremes',
    options: { scenario: 'extremes', pro: true },
    height: 1280,
  },
  {
    name: 'home-goal-reached',
    options: { pro: true },
    async runSteps({ t, pressControl }) {
      await pressControl(t('home.increase', { name: 'Water' }));
      await pressControl(t('home.increase', { name: 'Water' }));
    },
  },
  {
    name: 'home-locked',
    options: { pro: true },
    async runSteps({ t, pressControl }) {
      await pressControl('Hobbies', 'radio');
      await pressControl(t('home.increase', { name: 'Scarf' }));
    },
  },
  {
    name: 'home-write-failed',
    async runSteps({ t, pressControl, runDevAction }) {
      await runDevAction('failWrites');
      await pressControl(t('home.increase', { name: 'Water' }));
    },
  },
  {
    name: 'home-swipe',
    async runSteps({ page }) {
      await startDrag(getButton(page, 'Push-ups'), {
        deltaX: await getSwipeDelta(page),
      });
    },
  },
  {
    name: 'home-delete',
    async runSteps({ page, t }) {
      await dragPointer(getButton(page, 'Water'), {
        deltaX: await getSwipeDelta(page),
      });
      await page.getByText(t('common.deleteCounterTitle')).waitFor();
    },
  },
  {
    name: 'home-category-empty',
    async runSteps({ page, t, pressControl }) {
      await pressControl('Hobbies', 'radio');
      await dragPointer(getButton(page, 'Scarf'), {
        deltaX: await getSwipeDelta(page),
      });
      await pressControl(t('common.delete'));
      await page.getByText(t('home.emptyCategoryMessage')).waitFor();
    },
  },
  {
    name: 'home-drag',
    async runSteps({ page }) {
      await startDrag(getButton(page, 'Water'), {
        deltaY: 100,
        waitBeforeMove: () =>
          page.getByTestId('reorder-handle-Water').waitFor(),
      });
    },
  },
  {
    name: 'home-reorder',
    async runSteps({ page }) {
      await getButton(page, 'Water').click({ delay: LONG_PRESS_DURATION });
    },
  },
  { name: 'home-ad-failed', options: { actions: ['failAd'] } },
  {
    name: 'home-at-minimum',
    options: { scenario: 'empty' },
    async runSteps({ t, pressControl }) {
      const name = t('home.templates.water.name');
      await pressControl(t('home.startWith', { name }));
      await pressControl(t('common.save'));
      await pressControl(t('home.decrease', { name }));
    },
  },
];
