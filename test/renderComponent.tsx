import { render, type RenderResult } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { DialogProvider } from '../src/components/dialog/DialogProvider';
import { ToastHost } from '../src/components/Toast';
import { DEFAULT_SETTINGS } from '../src/domain/settings';
import { createI18n } from '../src/i18n/createI18n';
import { resolveLocale } from '../src/i18n/locale';
import { LocaleProvider } from '../src/i18n/LocaleProvider';
import { resolveTheme } from '../src/theme/resolveTheme';
import { ThemeProvider } from '../src/theme/ThemeProvider';
import { createFakeDevice } from './fakeDevice';

const locale = resolveLocale('en', createFakeDevice());
const i18n = createI18n(locale);
const theme = resolveTheme(DEFAULT_SETTINGS, 'light', null);

function Providers({ children }: PropsWithChildren): ReactElement {
  return (
    <LocaleProvider i18n={i18n} locale={locale}>
      <ThemeProvider theme={theme}>
        <DialogProvider>{children}</DialogProvider>
        <ToastHost />
      </ThemeProvider>
    </LocaleProvider>
  );
}

/** Renders a shared control in English and the light theme, with no state store. */
export function renderComponent(element: ReactElement): Promise<RenderResult> {
  return render(element, { wrapper: Providers });
}
