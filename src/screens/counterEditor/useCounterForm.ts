import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';
import type { Counter, CounterFields } from '../../domain/counter';
import {
  type CounterFormValues,
  createFormValues,
  parseCounterForm,
  type ParsedCounterForm,
  type TextFieldName,
} from '../../domain/counterForm';
import type { FieldError } from '../../domain/fieldError';
import { useAppState } from '../../hooks/useStateStore';
import { useFormatter, useLocale } from '../../i18n/LocaleProvider';

/** More typing cannot fix these, so they show at once. The others wait for Save. */
const IMMEDIATE_ERRORS: FieldError[] = [
  'counterNameTooLong',
  'suffixTooLong',
  'tooManyDecimals',
  'tooLarge',
  'negativeMin',
];

interface TextBinding {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export interface CounterForm extends ParsedCounterForm {
  values: CounterFormValues;
  changedFields: Partial<CounterFields>;
  isEdited: boolean;
  changeValues: (changes: Partial<CounterFormValues>) => void;
  /** The props that connect a `TextField` or `AmountField` to the form. */
  bindText: (fieldName: TextFieldName) => TextBinding;
  showAllErrors: () => void;
}

function getChangedFields(
  initialFields: CounterFields,
  fields: CounterFields,
): Partial<CounterFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([fieldName, value]) =>
        !shallow(value, initialFields[fieldName as keyof CounterFields]),
    ),
  );
}

/** `counter` is undefined for a new counter. */
export function useCounterForm(
  initialFields: CounterFields,
  counter: Counter | undefined,
): CounterForm {
  const { t } = useTranslation();
  const { tag: localeTag, firstWeekday } = useLocale();
  const { formatAmountInput } = useFormatter();
  const today = useAppState(state => state.today);
  const initialValues = createFormValues(initialFields, formatAmountInput);
  const [values, setValues] = useState(initialValues);
  const [areAllErrorsShown, setAreAllErrorsShown] = useState(false);
  const parsedForm = parseCounterForm(values, {
    localeTag,
    counter,
    today,
    firstWeekday,
  });

  function changeValues(changes: Partial<CounterFormValues>): void {
    setValues(currentValues => ({ ...currentValues, ...changes }));
  }

  function bindText(fieldName: TextFieldName): TextBinding {
    const error = parsedForm.errors[fieldName];
    const isErrorShown =
      error !== undefined &&
      (areAllErrorsShown || IMMEDIATE_ERRORS.includes(error));
    return {
      value: values[fieldName],
      error: isErrorShown ? t(`errors.field.${error}`) : undefined,
      onChangeText: text => changeValues({ [fieldName]: text }),
    };
  }

  return {
    ...parsedForm,
    values,
    changedFields: getChangedFields(initialFields, parsedForm.fields),
    isEdited: !shallow(values, initialValues),
    changeValues,
    bindText,
    showAllErrors: () => setAreAllErrorsShown(true),
  };
}
