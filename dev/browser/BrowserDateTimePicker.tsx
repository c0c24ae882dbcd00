import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';
import { useTheme } from '../../src/theme/ThemeProvider';
import { FONTS, RADII, SPACING } from '../../src/theme/tokens';

/** The browser's own date or time field, inline like the iOS picker. */
export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDay,
  maximumDay,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      autoFocus
      required
      defaultValue={value}
      min={minimumDay}
      max={maximumDay ?? '9999-12-31'}
      onChange={({ target }) => {
        // A phone's picker cannot select an incomplete or out-of-range value.
        if (target.validity.valid) {
          onChange(target.value);
        }
      }}
      style={{
        marginBlock: SPACING.small,
        padding: SPACING.large,
        border: 0,
        borderRadius: RADII.field,
        background: colors.surfaceRaised,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `20px ${FONTS.semiBold}`,
      }}
    />
  );
}
