import Archive from 'lucide-react-native/icons/archive';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { RowLayout } from '../../components/RowLayout';
import { COUNTER_COLORS } from '../../domain/counterColors';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

const BENEFITS = [
  { key: 'counters', icon: InfinityIcon, color: COUNTER_COLORS.blue },
  { key: 'statistics', icon: ChartColumn, color: COUNTER_COLORS.coral },
  { key: 'archive', icon: Archive, color: COUNTER_COLORS.violet },
  { key: 'backup', icon: Download, color: COUNTER_COLORS.green },
  { key: 'noAds', icon: EyeOff, color: COUNTER_COLORS.amber },
] as const;

interface Props {
  /** Adds a check mark to each benefit. */
  isUnlocked: boolean;
}

function BenefitRow({
  benefit,
  isUnlocked,
}: Props & { benefit: (typeof BENEFITS)[number] }): ReactElement {
  const { t } = useTranslation();
  const scheme = useCounterScheme(benefit.color);
  return (
    <RowLayout
      leading={
        <IconTile
          icon={benefit.icon}
          color={scheme.onTint}
          backgroundColor={scheme.tint}
        />
      }
      title={t(`pro.benefits.${benefit.key}.title`)}
      subtitle={t(`pro.benefits.${benefit.key}.description`)}
      isTitleBold
    >
      {isUnlocked && <Icon icon={Check} color="success" strokeWidth={2.5} />}
    </RowLayout>
  );
}

export function BenefitList({ isUnlocked }: Props): ReactElement {
  return (
    <Panel style={styles.panel}>
      {BENEFITS.map(benefit => (
        <BenefitRow
          key={benefit.key}
          benefit={benefit}
          isUnlocked={isUnlocked}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 0, paddingVertical: SPACING.small },
});
