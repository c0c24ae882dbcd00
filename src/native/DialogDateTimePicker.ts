import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '../i18n/LocaleProvider';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { nativeClock } from './clock';
import { logError } from './logError';
import { formatPickedDate, getPickerDates } from './pickerDates';

/**
 * The Android `DateTimePicker`. The library's own component resets the user's
 * selection whenever a callback prop changes, so this one opens the dialog once.
 */
export function DialogDateTimePicker(props: DateTimePickerProps): null {
  const { mode, onChange, onClose } = props;
  const { uses24HourClock } = useLocale();

  const handleClose = useEffectEvent((pickedDate?: Date): void => {
    if (pickedDate) {
      onChange(formatPickedDate(nativeClock, mode, pickedDate));
    }
    onClose();
  });

  const openDialog = useEffectEvent((): void => {
    DateTimePickerAndroid.open({
      ...getPickerDates(nativeClock, props),
      mode,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(),
      onError: error => {
        logError(error);
        handleClose();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return (): void => {
      DateTimePickerAndroid.dismiss(mode).catch(logError);
    };
  }, [mode]);

  return null;
}
