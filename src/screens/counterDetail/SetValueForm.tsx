import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/AmountField';
import { Button } from '../../components/Button';
import { useDialogAutoFocus } from '../../components/dialog/useDialogAutoFocus';
import { useDialogDiscardGuard } from '../../components/dialog/useDialogDiscardGuard';
import { showToast } from '../../components/Toast';
import type { CounterSummary } from '../../domain/counterSummary';
import { useAmountForm } from '../../hooks/useAmountForm';
import type { RunAction } from '../../hooks/useRunAction';
import { useFormatter } from '../../i18n/LocaleProvider';
import { setCounterValue } from '../../state/counting';

interface Props {
  summary: CounterSummary;
  /** The screen's `useExclusiveAction`, because a dialog is outside the navigator. */
  runAction: RunAction;
  onSaved: () => void;
}

export function SetValueForm({
  summary,
  runAction,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatAmountWithUnit } = useFormatter();
  const { id, min, max, suffix } = summary.counter;
  const form = useAmountForm({
    initialAmount: summary.value,
    isZeroAllowed: true,
  });
  const inputRef = useDialogAutoFocus();
  useDialogDiscardGuard(form.isEdited);

  function describeBounds(): string | undefined {
    const bounds = { min: formatAmount(min ?? 0), max: formatAmount(max ?? 0) };
    if (min === null) {
      return max === null ? undefined : t('detail.setValue.atMost', bounds);
    }
    return max === null
      ? t('detail.setValue.atLeast', bounds)
      : t('detail.setValue.range', bounds);
  }

  function saveValue(): void {
    void runAction(store =>
      form.submitAmount(async amount => {
        await setCounterValue(store, id, amount);
        const value = formatAmountWithUnit(amount, suffix);
        showToast({
          kind: 'success',
          message: t('detail.setValue.done', { value }),
        });
        onSaved();
      }),
    );
  }

  return (
    <>
      <AmountField
        {...form.fieldProps}
        label={t('detail.setValue.label')}
        hint={describeBounds()}
        unit={suffix}
        hasSignToggle={min === null}
        ref={inputRef}
        selectTextOnFocus
        onSubmitEditing={saveValue}
      />
      <Button label={t('common.save')} onPress={saveValue} />
    </>
  );
}
