import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LockedChart } from '../../components/charts/LockedChart';
import { ForwardIcon } from '../../components/directionalIcons';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { PressableScale } from '../../components/PressableScale';
import { ProBadge } from '../../components/ProBadge';
import { SPACING } from '../../theme/tokens';

interface Props {
  /** The counter's colour. */
  color: string;
  onPress: () => void;
}

export function StatisticsPreview({ color, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PressableScale
      aria-label={t('statistics.title')}
      aria-valuetext={t('statistics.locked.action')}
      accessibilityHint={t('statistics.locked.message')}
      pressedScale={0.98}
      onPress={onPress}
    >
      <Panel style={styles.panel}>
        <View style={styles.header}>
          <Icon
            icon={ChartColumn}
            size={22}
            strokeWidth={1.8}
            color="textMuted"
          />
          <AppText style={styles.title}>{t('statistics.title')}</AppText>
          <View style={styles.indicators}>
            <ProBadge />
            <Icon icon={ForwardIcon} size={18} color="textMuted" />
          </View>
        </View>
        <LockedChart color={color} height={56} />
        <AppText variant="caption" color="textMuted">
          {t('statistics.locked.message')}
        </AppText>
      </Panel>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.medium },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  title: { flex: 1 },
  indicators: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
});
