import * as v from 'valibot';
import { buildCounterFields } from '../../../test/factories';
import {
  counterFieldsSchema,
  validateCounterFields,
} from '../../domain/counterSchema';

it('trims the name', () => {
  const fields = buildCounterFields({ name: '  Tea ' });

  expect(v.parse(counterFieldsSchema, fields).name).toBe('Tea');
});

it('counts the length of a name in code points', () => {
  const fields = buildCounterFields({ name: '👍'.repeat(40) });

  expect(validateCounterFields(fields, null)).toEqual({});
});

it('accepts a limit of 0', () => {
  const fields = buildCounterFields({
    goal: { kind: 'atMost', amount: 0, period: 'day' },
  });

  expect(validateCounterFields(fields, null)).toEqual({});
});

it.each([
  [{ name: '  ' }, { name: 'nameRequired' }],
  [{ name: 'a'.repeat(41) }, { name: 'counterNameTooLong' }],
  [{ suffix: 'a'.repeat(11) }, { suffix: 'suffixTooLong' }],
  [{ step: 0 }, { step: 'notPositive' }],
  [{ step: 0.125 }, { step: 'tooManyDecimals' }],
  [{ startValue: 1e9 }, { startValue: 'tooLarge' }],
  [{ min: -1 }, { min: 'negativeMin' }],
  [{ min: 0, max: 0 }, { max: 'maxNotAboveMin' }],
  [{ min: 1 }, { startValue: 'belowMin' }],
  [{ startValue: 11, max: 10 }, { startValue: 'aboveMax' }],
  [
    { goal: { kind: 'atLeast', amount: 0, period: 'day' } },
    { goal: 'notPositive' },
  ],
  [
    { goal: { kind: 'atMost', amount: -1, period: 'day' } },
    { goal: 'negative' },
  ],
])('rejects %j with %j', (overrides, expected) => {
  expect(validateCounterFields(buildCounterFields(overrides), null)).toEqual(
    expected,
  );
});

it('rejects a max below the current value', () => {
  expect(validateCounterFields(buildCounterFields({ max: 10 }), 12)).toEqual({
    max: 'maxBelowValue',
  });
});

it('rejects a min above the current value', () => {
  expect(validateCounterFields(buildCounterFields({ min: 0 }), -1)).toEqual({
    min: 'minAboveValue',
  });
});
