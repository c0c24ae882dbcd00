import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAmount } from '../domain/parseAmount';
import { RejectionError } from '../domain/RejectionError';
import { useFormatter, useLocale } from '../i18n/LocaleProvider';

interface AmountFormOptions {
  initialAmount: number;
  isZeroAllowed: boolean;
}

interface AmountForm {
  /** For `AmountField`. */
  fieldProps: {
    value: string;
    error: string | null;
    onChangeText: (text: string) => void;
  };
  /** Undefined while the text does not parse. */
  amount: number | undefined;
  isEdited: boolean;
  /**
   * Calls `saveAmount` with a valid amount, unless an earlier call succeeded.
   * Invalid text and a value outside the counter's bounds become the field's
   * error; any other failure is rethrown.
   */
  submitAmount: (
    saveAmount: (amount: number) => Promise<void>,
  ) => Promise<void>;
}

/** The state of a form that changes a counter's value by one typed amount. */
export function useAmountForm({
  initialAmount,
  isZeroAllowed,
}: AmountFormOptions): AmountForm {
  const { t } = useTranslation();
  const { formatAmount, formatAmountInput } = useFormatter();
  const [initialText] = useState(() => formatAmountInput(initialAmount));
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  // The form stays pressable during its closing animation.
  const isSavedRef = useRef(false);
  const parsed = parseAmount(text, useLocale().tag);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  async function submitAmount(
    saveAmount: (amount: number) => Promise<void>,
  ): Promise<void> {
    if (isSavedRef.current) {
      return;
    }
    if (parsed.error || (parsed.amount === 0 && !isZeroAllowed)) {
      setError(t(`errors.field.${parsed.error ?? 'zero'}`));
      return;
    }
    try {
      setError(null);
      await saveAmount(parsed.amount);
      isSavedRef.current = true;
    } catch (failure) {
      if (
        !(failure instanceof RejectionError) ||
        (failure.reason !== 'belowMin' && failure.reason !== 'aboveMax')
      ) {
        throw failure;
      }
      const bound = formatAmount(failure.bound ?? 0);
      setError(t(`errors.rejection.${failure.reason}`, { bound }));
    }
  }

  return {
    fieldProps: { value: text, error, onChangeText: changeText },
    amount: parsed.amount,
    isEdited: text !== initialText,
    submitAmount,
  };
}
