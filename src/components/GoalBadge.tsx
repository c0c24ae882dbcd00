import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GoalProgress } from '../domain/goal';
import { type Color, useColor, useTheme } from '../theme/ThemeProvider';
import { MAX_NUMBER_FONT_SCALE, RADII, SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

const APPEARANCES = {
  reached: { icon: CircleCheck, color: 'success', background: 'successTint' },
  exceeded: { icon: TriangleAlert, color: 'danger', background: 'dangerTint' },
} as const;

interface Props {
  progress: GoalProgress;
  /** The screen's background, which outlines the badge where it overlaps the ring. */
  outlineColor: Color;
}

/** "Goal reached" or "Over the limit". It renders nothing while the goal is open. */
export function GoalBadge({
  progress,
  outlineColor,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const borderColor = useColor(outlineColor);
  if (progress.status === 'open') {
    return null;
  }

  const { icon, color, background } = APPEARANCES[progress.status];
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: colors[background], borderColor },
      ]}
    >
      <Icon icon={icon} color={color} size={16} />
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_NUMBER_FONT_SCALE}
        style={styles.label}
      >
        {t(`goal.status.${progress.status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingStart: SPACING.small,
    paddingEnd: SPACING.medium,
    borderRadius: RADII.pill,
    borderWidth: SPACING.tiny,
  },
  label: { flexShrink: 1 },
});
