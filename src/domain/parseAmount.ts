import { MAX_AMOUNT, roundAmount } from './amount';
import type { FieldError } from './fieldError';
import { INTL_OPTIONS } from './intlOptions';
import { removeDirectionMarks } from './text';

type ParsedAmount =
  | { amount: number; error?: undefined }
  | { amount?: undefined; error: FieldError };

const MINUS_SIGNS = /[\u2212\u2013]/g;
const DECIMAL_COMMAS = /[,\u066b]/;

/** Arabic and Persian keypads type these whatever digits the locale formats with. */
const KEYPAD_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';

/** Group separators that no locale uses as a decimal separator. */
const UNAMBIGUOUS_GROUP_SEPARATORS = /[\s'\u2019\u066c]/g;

/** Groups of 3 digits, or of 2 before the last as in India, separated by spaces. */
const GROUPED_NUMBER =
  /^[+-]?[1-9]\d{0,2}(( \d{3})*|( \d{2})*) \d{3}([.,\u066b]\d*)?$/;
const PLAIN_NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)$/;

const numberFormatsByTag = new Map<string, Intl.NumberFormat>();

/** Cached, because on Android each construction lists every available locale. */
function getNumberFormat(localeTag: string): Intl.NumberFormat {
  const numberFormat =
    numberFormatsByTag.get(localeTag) ??
    new Intl.NumberFormat(localeTag, INTL_OPTIONS);
  numberFormatsByTag.set(localeTag, numberFormat);
  return numberFormat;
}

function convertToAsciiDigits(
  text: string,
  numberFormat: Intl.NumberFormat,
): string {
  const localeDigits = Array.from({ length: 10 }, (_, digit) =>
    numberFormat.format(digit),
  );
  const digits = [...localeDigits, ...KEYPAD_DIGITS];
  return Array.from(text, character => {
    const index = digits.indexOf(character);
    return index === -1 ? character : String(index % 10);
  }).join('');
}

/** Returns `text` unchanged unless it is a correctly grouped number. */
function removeGrouping(text: string, numberFormat: Intl.NumberFormat): string {
  const groupSeparator =
    /[.,]/.exec(numberFormat.format(1_000_000))?.[0] ?? ' ';
  const spacedText = text
    .replaceAll(groupSeparator, ' ')
    .replace(UNAMBIGUOUS_GROUP_SEPARATORS, ' ');
  return GROUPED_NUMBER.test(spacedText)
    ? spacedText.replaceAll(' ', '')
    : text;
}

/**
 * Parses a typed amount. Both `.` and `,` are decimal separators, except where
 * one groups the digits the way `localeTag` does: `1,000` is 1000 in English
 * and has too many decimals in German.
 */
export function parseAmount(text: string, localeTag: string): ParsedAmount {
  const numberFormat = getNumberFormat(localeTag);
  const asciiText = convertToAsciiDigits(
    removeDirectionMarks(text),
    numberFormat,
  )
    // Full-width forms only: NFKC would also turn 2² into 22.
    .replace(/[\uff01-\uff5e]/g, character => character.normalize('NFKC'))
    .replace(MINUS_SIGNS, '-')
    .trim();
  if (asciiText === '') {
    return { error: 'amountRequired' };
  }

  const numberText = removeGrouping(asciiText, numberFormat).replace(
    DECIMAL_COMMAS,
    '.',
  );
  if (!PLAIN_NUMBER.test(numberText)) {
    return { error: 'notANumber' };
  }
  if (/\.\d{3}/.test(numberText)) {
    return { error: 'tooManyDecimals' };
  }
  const amount = Number(numberText);
  return Math.abs(amount) > MAX_AMOUNT
    ? { error: 'tooLarge' }
    : { amount: roundAmount(amount) };
}
