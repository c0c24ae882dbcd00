import type { createFakeNotifier } from '../../test/fakeNotifier';
import type { DevAction, DevContext } from '../DevAction';
import { DEV_ACTIONS } from '../devActions';

export interface PreviewContext extends DevContext {
  notifier: ReturnType<typeof createFakeNotifier>;
}

/** Adds the actions of the fake notifier, which a phone does not use. */
export const PREVIEW_ACTIONS = {
  ...DEV_ACTIONS,
} satisfies Record<string, DevAction<PreviewContext>>;

export type DevActionId = keyof typeof PREVIEW_ACTIONS;

declare global {
  interface Window {
    /** For Playwright, whose phone-sized window has no dev panel. */
    runDevAction(actionId: DevActionId): Promise<void>;
  }
}
