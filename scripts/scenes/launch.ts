import type { Scene } from '../screenshots/Scene';

export const scenes: Scene[] = [
  {
    name: 'launch-database-failure',
    options: { scenario: undefined, actions: ['failDatabase'] },
    async runSteps({ t, pressControl }) {
      await pressControl(t('common.retry'));
    },
  },
  {
    name: 'launch-wallpaper-colors',
    options: { actions: ['toggleWallpaper'] },
  },
];
