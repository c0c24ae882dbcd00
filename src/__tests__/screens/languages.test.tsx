import { screen, waitFor } from '@testing-library/react-native';
import { buildCounter, buildReminder } from '../../../test/factories';
import {
  fillField,
  pressButton,
  selectOption,
} from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import type { Counter } from '../../domain/counter';
import { isolateText } from '../../i18n/bidi';
import { readCounters } from '../../storage/counterRepository';

async function selectLanguage(nativeName: string) {
  await pressButton('Settings');
  await pressButton('Language');
  await selectOption(nativeName);
}

function renderInArabic(overrides: Partial<Counter>) {
  return renderApp({
    device: { localeTags: ['ar-EG'], layoutDirection: 'rtl' },
    counters: [buildCounter(overrides)],
  });
}

describe('a change of language', () => {
  it('translates the open screen at once', async () => {
    await renderApp();

    await selectLanguage('Deutsch');

    expect(
      await screen.findByRole('heading', { name: 'Sprache' }),
    ).toBeOnTheScreen();
  });

  it('writes Arabic right to left before the restart', async () => {
    await renderApp();

    await selectLanguage('العربية');

    expect(await screen.findByRole('heading', { name: /Fivebar/ })).toHaveStyle(
      {
        writingDirection: 'rtl',
      },
    );
  });

  it('translates the cards that Home has already rendered', async () => {
    await renderApp({ counters: [buildCounter()] });

    await selectLanguage('Русский');
    await pressButton('Назад');
    await pressButton('Назад');

    expect(await screen.findByText('Записей пока нет')).toBeOnTheScreen();
  });

  it('translates a notification that is already scheduled', async () => {
    const counter = buildCounter();
    const { notifier } = await renderApp({
      counters: [counter],
      reminders: [buildReminder({ counterId: counter.id, kind: 'daily' })],
    });

    await selectLanguage('Español');

    await waitFor(() =>
      expect(notifier.getTriggers()).toMatchObject([
        { body: 'Hora de contar: Water' },
      ]),
    );
  });
});

describe('German', () => {
  const device = { localeTags: ['de-DE'] };

  it('groups with points and has a decimal comma', async () => {
    await renderApp({
      device,
      counters: [buildCounter({ value: 1234567.89 })],
    });

    expect(screen.getByText('1.234.567,89')).toBeOnTheScreen();
  });

  it('reads a typed 4,6 as 4.6', async () => {
    const { database } = await renderApp({ device });

    await pressButton('Zähler erstellen');
    await fillField('Name', 'Laufen');
    await fillField('Startwert', '4,6');
    await pressButton('Speichern');

    expect(await readCounters(database)).toMatchObject([{ value: 4.6 }]);
  });

  it('gives a counter from a template a German name and unit', async () => {
    const { database } = await renderApp({ device });

    await pressButton('Mit „Wasser“ beginnen');
    await pressButton('Speichern');

    expect(await readCounters(database)).toMatchObject([
      { name: 'Wasser', suffix: 'Gläser' },
    ]);
  });
});

describe('Arabic', () => {
  it('decreases the value with the minus button', async () => {
    await renderInArabic({ value: 5 });

    await pressButton(`إنقاص ${isolateText('Water')}`);

    expect(await screen.findByText('٤')).toBeOnTheScreen();
  });

  it('increases the value with the plus button', async () => {
    await renderInArabic({ value: 5 });

    await pressButton(`زيادة ${isolateText('Water')}`);

    expect(await screen.findByText('٦')).toBeOnTheScreen();
  });

  it('draws the value in bold', async () => {
    await renderInArabic({ value: 5 });

    expect(screen.getByText('٥')).toHaveStyle({ fontWeight: '700' });
  });

  it('isolates a Latin name, so that its symbols keep their order', async () => {
    await renderInArabic({ name: 'C++' });

    expect(screen.getByText('\u2068C++\u2069')).toBeOnTheScreen();
  });

  it('leaves an Arabic name as it is', async () => {
    await renderInArabic({ name: 'الماء' });

    expect(screen.getByText('الماء')).toBeOnTheScreen();
  });
});
