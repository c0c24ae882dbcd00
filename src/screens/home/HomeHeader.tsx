import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAppState } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';
import { MAX_HEADER_FONT_SCALE, SPACING } from '../../theme/tokens';

interface Props {
  isReordering: boolean;
}

export function HomeHeader({ isReordering }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay } = useFormatter();
  const today = useAppState(state => state.today);

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="caption"
          color={isReordering ? 'link' : 'textMuted'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {isReordering ? t('home.reorderHint') : formatDay(today, 'long')}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {t('home.title')}
        </AppText>
      </View>
      <IconButton
        icon={Settings}
        iconSize={24}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.large + SPACING.tiny,
    paddingEnd: SPACING.small,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.tiny,
  },
  titles: { flex: 1 },
});
