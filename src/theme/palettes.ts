import type { WallpaperPalette } from '../services/Device';
import { BLACK, blendColors, WHITE } from './colorMath';

/** The colours that a theme is derived from. All are `#RRGGBB`. */
export interface Palette {
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  /** The track of a switch that is off, and the label of a disabled row. */
  track: string;
  text: string;
  textMuted: string;
  /** A fill. Text in the accent colour uses `link`. */
  primary: string;
  onPrimary: string;
  link: string;
  streak: string;
  danger: string;
  warning: string;
  success: string;
}

export const BRAND_COLORS = { blue: '#2266CC', amber: '#FFC25E' };

export const LIGHT_PALETTE: Palette = {
  background: '#F4F5F8',
  surface: WHITE,
  surfaceRaised: '#E9EBF0',
  border: '#DFE2E8',
  track: '#8E939E',
  text: '#14161A',
  textMuted: '#5A606C',
  primary: BRAND_COLORS.blue,
  onPrimary: WHITE,
  link: '#1F5FC0',
  streak: '#B04900',
  danger: '#C62828',
  warning: '#8A5A00',
  success: '#17753F',
};

export const DARK_PALETTE: Palette = {
  background: '#111111',
  surface: '#1C1C1E',
  surfaceRaised: '#2A2A2D',
  border: '#303034',
  track: '#5A5A60',
  text: '#F5F5F7',
  textMuted: '#A3A3AB',
  primary: BRAND_COLORS.blue,
  onPrimary: WHITE,
  link: '#7FB0FF',
  streak: '#FFA94D',
  danger: '#FF6666',
  warning: '#F7B936',
  success: '#3FCB85',
};

export const PURE_BLACK_OVERRIDES: Partial<Palette> = {
  background: BLACK,
  surface: '#0E0E10',
  surfaceRaised: '#1C1C1E',
  border: '#26262A',
};

/** Assigns tones to roles as Material 3 does. */
export function getWallpaperOverrides(
  { accent, neutral }: WallpaperPalette,
  isDark: boolean,
): Partial<Palette> {
  if (isDark) {
    return {
      background: blendColors(neutral[900], BLACK, 0.7),
      surface: blendColors(neutral[800], neutral[900], 0.2),
      surfaceRaised: neutral[800],
      border: blendColors(neutral[700], neutral[800], 0.3),
      track: neutral[600],
      text: neutral[50],
      textMuted: neutral[300],
      primary: accent[200],
      onPrimary: accent[900],
      link: accent[200],
    };
  }
  return {
    background: neutral[50],
    surface: neutral[10],
    surfaceRaised: neutral[100],
    border: blendColors(neutral[200], neutral[100], 0.3),
    track: neutral[400],
    text: neutral[900],
    textMuted: neutral[600],
    primary: accent[600],
    onPrimary: accent[0],
    link: accent[600],
  };
}
