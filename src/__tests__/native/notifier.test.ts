import {
  emitBackgroundEvent,
  emitForegroundEvent,
  notifyKit,
} from '../../../test/notifyKitModule';
import { Linking, Platform } from 'react-native';
import {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  type Notification,
} from 'react-native-notify-kit';
import { buildReminder } from '../../../test/factories';
import { createFakeClock, DEFAULT_NOW } from '../../../test/fakeClock';
import { flushPromises } from '../../../test/testStore';
import { createNativeNotifier } from '../../native/notifier';
import type { ReminderRequest, StepRequest } from '../../services/Notifier';

function createNotifier() {
  // The library compares a trigger's timestamp with `Date.now()`.
  jest.setSystemTime(Date.parse(DEFAULT_NOW));
  const clock = createFakeClock({ timeZone: 'Europe/Berlin' });
  return { clock, notifier: createNativeNotifier(clock) };
}

/** Schedules a reminder for 08:00 in Berlin, and returns what the compiled module received. */
async function scheduleReminder(overrides: Partial<ReminderRequest> = {}) {
  const { clock, notifier } = createNotifier();
  const ids = await notifier.schedule({
    ...buildReminder({ id: 'morning', counterId: 'water' }),
    title: 'Water',
    body: 'Drink up',
    stepActionTitle: '+1',
    occurrenceCount: 10,
    ...overrides,
  });
  const { calls } = notifyKit.createTriggerNotification.mock;
  return {
    clock,
    notifier,
    ids,
    notification: calls[0][0],
    triggers: calls.map(([, trigger]) => trigger),
  };
}

