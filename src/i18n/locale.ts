import type { Weekday } from '../domain/localDay';
import type { Device, LayoutDirection } from '../services/Device';
import { getFirstWeekday } from './firstWeekday';
import {
  FALLBACK_LANGUAGE,
  isLanguageCode,
  LANGUAGE_CODES,
  type LanguageCode,
  LANGUAGES,
} from './languages';

export interface Locale {
  /** Selects the strings. */
  language: LanguageCode;
  /** BCP 47 tag with a region, such as `de-AT`. Selects the formats. */
  tag: string;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
  direction: LayoutDirection;
}

/** Matches on the language subtag alone, so `pt-PT` finds `pt-BR`. */
function findLanguage(tag: string): LanguageCode | undefined {
  const [languageSubtag] = tag.split('-');
  return LANGUAGE_CODES.find(code => code.split('-')[0] === languageSubtag);
}

function findRegion(tag: string): string | undefined {
  return tag.split('-').find(subtag => /^([A-Z]{2}|\d{3})$/.test(subtag));
}

/**
 * `languageSetting` is a language code; any other value follows the phone.
 * The phone's region and hour cycle apply unless the setting names a language
 * that the phone does not list.
 */
export function resolveLocale(
  languageSetting: string,
  device: Pick<Device, 'getLocaleTags' | 'uses24HourClock'>,
): Locale {
  const deviceTags = device.getLocaleTags();
  const isExplicit = isLanguageCode(languageSetting);
  const code = isExplicit
    ? languageSetting
    : (deviceTags.map(findLanguage).find(Boolean) ?? FALLBACK_LANGUAGE);
  const language = LANGUAGES[code];

  const matchingTag = deviceTags.find(tag => findLanguage(tag) === code);
  const deviceTag = isExplicit ? matchingTag : (matchingTag ?? deviceTags[0]);
  const region = findRegion(deviceTag ?? '') ?? language.defaultRegion;
  const followsDevice = !isExplicit || matchingTag !== undefined;

  return {
    language: code,
    tag: `${language.baseTag}-${region}`,
    firstWeekday: getFirstWeekday(region),
    uses24HourClock: followsDevice
      ? device.uses24HourClock()
      : language.uses24HourClock,
    direction: language.direction,
  };
}
