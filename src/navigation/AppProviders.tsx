import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useAppState, useStateStore } from '../hooks/useStateStore';
import { LocaleProvider } from '../i18n/LocaleProvider';
import { resolveTheme } from '../theme/resolveTheme';
import { ThemeProvider } from '../theme/ThemeProvider';

interface Props {
  children: ReactNode;
}

/** Provides the theme and locale, and reveals `children` once the stored settings apply. */
export function AppProviders({ children }: Props): ReactElement {
  const { i18n, services } = useStateStore();
  const isLoading = useAppState(state => state.status === 'loading');
  const locale = useAppState(state => state.locale);
  const settings = useAppState(state => state.settings);
  const wallpaperPalette = useAppState(state => state.wallpaperPalette);
  const colorScheme = useColorScheme();
  const theme = useMemo(
    () => resolveTheme(settings, colorScheme, wallpaperPalette),
    [settings, colorScheme, wallpaperPalette],
  );

  useEffect(() => {
    if (!isLoading) {
      services.device.hideLaunchScreen();
    }
  }, [isLoading, services]);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.colors.background }]}
    >
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={theme}>
          <LocaleProvider
            i18n={i18n}
            locale={locale}
            layoutDirection={services.device.getLayoutDirection()}
          >
            {children}
          </LocaleProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
