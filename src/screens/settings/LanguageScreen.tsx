import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../hooks/useStateStore';
import {
  isLanguageCode,
  LANGUAGE_CODES,
  LANGUAGES,
  SYSTEM_LANGUAGE,
} from '../../i18n/languages';
import { resolveLocale } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { RestartBanner, useIsRestartRequired } from './RestartBanner';

export function LanguageScreen({
  navigation,
}: ScreenProps<'Language'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { settings, changeSettings } = useSettings();
  const isRestartRequired = useIsRestartRequired();
  const systemLocale = resolveLocale(SYSTEM_LANGUAGE, device);

  return (
    <Screen
      title={t('settings.language')}
      onBack={() => navigation.goBack()}
      footer={isRestartRequired && <RestartBanner />}
    >
      <RowGroup>
        <Row
          title={t('settings.systemLanguage')}
          subtitle={LANGUAGES[systemLocale.language].nativeName}
          isChecked={!isLanguageCode(settings.language)}
          onPress={() => changeSettings({ language: SYSTEM_LANGUAGE })}
        />
      </RowGroup>
      <RowGroup>
        {LANGUAGE_CODES.map(language => (
          <Row
            key={language}
            title={LANGUAGES[language].nativeName}
            isChecked={language === settings.language}
            onPress={() => changeSettings({ language })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
