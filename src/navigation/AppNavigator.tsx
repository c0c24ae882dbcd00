import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { DialogProvider } from '../components/dialog/DialogProvider';
import { useServices } from '../hooks/useStateStore';
import { AddEntryScreen } from '../screens/addEntry/AddEntryScreen';
import { ArchiveScreen } from '../screens/archive/ArchiveScreen';
import { ExportScreen } from '../screens/backup/ExportScreen';
import { ImportScreen } from '../screens/backup/ImportScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { CounterDetailScreen } from '../screens/counterDetail/CounterDetailScreen';
import { CounterEditorScreen } from '../screens/counterEditor/CounterEditorScreen';
import { FullScreenCounterScreen } from '../screens/fullScreenCounter/FullScreenCounterScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { ReminderEditorScreen } from '../screens/reminderEditor/ReminderEditorScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { LanguageScreen } from '../screens/settings/LanguageScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../screens/statistics/StatisticsScreen';
import type { Routes } from './routes';
import { useNavigationTheme } from './useNavigationTheme';
import { useNotificationNavigation } from './useNotificationNavigation';

const Stack = createNativeStackNavigator<Routes>();

/** From iOS 26 a back swipe starts anywhere, which cancels a sliding tap or a chart drag. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/**
 * Every screen is a pushed card. A native modal would cover the toast and the
 * dialog host on iOS.
 */
export function AppNavigator(): ReactElement {
  const navigationRef = useNavigationContainerRef<Routes>();
  const [isReady, setIsReady] = useState(false);
  const theme = useNavigationTheme();
  const direction = useServices().device.getLayoutDirection();
  const animation = useReducedMotion() ? 'fade' : 'default';
  useNotificationNavigation(navigationRef, isReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      direction={direction}
      onReady={() => setIsReady(true)}
    >
      <DialogProvider>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="CounterEditor" component={CounterEditorScreen} />
          <Stack.Screen
            name="CounterDetail"
            component={CounterDetailScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="AddEntry" component={AddEntryScreen} />
          <Stack.Screen
            name="FullScreenCounter"
            component={FullScreenCounterScreen}
            // A tap that slides must not leave the screen.
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen
            name="ReminderEditor"
            component={ReminderEditorScreen}
          />
          <Stack.Screen
            name="Statistics"
            component={StatisticsScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="Archive" component={ArchiveScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Navigator>
      </DialogProvider>
    </NavigationContainer>
  );
}
