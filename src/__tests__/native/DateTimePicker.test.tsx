import { nativeModules, setSystemTimeZone } from '../../../test/nativeModules';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { createI18n } from '../../i18n/createI18n';
import { resolveLocale } from '../../i18n/locale';
import { LocaleProvider } from '../../i18n/LocaleProvider';
import { nativeDevice } from '../../native/device';
import { DialogDateTimePicker } from '../../native/DialogDateTimePicker';
import { InlineDateTimePicker } from '../../native/InlineDateTimePicker';
import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { resolveTheme } from '../../theme/resolveTheme';
import { ThemeProvider } from '../../theme/ThemeProvider';

const { RNCDatePicker, RNCTimePicker } = nativeModules;
const locale = resolveLocale('system', nativeDevice);
const i18n = createI18n(locale);
const theme = resolveTheme(DEFAULT_SETTINGS, 'dark', null);

function Providers({ children }: { children: ReactNode }) {
  return (
    <LocaleProvider i18n={i18n} locale={locale}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </LocaleProvider>
  );
}

async function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const Picker =
    Platform.OS === 'ios' ? InlineDateTimePicker : DialogDateTimePicker;
  const props: DateTimePickerProps = {
    mode: 'date',
    label: 'When',
    value: '2027-01-09',
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  await render(<Picker {...props} />, { wrapper: Providers });
  return props;
}

// UTC+13 in January and UTC+12 in July, whatever the zone of `Date` is.
beforeEach(() => setSystemTimeZone('Pacific/Auckland'));

if (Platform.OS === 'ios') {
  it('shows the day and its bounds in the system time zone', async () => {
    await renderPicker({ minimumDay: '2027-01-08', maximumDay: '2027-07-10' });

    expect(screen.getByLabelText('When').props).toMatchObject({
      date: Date.parse('2027-01-09T12:00+13:00'),
      minimumDate: Date.parse('2027-01-08T12:00+13:00'),
      maximumDate: Date.parse('2027-07-10T12:00+12:00'),
    });
  });

  it.each([
    ['date', '2027-01-09', '2027-01-11'],
    ['time', '08:00', '00:30'],
  ] as const)(
    'reports the picked %s in the system time zone',
    async (mode, value, expected) => {
      const { onChange } = await renderPicker({ mode, value });

      await fireEvent(screen.getByLabelText('When'), 'change', {
        nativeEvent: { timestamp: Date.parse('2027-01-11T00:30+13:00') },
      });

      expect(onChange).toHaveBeenCalledWith(expected);
    },
  );

  it("follows the app's theme, locale and hour cycle", async () => {
    await renderPicker();

    expect(screen.getByLabelText('When').props).toMatchObject({
      themeVariant: 'dark',
      locale: 'en-GB@hours=h23',
    });
  });
}

if (Platform.OS === 'android') {
  it('opens the dialog at the time in the system time zone', async () => {
    await renderPicker({ mode: 'time', value: '02:30' });

    expect(RNCTimePicker.open).toHaveBeenCalledWith(
      expect.objectContaining({
        value: Date.parse('2024-07-01T02:30+12:00'),
        is24Hour: true,
      }),
    );
  });

  it('reports the confirmed day in the system time zone and closes', async () => {
    RNCDatePicker.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: Date.parse('2027-01-11T12:00+13:00'),
    });

    const { onChange, onClose } = await renderPicker();

    expect(onChange).toHaveBeenCalledWith('2027-01-11');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes with no change when the dialog is dismissed', async () => {
    RNCDatePicker.open.mockResolvedValue({ action: 'dismissedAction' });

    const { onChange, onClose } = await renderPicker();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when the parent re-renders', async () => {
    const props = await renderPicker();

    await screen.rerender(
      <DialogDateTimePicker {...props} onChange={jest.fn()} />,
    );

    expect(RNCDatePicker.open).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', async () => {
    await renderPicker();

    await screen.unmount();

    expect(RNCDatePicker.dismiss).toHaveBeenCalledTimes(1);
  });
}
