import EyeOff from 'lucide-react-native/icons/eye-off';
import Shapes from 'lucide-react-native/icons/shapes';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Type from 'lucide-react-native/icons/type';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useServices } from '../../hooks/useStateStore';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

const PRIVACY_TOPICS = [
  { name: 'storage', icon: Smartphone },
  { name: 'tracking', icon: EyeOff },
  { name: 'backup', icon: Upload },
] as const;

export function AboutScreen({
  navigation,
}: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const version = useServices().device.getAppVersion();

  return (
    <Screen
      title={t('settings.about.title')}
      onBack={() => navigation.goBack()}
    >
      <View style={styles.brand}>
        <Logo size={84} />
        <AppText variant="title" isCentered style={styles.appName}>
          {t('common.appName')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('settings.about.tagline')}
        </AppText>
        <AppText selectable variant="caption" color="textMuted" isCentered>
          {t('settings.about.version', { version })}
        </AppText>
      </View>
      <RowGroup label={t('settings.about.privacy')}>
        {PRIVACY_TOPICS.map(({ name, icon }) => (
          <Row
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`settings.about.${name}Title`)}
            subtitle={t(`settings.about.${name}Message`)}
            isTitleBold
            hasLargePadding
          />
        ))}
      </RowGroup>
      <RowGroup label={t('settings.about.credits')}>
        <Row
          icon={Type}
          title={t('settings.about.fontTitle')}
          subtitle={t('settings.about.fontLicense')}
        />
        <Row
          icon={Shapes}
          title={t('settings.about.iconsTitle')}
          subtitle={t('settings.about.iconsLicense')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingVertical: SPACING.medium,
  },
  appName: { marginTop: SPACING.small },
});
