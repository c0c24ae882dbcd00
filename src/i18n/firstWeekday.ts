import type { Weekday } from '../domain/localDay';

const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;
const SUNDAY = 7;

/** CLDR's `weekData/firstDay`, because Hermes has no `Intl.Locale`. */
const REGIONS_BY_FIRST_WEEKDAY = [
  { weekday: FRIDAY, regions: 'MV' },
  { weekday: SATURDAY, regions: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
  {
    weekday: SUNDAY,
    regions:
      'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE ' +
      'KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT ' +
      'TW UM US VE VI WS YE ZA ZW',
  },
];

/** `region` is an upper-case ISO 3166 or UN M.49 code. */
export function getFirstWeekday(region: string): Weekday {
  const entry = REGIONS_BY_FIRST_WEEKDAY.find(({ regions }) =>
    regions.split(' ').includes(region),
  );
  return entry?.weekday ?? MONDAY;
}
