import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/dialog/useConfirm';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useRunAction } from '../../hooks/useRunAction';
import { useAppState, useServices } from '../../hooks/useStateStore';
import {
  isLanguageCode,
  LANGUAGE_CODES,
  LANGUAGES,
  SYSTEM_LANGUAGE,
} from '../../i18n/languages';
import { resolveLocale } from '../../i18n/locale';
import type { ScreenProps } from '../../navigation/routes';
import { updateSettings } from '../../state/settings';

export function LanguageScreen({
  navigation,
}: ScreenProps<'Language'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { device } = useServices();
  const selectedLanguage = useAppState(state => state.settings.language);
  const runAction = useRunAction();
  const confirm = useConfirm();
  const systemLocale = resolveLocale(SYSTEM_LANGUAGE, device);

  async function selectLanguage(language: string): Promise<void> {
    const isSaved = await runAction(store =>
      updateSettings(store, { language }),
    );
    const { direction } = resolveLocale(language, device);
    if (isSaved && direction !== device.getLayoutDirection()) {
      // `t` is bound to the previous language.
      await confirm({
        title: i18n.t('settings.restartTitle'),
        message: i18n.t('settings.restartMessage'),
        confirmLabel: i18n.t('common.ok'),
        cancelLabel: null,
      });
    }
  }

  return (
    <Screen title={t('settings.language')} onBack={() => navigation.goBack()}>
      <RowGroup>
        <Row
          title={t('settings.systemLanguage')}
          subtitle={LANGUAGES[systemLocale.language].nativeName}
          isChecked={!isLanguageCode(selectedLanguage)}
          onPress={() => void selectLanguage(SYSTEM_LANGUAGE)}
        />
      </RowGroup>
      <RowGroup>
        {LANGUAGE_CODES.map(language => (
          <Row
            key={language}
            title={LANGUAGES[language].nativeName}
            isChecked={language === selectedLanguage}
            onPress={() => void selectLanguage(language)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
