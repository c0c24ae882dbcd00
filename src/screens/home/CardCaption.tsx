import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { InlineIcon } from '../../components/InlineIcon';
import { ProgressBar } from '../../components/ProgressBar';
import type { GoalProgress } from '../../domain/goal';
import { useCounterScheme } from '../../theme/ThemeProvider';

const STATUS_APPEARANCES = {
  open: { icon: null, textColor: 'textMuted' },
  reached: { icon: CircleCheck, textColor: 'success' },
  exceeded: { icon: TriangleAlert, textColor: 'danger' },
} as const;

interface Props {
  text: string;
  goalProgress: GoalProgress | null;
  /** The counter's colour. */
  color: string;
}

/** A card's last line. An open goal adds a bar; a reached or exceeded one adds an icon. */
export function CardCaption({
  text,
  goalProgress,
  color,
}: Props): ReactElement {
  const scheme = useCounterScheme(color);
  const { icon, textColor } =
    STATUS_APPEARANCES[goalProgress?.status ?? 'open'];
  return (
    <View style={styles.line}>
      {goalProgress?.status === 'open' && (
        <ProgressBar
          fraction={goalProgress.fraction}
          color={scheme.fill}
          trackColor={scheme.tint}
          style={styles.bar}
        />
      )}
      {icon && (
        <InlineIcon icon={icon} size={15} color={textColor} strokeWidth={2.4} />
      )}
      <AppText
        variant={icon ? 'captionStrong' : 'caption'}
        color={textColor}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  bar: { flexGrow: 1, flexBasis: 20, maxWidth: 72 },
  text: { flexShrink: 1 },
});
