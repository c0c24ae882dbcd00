import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type {
  DateTimePicker,
  DateTimePickerProps,
} from '../services/DateTimePicker';
import { SPACING } from '../theme/tokens';
import { Row } from './Row';

interface Props extends Omit<DateTimePickerProps, 'onClose'> {
  Picker: DateTimePicker;
  /** `value` in the user's language. */
  valueText: string;
}

/** A row of a `RowGroup` that opens the platform's date or time picker. */
export function DateTimeRow({
  Picker,
  valueText,
  ...pickerProps
}: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={pickerProps.mode === 'date' ? Calendar : Clock}
        title={pickerProps.label}
        value={valueText}
        hasChevron
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
      />
      {isOpen && (
        <View style={styles.picker}>
          <Picker {...pickerProps} onClose={() => setIsOpen(false)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.small },
});
