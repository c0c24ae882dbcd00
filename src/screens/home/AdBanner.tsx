import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../../components/Divider';
import { useIsAdVisible } from '../../hooks/useIsAdVisible';
import { useStateStore } from '../../hooks/useStateStore';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';

/** The ad slot at the bottom edge of Home. While it shows, it covers the bottom inset. */
export function AdBanner(): ReactElement | null {
  const store = useStateStore();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAdVisible = useIsAdVisible();
  const { AdSlot } = store.services;

  if (!isAdVisible) {
    return null;
  }
  return (
    <View
      style={{ backgroundColor: colors.surface, paddingBottom: insets.bottom }}
    >
      <Divider />
      <View style={styles.slot}>
        <AdSlot
          onUpgradePress={() => navigation.navigate('Paywall')}
          onError={() => store.setState({ hasAdFailed: true })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
