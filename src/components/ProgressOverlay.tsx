import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../i18n/LocaleProvider';
import { useTheme } from '../theme/ThemeProvider';
import {
  MAX_DIALOG_WIDTH,
  RADII,
  SCRIM_OPACITY,
  SPACING,
} from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Panel } from './Panel';
import { ProgressBar } from './ProgressBar';
import { Spinner } from './Spinner';
import { useAndroidBack } from './useAndroidBack';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  title: string;
  /** 0 to 1, or null when the total is unknown. */
  fraction: number | null;
  onCancel?: () => void;
}

/**
 * Covers its parent and blocks touches and Android back. It is not a native
 * modal, so a share sheet or a picker can open as soon as the work ends. The
 * parent hides the covered content, because TalkBack has no modal views.
 */
export function ProgressOverlay({
  title,
  fraction,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();

  useAnnouncement(title);
  useAndroidBack(() => onCancel?.());

  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          { backgroundColor: colors.scrim },
        ]}
      />
      <Panel style={[styles.card, { borderColor: colors.border }]}>
        <View style={styles.heading}>
          <AppText role="heading" variant="subheader" style={styles.title}>
            {title}
          </AppText>
          {fraction === null ? (
            <Spinner label={title} />
          ) : (
            <AppText aria-hidden variant="callout" color="textMuted" isTabular>
              {formatPercent(fraction)}
            </AppText>
          )}
        </View>
        {fraction !== null && <ProgressBar fraction={fraction} label={title} />}
        {onCancel && (
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onCancel}
          />
        )}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.extraLarge,
  },
  scrim: { opacity: SCRIM_OPACITY },
  card: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    gap: 20,
    padding: 20,
    borderRadius: RADII.dialog,
    borderWidth: 1,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  title: { flex: 1 },
});
