import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import type { LayoutDirection } from '../services/Device';
import type { I18n } from './createI18n';
import { createFormatter, type Formatter } from './formatter';
import type { Locale } from './locale';

interface LocaleContextValue {
  locale: Locale;
  formatter: Formatter;
  layoutDirection: LayoutDirection;
}

const LocaleContext = createContext<LocaleContextValue | null>(null);

interface Props {
  /** The caller keeps it in step with `locale`, through `applyLocale`. */
  i18n: I18n;
  locale: Locale;
  /** Differs from `locale.direction` between a language change and a restart. */
  layoutDirection?: LayoutDirection;
  children: ReactNode;
}

export function LocaleProvider({
  i18n,
  locale,
  layoutDirection = locale.direction,
  children,
}: Props): ReactElement {
  const value = useMemo(
    () => ({ locale, formatter: createFormatter(locale), layoutDirection }),
    [locale, layoutDirection],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={value}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

function useLocaleContext(): LocaleContextValue {
  const value = use(LocaleContext);
  if (value === null) {
    throw new Error('useLocale and useFormatter require a LocaleProvider');
  }
  return value;
}

export function useLocale(): Locale {
  return useLocaleContext().locale;
}

export function useFormatter(): Formatter {
  return useLocaleContext().formatter;
}

/** The direction that the screen is laid out in now. */
export function useLayoutDirection(): LayoutDirection {
  return useLocaleContext().layoutDirection;
}
