import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { THEME_SETTINGS } from '../../domain/settings';
import { useSettings } from '../../hooks/useSettings';
import { useAppState } from '../../hooks/useStateStore';
import { isLanguageCode, LANGUAGES } from '../../i18n/languages';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDark } = useTheme();
  const { settings, changeSettings } = useSettings();
  const hasWallpaperColors = useAppState(
    state => state.wallpaperPalette !== null,
  );
  const languageName = isLanguageCode(settings.language)
    ? LANGUAGES[settings.language].nativeName
    : t('settings.systemLanguage');

  return (
    <RowGroup label={t('settings.appearance')}>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_SETTINGS.map(theme => ({
          value: theme,
          label: t(`settings.themes.${theme}`),
        }))}
        value={settings.theme}
        onChange={theme => changeSettings({ theme })}
        style={styles.themeControl}
      />
      <SwitchRow
        icon={Moon}
        title={t('settings.pureBlack')}
        subtitle={isDark ? undefined : t('settings.pureBlackUnavailable')}
        isOn={settings.pureBlack}
        isDisabled={!isDark}
        onChange={pureBlack => changeSettings({ pureBlack })}
      />
      {hasWallpaperColors && (
        <SwitchRow
          icon={Palette}
          title={t('settings.wallpaperColors')}
          isOn={settings.dynamicColor}
          onChange={dynamicColor => changeSettings({ dynamicColor })}
        />
      )}
      <Row
        icon={Languages}
        title={t('settings.language')}
        value={languageName}
        hasChevron
        onPress={() => navigation.navigate('Language')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  themeControl: { margin: SPACING.medium },
});
