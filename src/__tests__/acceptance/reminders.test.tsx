import { act, screen, userEvent } from '@testing-library/react-native';
import { buildCounter } from '../../../test/factories';
import { pickDateTime } from '../../../test/FakeDateTimePicker';
import {
  getButton,
  pressButton,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

it('check 8: a weekly reminder schedules two repeating notifications that open its counter', async () => {
  const { notifier } = await renderApp({
    counters: [buildCounter({ name: 'Tea' }), buildCounter({ name: 'Water' })],
  });
  await pressButton('Water');
  await pressButton('Add reminder');

  await selectOption('Weekly');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Wednesday' }));
  await pressButton('Time');
  await pickDateTime('08:00');
  await pressButton('Save reminder');

  expect(await screen.findByText('Mon, Wed')).toBeOnTheScreen();
  expect(notifier.getTriggers()).toMatchObject([
    {
      schedule: { kind: 'weekly' },
      timestamp: Date.parse('2027-01-11T08:00Z'),
    },
    {
      schedule: { kind: 'weekly' },
      timestamp: Date.parse('2027-01-13T08:00Z'),
    },
  ]);

  await pressButton('Back');
  expect(
    screen.queryByRole('heading', { name: 'Water' }),
  ).not.toBeOnTheScreen();
  await act(() => notifier.pressNotification(notifier.fireTrigger()));

  expect(
    await screen.findByRole('heading', { name: 'Water' }),
  ).toBeOnTheScreen();
});

it('check 9: with permission denied, a reminder is stored disabled and the settings banner shows', async () => {
  const { store, notifier } = await renderApp({
    counters: [buildCounter()],
    beforeLaunch(services) {
      services.notifier.permission = 'undetermined';
      services.notifier.promptAnswer = 'denied';
    },
  });
  await pressButton('Water');
  await pressButton('Add reminder');

  await pressButton('Save reminder');

  expect(
    await screen.findByRole('switch', { name: /^Reminder at/ }),
  ).not.toBeChecked();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(getButton('Open settings')).toBeOnTheScreen();
  expect(store.getState().reminders).toMatchObject([{ enabled: false }]);
  expect(notifier.getTriggers()).toEqual([]);
});