function buildExpectedTrigger(day: string, repeatFrequency: RepeatFrequency) {
  return {
    type: 0,
    timestamp: Date.parse(`${day}T07:00Z`),
    repeatFrequency,
    repeatInterval: repeatFrequency === RepeatFrequency.NONE ? undefined : 1,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}

/** Android advances the stored timestamp at each delivery. */
function setPendingAlarm(notification: Notification, day: string) {
  const trigger = buildExpectedTrigger(day, RepeatFrequency.DAILY);
  notifyKit.getTriggerNotifications.mockResolvedValue([
    { notification, trigger },
  ]);
}

function setAuthorizationStatus(authorizationStatus: AuthorizationStatus) {
  notifyKit.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

/** Delivers a daily reminder on 9 January and records the step requests. */
async function deliverReminder() {
  const { clock, notifier, notification } = await scheduleReminder();
  clock.setTime('2027-01-09T07:05Z');
  setPendingAlarm(notification, '2027-01-10');
  const requests: StepRequest[] = [];
  const handleOpen = jest.fn();
  notifier.onOpen(handleOpen);
  notifier.onStep(async request => {
    await flushPromises();
    requests.push(request);
  });
  const pressStepAction = async () => {
    await emitBackgroundEvent({
      type: EventType.ACTION_PRESS,
      detail: { notification, pressAction: { id: 'step' } },
    });
    if (Platform.OS === 'ios') {
      await flushPromises();
    }
  };
  return { clock, notification, requests, handleOpen, pressStepAction };
}

describe('schedule', () => {
  it('creates one dated trigger for a once reminder', async () => {
    const { ids, triggers } = await scheduleReminder({
      kind: 'once',
      date: '2027-02-01',
    });

    expect(ids).toEqual(['morning/2027-02-01/08:00']);
    expect(triggers).toEqual([
      buildExpectedTrigger('2027-02-01', RepeatFrequency.NONE),
    ]);
  });

  it('creates one repeating trigger for a daily reminder', async () => {
    const { ids, triggers } = await scheduleReminder({ kind: 'daily' });

    expect(ids).toEqual(['morning/daily/08:00']);
    expect(triggers).toEqual([
      buildExpectedTrigger('2027-01-09', RepeatFrequency.DAILY),
    ]);
  });

  it('creates one repeating trigger per weekday for a weekly reminder', async () => {
    const { ids, triggers } = await scheduleReminder({
      kind: 'weekly',
      weekdays: [1, 3],
    });

    expect(ids).toEqual(['morning/1/08:00', 'morning/3/08:00']);
    expect(triggers).toEqual([
      buildExpectedTrigger('2027-01-11', RepeatFrequency.WEEKLY),
      buildExpectedTrigger('2027-01-13', RepeatFrequency.WEEKLY),
    ]);
  });

  it('creates occurrenceCount dated triggers for a custom reminder', async () => {
    const { ids, triggers } = await scheduleReminder({
      kind: 'custom',
      date: '2027-01-08',
      intervalDays: 3,
      occurrenceCount: 2,
    });

    expect(ids).toEqual([
      'morning/2027-01-11/08:00',
      'morning/2027-01-14/08:00',
    ]);
    expect(triggers).toEqual([
      buildExpectedTrigger('2027-01-11', RepeatFrequency.NONE),
      buildExpectedTrigger('2027-01-14', RepeatFrequency.NONE),
    ]);
  });

  it('rejects when the library rejects a trigger', async () => {
    notifyKit.createTriggerNotification.mockRejectedValue(
      new Error('Alarm limit reached'),
    );

    await expect(scheduleReminder()).rejects.toThrow('Alarm limit reached');
  });

  it('adds no action when stepActionTitle is null', async () => {
    const { notification } = await scheduleReminder({ stepActionTitle: null });

    expect(notification).not.toHaveProperty('android.actions');
    expect(notification).not.toHaveProperty('ios.categoryId');
  });
});

describe('permission', () => {
  it.each([
    [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
    [AuthorizationStatus.DENIED, 'denied'],
    [AuthorizationStatus.AUTHORIZED, 'granted'],
    [AuthorizationStatus.PROVISIONAL, 'granted'],
  ])(
    'maps authorizationStatus %d to %s',
    async (status, expectedPermission) => {
      setAuthorizationStatus(status);

      expect(await createNotifier().notifier.getPermission()).toBe(
        expectedPermission,
      );
    },
  );

  it('reads the answer from the settings when the prompt rejects', async () => {
    const consoleError = jest
      .spyOn(console, 'error')
      .mockImplementation(() => {});
    setAuthorizationStatus(AuthorizationStatus.NOT_DETERMINED);
    notifyKit.requestPermission.mockImplementation(() => {
      setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
      return Promise.reject(new Error('Permission callback was replaced'));
    });

    const permission = await createNotifier().notifier.requestPermission();

    expect(permission).toBe('granted');
    consoleError.mockRestore();
  });
});

describe('a press on a notification', () => {
  const detail = {
    notification: { data: { counterId: 'water' } },
    pressAction: { id: 'default' },
  };

  it.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('opens the counter from the %s', async (_appState, emitEvent) => {
    const handleOpen = jest.fn();
    createNotifier().notifier.onOpen(handleOpen);

    await emitEvent({ type: EventType.PRESS, detail });

    expect(handleOpen.mock.calls).toEqual([['water']]);
  });

  it('opens the counter after a cold start, once the app subscribes', async () => {
    notifyKit.getInitialNotification.mockResolvedValue(detail);
    const { notifier } = createNotifier();
    await flushPromises();
    const handleOpen = jest.fn();

    notifier.onOpen(handleOpen);
    await flushPromises();

    expect(handleOpen.mock.calls).toEqual([['water']]);
  });

  it('is not inferred from a delivery', async () => {
    const handleOpen = jest.fn();
    createNotifier().notifier.onOpen(handleOpen);

    await emitForegroundEvent({ type: EventType.DELIVERED, detail });

    expect(handleOpen).not.toHaveBeenCalled();
  });
});

describe('the step action', () => {
  it('keeps its idempotencyKey until the next delivery, also past midnight', async () => {
    const { clock, requests, pressStepAction } = await deliverReminder();
    await pressStepAction();
    clock.setTime('2027-01-10T06:55Z');

    await pressStepAction();

    expect(requests[1]).toEqual({
      counterId: 'water',
      idempotencyKey: requests[0].idempotencyKey,
    });
  });

  it('has another idempotencyKey after the next delivery', async () => {
    const { clock, notification, requests, pressStepAction } =
      await deliverReminder();
    await pressStepAction();
    clock.advanceDays(1);
    setPendingAlarm(notification, '2027-01-11');

    await pressStepAction();

    expect(requests[1].idempotencyKey).not.toBe(requests[0].idempotencyKey);
  });

  it('is never taken from the initial notification', async () => {
    const { notification } = await scheduleReminder();
    notifyKit.getInitialNotification.mockResolvedValue({
      notification,
      pressAction: { id: 'step' },
    });
    const handleStep = jest.fn();

    createNotifier().notifier.onStep(handleStep);
    await flushPromises();

    expect(handleStep).not.toHaveBeenCalled();
  });
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    it('sends plain text with a sound and the category of its action', async () => {
      const { notification } = await scheduleReminder({
        title: 'Tea <3 & cake',
      });

      expect(notification).toMatchObject({
        title: 'Tea <3 & cake',
        body: 'Drink up',
        ios: { sound: 'default', threadId: 'water', categoryId: 'step/+1' },
      });
    });

    it('registers a foreground action for each title', async () => {
      await createNotifier().notifier.setLabels({
        channelName: 'Reminders',
        stepActionTitles: ['+1'],
      });

      expect(notifyKit.setNotificationCategories.mock.lastCall).toMatchObject([
        [
          {
            id: 'step/+1',
            actions: [{ id: 'step', title: '+1', foreground: true }],
          },
        ],
      ]);
    });

    it('opens the counter after the step action', async () => {
      const { handleOpen, pressStepAction } = await deliverReminder();

      await pressStepAction();

      expect(handleOpen.mock.calls).toEqual([['water']]);
    });

    it('cancels only the given triggers', async () => {
      await createNotifier().notifier.cancel(['morning/daily/08:00']);

      expect(notifyKit.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith([
        'morning/daily/08:00',
      ]);
    });

    it('opens the settings through Linking', async () => {
      await createNotifier().notifier.openSettings();

      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });
  });
}

if (Platform.OS === 'android') {
  describe('on Android', () => {
    it('sends the channel, the monochrome icon and an action that launches no activity', async () => {
      const { notification } = await scheduleReminder();

      expect(notification.android).toMatchObject({
        channelId: 'reminders',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default', launchActivity: 'default' },
      });
      expect(notification.android?.actions).toEqual([
        { title: '+1', pressAction: { id: 'step' } },
      ]);
    });

    it('escapes text that the library would parse as HTML', async () => {
      const { notification } = await scheduleReminder({
        title: 'Tea <3 & cake',
        body: '<b>',
      });

      expect(notification).toMatchObject({
        title: 'Tea &lt;3 &amp; cake',
        body: '&lt;b>',
      });
    });

    it('creates an audible channel with the localised name', async () => {
      await createNotifier().notifier.setLabels({
        channelName: 'Erinnerungen',
        stepActionTitles: [],
      });

      expect(notifyKit.createChannel.mock.lastCall).toMatchObject([
        {
          id: 'reminders',
          name: 'Erinnerungen',
          sound: 'default',
          importance: AndroidImportance.HIGH,
        },
      ]);
    });

    it('reports a blocked channel as denied', async () => {
      notifyKit.isChannelBlocked.mockResolvedValue(true);

      expect(await createNotifier().notifier.requestPermission()).toBe(
        'denied',
      );
    });

    it('ends the headless task only after the step is handled', async () => {
      const { requests, pressStepAction } = await deliverReminder();

      await pressStepAction();

      expect(requests).toHaveLength(1);
    });

    it('opens no counter after the step action', async () => {
      const { handleOpen, pressStepAction } = await deliverReminder();

      await pressStepAction();

      expect(handleOpen).not.toHaveBeenCalled();
    });

    it('distinguishes a delayed delivery from a press while it was due', async () => {
      const { clock, notification, requests, pressStepAction } =
        await deliverReminder();
      clock.setTime('2027-01-10T07:10Z');
      await pressStepAction();
      setPendingAlarm(notification, '2027-01-11');

      await pressStepAction();

      expect(requests[1].idempotencyKey).not.toBe(requests[0].idempotencyKey);
    });

    it('displays an overdue alarm as it was scheduled', async () => {
      const { clock, notifier, notification } = await scheduleReminder();
      setPendingAlarm(notification, '2027-01-09');
      clock.setTime('2027-01-09T07:20Z');

      await notifier.deliverOverdue(['morning']);

      expect(notifyKit.displayNotification.mock.calls).toEqual([
        [notification],
      ]);
    });

    it.each([
      ['is not due', '2027-01-09T06:59Z', 'morning'],
      ['is over a day old', '2027-01-10T07:01Z', 'morning'],
      ['belongs to another reminder', '2027-01-09T07:20Z', 'evening'],
    ])(
      'does not display an alarm that %s',
      async (_description, now, reminderId) => {
        const { clock, notifier, notification } = await scheduleReminder();
        setPendingAlarm(notification, '2027-01-09');
        clock.setTime(now);

        await notifier.deliverOverdue([reminderId]);

        expect(notifyKit.displayNotification).not.toHaveBeenCalled();
      },
    );

    it('cancels only the given triggers', async () => {
      const triggerNotificationType = 2;

      await createNotifier().notifier.cancel(['morning/daily/08:00']);

      expect(notifyKit.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
        ['morning/daily/08:00'],
        triggerNotificationType,
        null,
      );
    });

    it('opens the notification settings', async () => {
      await createNotifier().notifier.openSettings();

      expect(notifyKit.openNotificationSettings).toHaveBeenCalledTimes(1);
    });
  });
}
