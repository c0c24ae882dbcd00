import type { LayoutDirection } from '../services/Device';

export type LanguageCode =
  'en' | 'de' | 'es' | 'fr' | 'it' | 'pt-BR' | 'ru' | 'ja' | 'zh-Hans' | 'ar';

export interface Language {
  /** The language's name in that language. */
  nativeName: string;
  /** BCP 47 tag without a region. */
  baseTag: string;
  /** Region and hour cycle for a phone that does not list this language. */
  defaultRegion: string;
  uses24HourClock: boolean;
  direction: LayoutDirection;
  listSeparator: string;
}

/** The value of `Settings.language` that follows the phone. */
export const SYSTEM_LANGUAGE = 'system';

export const FALLBACK_LANGUAGE: LanguageCode = 'en';

const DEFAULTS = {
  uses24HourClock: true,
  direction: 'ltr',
  listSeparator: ', ',
} as const;

export const LANGUAGES: Record<LanguageCode, Language> = {
  en: {
    ...DEFAULTS,
    nativeName: 'English',
    baseTag: 'en',
    defaultRegion: 'GB',
  },
  de: {
    ...DEFAULTS,
    nativeName: 'Deutsch',
    baseTag: 'de',
    defaultRegion: 'DE',
  },
  es: {
    ...DEFAULTS,
    nativeName: 'Español',
    baseTag: 'es',
    defaultRegion: 'ES',
  },
  fr: {
    ...DEFAULTS,
    nativeName: 'Français',
    baseTag: 'fr',
    defaultRegion: 'FR',
  },
  it: {
    ...DEFAULTS,
    nativeName: 'Italiano',
    baseTag: 'it',
    defaultRegion: 'IT',
  },
  'pt-BR': {
    ...DEFAULTS,
    nativeName: 'Português (Brasil)',
    baseTag: 'pt',
    defaultRegion: 'BR',
  },
  ru: {
    ...DEFAULTS,
    nativeName: 'Русский',
    baseTag: 'ru',
    defaultRegion: 'RU',
  },
  ja: {
    ...DEFAULTS,
    nativeName: '日本語',
    baseTag: 'ja',
    defaultRegion: 'JP',
    listSeparator: '、',
  },
  'zh-Hans': {
    ...DEFAULTS,
    nativeName: '简体中文',
    baseTag: 'zh-Hans',
    defaultRegion: 'CN',
    listSeparator: '、',
  },
  ar: {
    nativeName: 'العربية',
    baseTag: 'ar',
    defaultRegion: 'EG',
    uses24HourClock: false,
    direction: 'rtl',
    listSeparator: '، ',
  },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

export function isLanguageCode(code: string): code is LanguageCode {
  return LANGUAGE_CODES.some(supportedCode => supportedCode === code);
}
