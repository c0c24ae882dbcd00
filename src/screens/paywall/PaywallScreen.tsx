import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppState } from '../../hooks/useStateStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectIsPro } from '../../state/selectors';
import { SPACING } from '../../theme/tokens';
import { BenefitList } from './BenefitList';
import { PurchaseControls } from './PurchaseControls';

/** At font scale 1. In a shorter window the logo would push the benefits out of view. */
const MIN_HEIGHT_FOR_LOGO = 700;

export function PaywallScreen({
  navigation,
  route,
}: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const isPro = useAppState(selectIsPro);
  const { height, fontScale } = useWindowDimensions();
  const isLogoVisible = height / fontScale >= MIN_HEIGHT_FOR_LOGO;
  const closeScreen = (): void => navigation.goBack();
  useAnnouncement(isPro ? t('pro.successTitle') : null);

  return (
    <Screen
      onClose={closeScreen}
      footer={
        isPro ? (
          <Button label={t('common.done')} onPress={closeScreen} />
        ) : (
          <PurchaseControls />
        )
      }
    >
      <View style={styles.heading}>
        {isLogoVisible && <Logo size={84} />}
        <View>
          <AppText role="heading" variant="title" isCentered>
            {t(isPro ? 'pro.successTitle' : 'pro.title')}
          </AppText>
          {!isPro && route.params?.isAtCounterLimit && (
            <AppText color="textMuted" isCentered>
              {t('pro.atCounterLimit')}
            </AppText>
          )}
          <AppText color="textMuted" isCentered>
            {t(isPro ? 'pro.successMessage' : 'pro.tagline')}
          </AppText>
        </View>
      </View>
      <BenefitList isUnlocked={isPro} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: SPACING.medium,
    paddingBottom: SPACING.medium,
  },
});
