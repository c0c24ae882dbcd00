/** Why a field is invalid. Each code has a message under `errors.field`. */
export type FieldError =
  | 'nameRequired'
  | 'counterNameTooLong'
  | 'categoryNameTooLong'
  | 'suffixTooLong'
  | 'amountRequired'
  | 'notANumber'
  | 'tooManyDecimals'
  | 'tooLarge'
  | 'notPositive'
  | 'negative'
  | 'zero'
  | 'negativeMin'
  | 'maxNotAboveMin'
  | 'belowMin'
  | 'aboveMax'
  | 'minAboveValue'
  | 'maxBelowValue';
