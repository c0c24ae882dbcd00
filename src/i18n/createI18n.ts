import { createInstance, type i18n as I18n } from 'i18next';
import { isolateText } from './bidi';
import { createFormatter } from './formatter';
import { FALLBACK_LANGUAGE, isLanguageCode, LANGUAGES } from './languages';
import type { Locale } from './locale';
import { RESOURCES } from './resources';

export type { I18n };

/** Takes effect before it returns, because every resource is bundled. */
export function applyLocale(i18n: I18n, locale: Locale): void {
  // The built-in `number` format knows the language but not the region.
  const { formatAmount } = createFormatter(locale);
  i18n.services.formatter?.add('number', formatAmount);
  void i18n.changeLanguage(locale.language);
}

function isRtlLanguage(code: string): boolean {
  return isLanguageCode(code) && LANGUAGES[code].direction === 'rtl';
}

/** Returns an instance that is ready to translate. */
export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  void i18n.init({
    resources: RESOURCES,
    lng: locale.language,
    fallbackLng: FALLBACK_LANGUAGE,
    initAsync: false,
    interpolation: {
      // Replaces the default HTML escaping of every interpolated value.
      escape: value =>
        isRtlLanguage(i18n.language) ? isolateText(value) : value,
      skipOnVariables: true,
    },
  });
  applyLocale(i18n, locale);
  return i18n;
}
