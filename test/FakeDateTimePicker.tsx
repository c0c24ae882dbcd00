import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../src/services/DateTimePicker';

const TEST_ID = 'date-time-picker';

/** Closes after a selection, as Android's dialog does. */
export function FakeDateTimePicker({
  value,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      testID={TEST_ID}
      value={value}
      onChangeText={selection => {
        onChange(selection);
        onClose();
      }}
    />
  );
}

/** Selects `value`, `YYYY-MM-DD` or `HH:mm`, in the open picker. */
export async function pickDateTime(value: string): Promise<void> {
  await fireEvent.changeText(await screen.findByTestId(TEST_ID), value);
}
