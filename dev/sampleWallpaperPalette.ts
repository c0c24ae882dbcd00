import type { WallpaperPalette } from '../src/services/Device';

/** Tonal scales like those that Android derives from a green wallpaper. */
export const SAMPLE_WALLPAPER_PALETTE: WallpaperPalette = {
  accent: {
    0: '#FFFFFF',
    10: '#F6FFF1',
    50: '#C7FFC6',
    100: '#B7F1B9',
    200: '#9CD49F',
    300: '#81B886',
    400: '#679D6D',
    500: '#4E8256',
    600: '#36693E',
    700: '#1D5129',
    800: '#003914',
    900: '#002109',
    1000: '#000000',
  },
  neutral: {
    0: '#FFFFFF',
    10: '#FCFDF7',
    50: '#F0F1EC',
    100: '#E2E3DD',
    200: '#C6C7C2',
    300: '#AAACA7',
    400: '#90918D',
    500: '#757773',
    600: '#5D5F5B',
    700: '#454744',
    800: '#2E312E',
    900: '#1A1C19',
    1000: '#000000',
  },
};
