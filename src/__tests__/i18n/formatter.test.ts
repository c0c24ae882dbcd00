import { createFakeDevice } from '../../../test/fakeDevice';
import { parseAmount } from '../../domain/parseAmount';
import { createFormatter } from '../../i18n/formatter';
import { LANGUAGE_CODES } from '../../i18n/languages';
import { resolveLocale } from '../../i18n/locale';

function buildFormatter(tag = 'en-GB', is24HourClock = true) {
  const device = createFakeDevice({ localeTags: [tag], is24HourClock });
  return createFormatter(resolveLocale('system', device));
}

describe('numbers', () => {
  it.each([
    ['en-GB', '1,234,567.89'],
    ['de-DE', '1.234.567,89'],
    ['en-IN', '12,34,567.89'],
    ['ar-EG', '١٬٢٣٤٬٥٦٧٫٨٩'],
  ])('formats an amount in %s as %s', (tag, expectedText) => {
    expect(buildFormatter(tag).formatAmount(1234567.89)).toBe(expectedText);
  });

  it.each([
    [0.1 + 0.2, '0.3'],
    [39 / 7, '5.57'],
    [0.125, '0.13'],
    [-0.125, '−0.13'],
  ])('rounds %d to %s', (amount, expectedText) => {
    expect(buildFormatter().formatAmount(amount)).toBe(expectedText);
  });

  it.each([-0, -0.001, 0.3 - 0.1 - 0.2])(
    'shows %d as 0, with no sign',
    amount => {
      expect(buildFormatter().formatAmount(amount)).toBe('0');
    },
  );

  it.each([
    [1270, '+1,270'],
    [-2.5, '−2.5'],
    [0.001, '0'],
  ])('signs %d as %s', (amount, expectedText) => {
    expect(buildFormatter().formatSignedAmount(amount)).toBe(expectedText);
  });

  it.each([
    ['kg', '5 kg'],
    ['', '5'],
  ])('joins the unit "%s" as "%s"', (unit, expectedText) => {
    expect(buildFormatter().formatAmountWithUnit(5, unit)).toBe(expectedText);
  });

  it('isolates an amount and its unit, and orders them right-to-left in Arabic', () => {
    expect(buildFormatter('ar-MA').formatAmountWithUnit(-5, '°C')).toBe(
      '\u200F\u2068\u200E−5\u2069\u00A0\u2068°C\u2069',
    );
  });

  it('formats a fraction as a whole percentage', () => {
    expect(buildFormatter().formatPercent(0.184)).toBe('18%');
  });

  it.each([
    [0.5, '+50%'],
    [-0.5, '−50%'],
    [-0.001, '0%'],
  ])('signs the fraction %d as %s', (fraction, expectedText) => {
    expect(buildFormatter().formatSignedPercent(fraction)).toBe(expectedText);
  });

  it.each(LANGUAGE_CODES)(
    'writes field text in %s that parses to the same amount',
    language => {
      const locale = resolveLocale(language, createFakeDevice());

      const text = createFormatter(locale).formatAmountInput(-12345.6);

      expect(parseAmount(text, locale.tag)).toEqual({ amount: -12345.6 });
    },
  );
});

describe('dates and times', () => {
  it.each([
    ['short', '8 Jan'],
    ['shortWithYear', '8 Jan 2027'],
    ['medium', 'Fri 8 Jan'],
    ['long', 'Friday 8 January'],
  ] as const)('formats a %s day as %s', (format, expectedText) => {
    expect(buildFormatter().formatDay('2027-01-08', format)).toBe(expectedText);
  });

  it('orders the parts of a day by region', () => {
    expect(buildFormatter('en-US').formatDay('2027-01-08', 'long')).toBe(
      'Friday, January 8',
    );
  });

  it('uses the Gregorian calendar in every region', () => {
    expect(buildFormatter('ar-SA').formatMonth('2027-01-08', 'long')).toBe(
      'يناير',
    );
  });

  it('names weekday 1 Monday and weekday 7 Sunday', () => {
    const { formatWeekday } = buildFormatter('de-DE');

    expect([formatWeekday(1, 'long'), formatWeekday(7, 'long')]).toEqual([
      'Montag',
      'Sonntag',
    ]);
  });

  it('starts the day at 00 on a 24-hour clock', () => {
    expect(buildFormatter('en-US', true).formatTime('00:05')).toBe('00:05');
  });

  it('starts the day at 12 on a 12-hour clock', () => {
    expect(buildFormatter('en-GB', false).formatTime('00:05')).toMatch(
      /^12:05\sam$/,
    );
  });
});

describe('lists', () => {
  it.each([
    ['en-GB', 'a, b'],
    ['ja-JP', 'a、b'],
  ])('joins items in %s as %s', (tag, expectedText) => {
    expect(buildFormatter(tag).formatList(['a', 'b'])).toBe(expectedText);
  });
});
