import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme/tokens';

/** The padding that keeps content clear of the status bar and a cutout at either side. */
export function useTopAndSidePadding(): ViewStyle {
  const { top, left, right } = useSafeAreaInsets();
  return { paddingTop: top, paddingHorizontal: Math.max(left, right) };
}

/** The padding that keeps content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.small, SPACING.large);
}
