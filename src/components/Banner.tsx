import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useColor } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { InlineIcon } from './InlineIcon';
import { Panel } from './Panel';
import { useAnnouncement } from './useAnnouncement';

const TONE_COLORS = {
  info: { icon: 'link', background: 'primaryTint' },
  success: { icon: 'success', background: 'successTint' },
  warning: { icon: 'warning', background: 'warningTint' },
  danger: { icon: 'danger', background: 'dangerTint' },
} as const;

interface Props {
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: keyof typeof TONE_COLORS;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  style,
}: Props): ReactElement {
  const backgroundColor = useColor(TONE_COLORS[tone].background);
  useAnnouncement(title);
  return (
    <Panel style={[styles.banner, { backgroundColor }, style]}>
      <InlineIcon icon={icon} size={22} color={TONE_COLORS[tone].icon} />
      <View style={styles.content}>
        <View accessible role="alert">
          <AppText variant="bodyStrong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="textMuted">
              {message}
            </AppText>
          )}
        </View>
        {action && <Button {...action} variant="text" style={styles.action} />}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.medium },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    marginTop: -SPACING.tiny,
    marginBottom: -SPACING.medium,
  },
});
