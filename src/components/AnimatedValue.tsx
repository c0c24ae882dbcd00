import { type ReactElement, useState } from 'react';
import { useFormatter } from '../i18n/LocaleProvider';
import { FittedNumber, type FittedNumberProps } from './FittedNumber';
import { ValueTransition } from './ValueTransition';

interface Props extends Omit<FittedNumberProps, 'text'> {
  value: number;
}

/** A `FittedNumber` that slides up when `value` increases and down when it decreases. */
export function AnimatedValue({ value, ...numberProps }: Props): ReactElement {
  const { formatAmount } = useFormatter();
  const [change, setChange] = useState({ from: value, to: value });
  if (change.to !== value) {
    setChange({ from: change.to, to: value });
  }

  const text = formatAmount(value);
  if (change.from === change.to) {
    return <FittedNumber {...numberProps} text={text} />;
  }
  return (
    <FittedNumber
      {...numberProps}
      text={text}
      renderNumber={numberStyle => (
        // The key restarts the transition, so fast taps never queue.
        <ValueTransition
          key={value}
          text={text}
          previousText={formatAmount(change.from)}
          isIncrease={value > change.from}
          numberStyle={numberStyle}
        />
      )}
    />
  );
}
