import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useMemo,
} from 'react';
import { type CounterScheme, createCounterScheme } from './counterScheme';
import type { Theme } from './resolveTheme';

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

export function useCounterScheme(color: string): CounterScheme {
  const theme = useTheme();
  return useMemo(() => createCounterScheme(color, theme), [color, theme]);
}
