import fc from 'fast-check';
import { parseAmount } from '../../domain/parseAmount';

it.each([
  ['4.6', 'en-US', 4.6],
  ['4,6', 'en-US', 4.6],
  ['4.6', 'de-DE', 4.6],
  ['4,6', 'de-DE', 4.6],
  ['  12 ', 'en-US', 12],
  ['.5', 'en-US', 0.5],
  ['5.', 'en-US', 5],
  ['+5', 'en-US', 5],
  ['-2.25', 'en-US', -2.25],
  ['−2', 'en-US', -2],
  ['-0', 'en-US', 0],
  ['1,000', 'en-US', 1000],
  ['1.000', 'de-DE', 1000],
  ['1.000', 'es-ES', 1000],
  ['1,234,567.89', 'en-US', 1234567.89],
  ['1.234.567,89', 'de-DE', 1234567.89],
  ['1 234,5', 'fr-FR', 1234.5],
  ['1’234.5', 'de-CH', 1234.5],
  ['12,34,567', 'en-IN', 1234567],
  ['٤٫٦', 'ar-EG', 4.6],
  ['٤٫٦', 'ar-AE', 4.6],
  ['١٬٠٠٠', 'ar-EG', 1000],
  ['１２．５', 'ja-JP', 12.5],
  ['999999999.99', 'en-US', 999999999.99],
])('parses "%s" in %s as %d', (text, localeTag, amount) => {
  expect(parseAmount(text, localeTag)).toEqual({ amount });
});

it.each([
  ['', 'en-US', 'amountRequired'],
  ['  ', 'en-US', 'amountRequired'],
  ['1.000', 'en-US', 'tooManyDecimals'],
  ['1,000', 'de-DE', 'tooManyDecimals'],
  ['1,000', 'fr-FR', 'tooManyDecimals'],
  ['0,500', 'en-US', 'tooManyDecimals'],
  ['١٫٠٠٠', 'de-DE', 'tooManyDecimals'],
  ['1000000000', 'en-US', 'tooLarge'],
  ['-1000000000', 'en-US', 'tooLarge'],
  ['abc', 'en-US', 'notANumber'],
  ['-', 'en-US', 'notANumber'],
  ['1e3', 'en-US', 'notANumber'],
  ['0x10', 'en-US', 'notANumber'],
  ['1.2.3', 'en-US', 'notANumber'],
  ['1 2', 'en-US', 'notANumber'],
  ['2²', 'en-US', 'notANumber'],
])('rejects "%s" in %s with %s', (text, localeTag, error) => {
  expect(parseAmount(text, localeTag)).toEqual({ error });
});

it('parses every amount as its locale formats it', () => {
  const localeTags = fc.constantFrom(
    'en-US',
    'en-IN',
    'de-DE',
    'de-CH',
    'es-ES',
    'fr-FR',
    'pt-BR',
    'ru-RU',
    'ar-EG',
    'ar-MA',
  );
  const amounts = fc
    .integer({ min: -99_999_999_999, max: 99_999_999_999 })
    .map(hundredths => hundredths / 100);

  fc.assert(
    fc.property(localeTags, amounts, (localeTag, amount) => {
      const text = new Intl.NumberFormat(localeTag).format(amount);

      expect(parseAmount(text, localeTag)).toEqual({ amount });
    }),
    { seed: 1, numRuns: 500 },
  );
});
