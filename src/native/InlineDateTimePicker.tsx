import SystemDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../i18n/LocaleProvider';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { useTheme } from '../theme/ThemeProvider';
import { nativeClock } from './clock';
import { formatPickedDate, getPickerDates } from './pickerDates';

/** The iOS `DateTimePicker`. */
export function InlineDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, onChange } = props;
  const { isDark, colors } = useTheme();
  const { tag, uses24HourClock } = useLocale();
  // An explicit NSLocale ignores the phone's 24-hour setting unless it has `hours`.
  const localeIdentifier = `${tag}@hours=${uses24HourClock ? 'h23' : 'h12'}`;

  return (
    <SystemDateTimePicker
      {...getPickerDates(nativeClock, props)}
      mode={mode}
      // The only display for which the library supports `locale`.
      display="spinner"
      locale={localeIdentifier}
      themeVariant={isDark ? 'dark' : 'light'}
      textColor={colors.text}
      accessibilityLabel={label}
      onValueChange={(_event, date) =>
        onChange(formatPickedDate(nativeClock, mode, date))
      }
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', maxWidth: '100%' },
});
