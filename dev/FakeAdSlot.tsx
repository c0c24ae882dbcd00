import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { create } from 'zustand';
import { ProBanner } from '../src/components/ProBanner';
import type { AdSlot, AdSlotProps } from '../src/services/AdSlot';
import { useTheme } from '../src/theme/ThemeProvider';
import {
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  TYPOGRAPHY,
} from '../src/theme/tokens';

/** `release` shows the banner of release builds. */
export type AdMode = 'placeholder' | 'release' | 'failure';

export interface FakeAds {
  AdSlot: AdSlot;
  getMode(): AdMode;
  setMode(mode: AdMode): void;
}

function PlaceholderAd({ onUpgradePress }: AdSlotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onUpgradePress}
      style={[styles.placeholder, { borderColor: colors.track }]}
    >
      <Text style={[TYPOGRAPHY.caption, { color: colors.textMuted }]}>
        Ad placeholder
      </Text>
    </Pressable>
  );
}

function FailedAd({ onError }: AdSlotProps): null {
  useEffect(() => {
    onError();
  }, [onError]);
  return null;
}

const AD_COMPONENTS: Record<AdMode, AdSlot> = {
  placeholder: PlaceholderAd,
  release: ProBanner,
  failure: FailedAd,
};

export function createFakeAds(initialMode: AdMode = 'placeholder'): FakeAds {
  const useMode = create<AdMode>(() => initialMode);

  function FakeAdSlot(props: AdSlotProps): ReactElement {
    const Ad = AD_COMPONENTS[useMode()];
    return <Ad {...props} />;
  }

  return {
    AdSlot: FakeAdSlot,
    getMode: useMode.getState,
    setMode: mode => useMode.setState(mode),
  };
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: SPACING.large,
    marginVertical: SPACING.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    borderStyle: 'dashed',
    borderWidth: 1,
  },
});
