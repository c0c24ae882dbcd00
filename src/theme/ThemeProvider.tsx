import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
} from 'react';
import { type CounterScheme, createCounterScheme } from './counterScheme';
import type { Theme, ThemeColors } from './resolveTheme';

const ThemeContext = createContext<Theme | null>(null);

interface Props {
  /** Memoise it: every themed component re-renders when it changes. */
  theme: Theme;
  children: ReactNode;
}

export function ThemeProvider({ theme, children }: Props): ReactElement {
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (theme === null) {
    throw new Error('useTheme requires a ThemeProvider');
  }
  return theme;
}

/** The name of a theme colour, or a colour such as one of a `CounterScheme`. */
export type Color = keyof ThemeColors | (string & {});

export function useColor(color: Color): string {
  const { colors } = useTheme();
  return color in colors ? colors[color as keyof ThemeColors] : color;
}

export function useCounterScheme(color: string): CounterScheme {
  const theme = useTheme();
  return useMemo(() => createCounterScheme(color, theme), [color, theme]);
}
