import { act, screen } from '@testing-library/react-native';
import { buildCounter } from '../../../test/factories';
import { pickDateTime } from '../../../test/FakeDateTimePicker';
import { renderApp } from '../../../test/renderApp';

it('check 8: a weekly reminder schedules two repeating notifications that open its counter', async () => {
  const { user, notifier } = await renderApp({
    counters: [buildCounter({ name: 'Tea' }), buildCounter({ name: 'Water' })],
  });
  await user.press(screen.getByRole('button', { name: 'Water' }));
  await user.press(await screen.findByRole('button', { name: 'Add reminder' }));

  await user.press(screen.getByRole('radio', { name: 'Weekly' }));
  await user.press(screen.getByRole('checkbox', { name: 'Monday' }));
  await user.press(screen.getByRole('checkbox', { name: 'Wednesday' }));
  await user.press(screen.getByRole('button', { name: 'Time' }));
  await pickDateTime('08:00');
  await user.press(screen.getByRole('button', { name: 'Save reminder' }));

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

  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(
    screen.queryByRole('heading', { name: 'Water' }),
  ).not.toBeOnTheScreen();
  await act(() => notifier.pressNotification(notifier.fireTrigger()));

  expect(
    await screen.findByRole('heading', { name: 'Water' }),
  ).toBeOnTheScreen();
});

it('check 9: with permission denied, a reminder is stored disabled and the settings banner shows', async () => {
  const { user, store, notifier } = await renderApp({
    counters: [buildCounter()],
    beforeLaunch(services) {
      services.notifier.permission = 'undetermined';
      services.notifier.promptAnswer = 'denied';
    },
  });
  await user.press(screen.getByRole('button', { name: 'Water' }));
  await user.press(await screen.findByRole('button', { name: 'Add reminder' }));

  await user.press(screen.getByRole('button', { name: 'Save reminder' }));

  expect(
    await screen.findByRole('switch', { name: /^Reminder at/ }),
  ).not.toBeChecked();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
  expect(store.getState().reminders).toMatchObject([{ enabled: false }]);
  expect(notifier.getTriggers()).toEqual([]);
});
