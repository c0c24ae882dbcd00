import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { TextField } from '../../components/TextField';
import { FieldColumn, FieldRow } from './FieldRow';
import type { CounterForm } from './useCounterForm';
import type { FormLayout } from './useFormLayout';

interface Props {
  form: CounterForm;
  layout: FormLayout;
}

/** The start value, the step and the unit. */
export function ValueFields({ form, layout }: Props): ReactElement {
  const { t } = useTranslation();
  const { startValue } = form.changedFields;
  const isValueKept =
    startValue !== undefined && startValue !== form.displayedValue;

  return (
    <FieldRow hint={isValueKept ? t('editor.startValueHint') : undefined}>
      <FieldColumn minWidth={124}>
        <AmountField
          {...form.bindText('startValue')}
          ref={layout.registerView('startValue')}
          label={t('editor.startValue')}
          hasSignToggle
          selectTextOnFocus
        />
      </FieldColumn>
      <FieldColumn minWidth={84}>
        <AmountField
          {...form.bindText('step')}
          ref={layout.registerView('step')}
          label={t('editor.step')}
          selectTextOnFocus
        />
      </FieldColumn>
      <FieldColumn minWidth={104}>
        <TextField
          {...form.bindText('suffix')}
          ref={layout.registerView('suffix')}
          label={t('editor.unit')}
          placeholder={t('common.none')}
          autoCapitalize="none"
          enterKeyHint="done"
        />
      </FieldColumn>
    </FieldRow>
  );
}
