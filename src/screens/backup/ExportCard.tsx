import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import type { ExportProblem } from '../../hooks/useExport';
import type { ExportFormat } from '../../state/exporting';
import { SPACING } from '../../theme/tokens';

const ICON_TILES = {
  backup: { icon: ShieldCheck, color: 'link', backgroundColor: 'primaryTint' },
  spreadsheet: {
    icon: FileSpreadsheet,
    color: 'success',
    backgroundColor: 'successTint',
  },
} as const;

interface Props {
  format: ExportFormat;
  problem?: ExportProblem;
  onExport: (format: ExportFormat) => void;
}

export function ExportCard({ format, problem, onExport }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel style={styles.card}>
      <View style={styles.heading}>
        <IconTile {...ICON_TILES[format]} />
        <AppText role="heading" variant="subheader" style={styles.title}>
          {t(`backup.export.${format}.title`)}
        </AppText>
      </View>
      <AppText variant="paragraph" color="textMuted">
        {t(`backup.export.${format}.message`)}
      </AppText>
      {problem && (
        <Banner
          tone="danger"
          icon={CircleAlert}
          title={t('backup.export.failed')}
          message={t(`backup.export.problems.${problem}`)}
        />
      )}
      <Button
        label={t(`backup.export.${format}.action`)}
        variant={format === 'backup' ? 'primary' : 'secondary'}
        onPress={() => onExport(format)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  title: { flex: 1 },
});
