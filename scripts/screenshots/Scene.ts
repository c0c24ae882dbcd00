import type { Page } from '@playwright/test';
import type { DevActionId } from '../../dev/browser/previewActions';
import type { PreviewOptions } from '../../dev/browser/previewOptions';
import type { I18n } from '../../src/i18n/createI18n';

export interface SceneContext {
  page: Page;
  /** Translates into the screenshot's language. Find every control through it. */
  t: I18n['t'];
  /** Presses the last visible control with exactly this name. `role` defaults to `button`. */
  pressControl: (
    name: string | RegExp,
    role?: Parameters<Page['getByRole']>[0],
  ) => Promise<void>;
  /** Replaces the text of the field with exactly this label. */
  fillField: (label: string, text: string) => Promise<void>;
  runDevAction: (actionId: DevActionId) => Promise<void>;
}

/** One screen, dialog or state. Each file in scripts/scenes exports an array, `scenes`. */
export interface Scene {
  /** Unique, in kebab case, and starting with the feature: `home-empty`. */
  name: string;
  /** `scenario` defaults to `demo`, and `now` to a fixed time. */
  options?: PreviewOptions;
  /** Viewport height, to show a whole scrolling screen. */
  height?: number;
  /** Leads from Home to the state to capture. */
  runSteps?: (context: SceneContext) => Promise<void>;
}
