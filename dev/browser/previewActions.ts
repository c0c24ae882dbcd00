import type { NotificationPermission } from '../../src/services/Notifier';
import { refreshApp } from '../../src/state/lifecycle';
import type { FakeNotifier, FakeTrigger } from '../../test/fakeNotifier';
import type { DevAction, DevContext } from '../DevAction';
import { DEV_ACTIONS } from '../devActions';

export interface PreviewContext extends DevContext {
  notifier: FakeNotifier;
}

export type PreviewAction = DevAction<PreviewContext>;

function createPermissionAction(
  label: string,
  permission: NotificationPermission,
): PreviewAction {
  return {
    group: 'Notification permission',
    label,
    async run({ store, notifier }) {
      notifier.permission = permission;
      await refreshApp(store);
    },
    isActive: ({ notifier }) => notifier.permission === permission,
  };
}

function createTriggerAction(
  label: string,
  pressNotification: (
    notifier: FakeNotifier,
    trigger: FakeTrigger,
  ) => Promise<void>,
): PreviewAction {
  return {
    group: 'Fire the next reminder',
    label,
    async run({ notifier }) {
      if (notifier.getTriggers().length === 0) {
        alert('No reminder is scheduled.');
        return;
      }
      await pressNotification(notifier, notifier.fireTrigger());
    },
  };
}

/** Adds the actions of the fake notifier, which a phone does not use. */
export const PREVIEW_ACTIONS = {
  ...DEV_ACTIONS,
  grantNotifications: createPermissionAction('Granted', 'granted'),
  denyNotifications: createPermissionAction('Denied', 'denied'),
  pressNextReminder: createTriggerAction('Open it', (notifier, trigger) =>
    notifier.pressNotification(trigger),
  ),
  stepFromNextReminder: createTriggerAction(
    'Press its +1',
    (notifier, trigger) => notifier.pressStepAction(trigger),
  ),
  failSchedule: {
    group: 'Failure',
    label: 'Scheduling',
    run({ notifier }) {
      notifier.shouldFailSchedule = !notifier.shouldFailSchedule;
    },
    isActive: ({ notifier }) => notifier.shouldFailSchedule,
  },
} satisfies Record<string, PreviewAction>;

export type DevActionId = keyof typeof PREVIEW_ACTIONS;

declare global {
  interface Window {
    /** For Playwright, whose phone-sized window has no dev panel. */
    runDevAction(actionId: DevActionId): Promise<void>;
  }
}
