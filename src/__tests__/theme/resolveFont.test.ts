import { resolveFont } from '../../theme/resolveFont';
import { FONTS } from '../../theme/tokens';

const BOLD_STYLE = { fontFamily: FONTS.bold, fontSize: 36 };

it.each(['−1,240.5', 'Zähler', 'Счётчики'])('keeps Inter for "%s"', text => {
  expect(resolveFont(BOLD_STYLE, text)).toEqual(BOLD_STYLE);
});

it.each(['١٬٢٤٠', 'العدّادات', 'カウンター', '计数器'])(
  'selects the bold system font for "%s"',
  text => {
    expect(resolveFont(BOLD_STYLE, text)).toEqual({
      fontFamily: undefined,
      fontWeight: '700',
      fontSize: 36,
    });
  },
);
