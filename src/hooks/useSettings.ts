import type { Settings } from '../domain/settings';
import { updateSettings } from '../state/settings';
import { useRunAction } from './useRunAction';
import { useAppState } from './useStateStore';

interface SettingsControls {
  settings: Settings;
  /** A failed write shows a toast and leaves `settings` unchanged. */
  changeSettings: (edits: Partial<Settings>) => void;
}

export function useSettings(): SettingsControls {
  const settings = useAppState(state => state.settings);
  const runAction = useRunAction();
  return {
    settings,
    changeSettings: edits =>
      void runAction(store => updateSettings(store, edits)),
  };
}
