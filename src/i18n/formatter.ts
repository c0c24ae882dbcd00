import { INTL_OPTIONS } from '../domain/intlOptions';
import {
  addDays,
  type LocalDay,
  type LocalTime,
  type Weekday,
} from '../domain/localDay';
import { removeDirectionMarks } from '../domain/text';
import { joinRightToLeft } from './bidi';
import { LANGUAGES } from './languages';
import type { Locale } from './locale';

/** The examples are for `en-GB`. */
const DAY_FORMATS = {
  /** 8 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Fri 8 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Fri, 8 Jan 2027 */
  mediumWithYear: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  },
  /** Friday 8 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Friday, 8 January 2027 */
  longWithYear: {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  },
} as const;

const MONTH_FORMATS = {
  /** J */
  narrow: { month: 'narrow' },
  /** Jan */
  short: { month: 'short' },
  /** Jan 2027 */
  shortWithYear: { month: 'short', year: 'numeric' },
  /** January */
  long: { month: 'long' },
  /** January 2027 */
  longWithYear: { month: 'long', year: 'numeric' },
} as const;

const TIME_FORMATS = {
  h12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  h23: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} as const;

const REFERENCE_MONDAY: LocalDay = '2024-01-01';

type DayFormat = keyof typeof DAY_FORMATS;
export type MonthFormat = keyof typeof MONTH_FORMATS;
type WeekdayFormat = 'long' | 'short' | 'narrow';

export interface Formatter {
  /** `1,240.5`: grouped, at most 2 decimals, never `-0`. */
  formatAmount: (amount: number) => string;
  /** `1240.5`: ungrouped, as the initial text of a field. */
  formatAmountInput: (amount: number) => string;
  /** `+40`, `−3` or `0`. */
  formatSignedAmount: (amount: number) => string;
  /** `5 kg`, or `5` when `unit` is empty. */
  formatAmountWithUnit: (amount: number, unit: string) => string;
  /** `+5 kg` for an `amountText` of `+5`. */
  appendUnit: (amountText: string, unit: string) => string;
  /** `18%` for a `fraction` of 0.18. */
  formatPercent: (fraction: number) => string;
  /** `+18%`, `−50%` or `0%`. */
  formatSignedPercent: (fraction: number) => string;
  /** `18:42` or `6:42 pm`. */
  formatTime: (time: LocalTime) => string;
  formatDay: (day: LocalDay, format: DayFormat) => string;
  /** Names the month that contains `day`. */
  formatMonth: (day: LocalDay, format: MonthFormat) => string;
  formatWeekday: (weekday: Weekday, format: WeekdayFormat) => string;
  /** `Mon, Wed, Fri`. */
  formatList: (items: readonly string[]) => string;
}

/** Rounds ties away from zero. `Intl` rounds them differently on Android and iOS. */
function roundToHundredths(value: number): number {
  // Adding 0 turns -0 into 0.
  return (Math.sign(value) * Math.round(Math.abs(value) * 100)) / 100 + 0;
}

/** Replaces the hyphen of `Intl` with U+2212, which has the width and height of `+`. */
function formatNumber(numberFormat: Intl.NumberFormat, value: number): string {
  return numberFormat.format(roundToHundredths(value)).replace('-', '−');
}

/** Hermes has no `signDisplay` on iOS; `+` takes the position of the minus. */
function formatSigned(numberFormat: Intl.NumberFormat, value: number): string {
  return roundToHundredths(value) > 0
    ? formatNumber(numberFormat, -value).replace('−', '+')
    : formatNumber(numberFormat, value);
}

export function createFormatter(locale: Locale): Formatter {
  const { tag, language, uses24HourClock, direction } = locale;
  const amountFormat = new Intl.NumberFormat(tag, {
    ...INTL_OPTIONS,
    maximumFractionDigits: 2,
  });
  const inputFormat = new Intl.NumberFormat(tag, {
    ...INTL_OPTIONS,
    maximumFractionDigits: 2,
    useGrouping: false,
  });
  const percentFormat = new Intl.NumberFormat(tag, {
    ...INTL_OPTIONS,
    style: 'percent',
  });
  // Constructing a DateTimeFormat costs far more than using one.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();

  function formatDate(
    options: Intl.DateTimeFormatOptions,
    day: LocalDay,
    time: LocalTime = '00:00',
  ): string {
    const cacheKey = JSON.stringify(options);
    const dateFormat =
      dateFormats.get(cacheKey) ??
      new Intl.DateTimeFormat(`${tag}-u-ca-gregory`, {
        ...INTL_OPTIONS,
        ...options,
        timeZone: 'UTC',
      });
    dateFormats.set(cacheKey, dateFormat);
    return dateFormat.format(Date.parse(`${day}T${time}:00Z`));
  }

  function formatAmount(amount: number): string {
    return formatNumber(amountFormat, amount);
  }

  function appendUnit(amountText: string, unit: string): string {
    if (unit === '') {
      return amountText;
    }
    return direction === 'rtl'
      ? joinRightToLeft([amountText, unit])
      : `${amountText} ${unit}`;
  }

  return {
    formatAmount,
    formatAmountInput: amount =>
      removeDirectionMarks(inputFormat.format(roundToHundredths(amount))),
    formatSignedAmount: amount => formatSigned(amountFormat, amount),
    formatAmountWithUnit: (amount, unit) =>
      appendUnit(formatAmount(amount), unit),
    appendUnit,
    formatPercent: fraction =>
      percentFormat.format(roundToHundredths(fraction)),
    formatSignedPercent: fraction => formatSigned(percentFormat, fraction),
    formatTime: time =>
      formatDate(
        TIME_FORMATS[uses24HourClock ? 'h23' : 'h12'],
        REFERENCE_MONDAY,
        time,
      ),
    formatDay: (day, format) => formatDate(DAY_FORMATS[format], day),
    formatMonth: (day, format) => formatDate(MONTH_FORMATS[format], day),
    formatWeekday: (weekday, format) =>
      formatDate({ weekday: format }, addDays(REFERENCE_MONDAY, weekday - 1)),
    formatList: items => items.join(LANGUAGES[language].listSeparator),
  };
}
