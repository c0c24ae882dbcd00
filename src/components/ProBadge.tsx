import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { FONTS, SPACING } from '../theme/tokens';
import { AppText } from './AppText';

export function ProBadge(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.primaryTint }]}>
      <AppText variant="footnote" color="link" style={styles.label}>
        {t('common.proBadge')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.small,
    paddingVertical: 2,
    borderRadius: 8,
  },
  label: { fontFamily: FONTS.bold, fontSize: 11 },
});
