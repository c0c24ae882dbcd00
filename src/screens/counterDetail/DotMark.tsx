import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { StreakDot } from '../../domain/streakDots';
import { useCounterScheme, useTheme } from '../../theme/ThemeProvider';
import { ProgressRing } from './ProgressRing';

const MARK_SIZE = 32;

interface Props {
  dot: StreakDot;
  /** The counter's colour. */
  color: string;
}

/** Each status has its own shape, so that none depends on colour. */
export function DotMark({ dot, color }: Props): ReactElement {
  const { colors } = useTheme();
  const scheme = useCounterScheme(color);

  switch (dot.status) {
    case 'met':
      return (
        <View style={[styles.mark, { backgroundColor: scheme.fill }]}>
          <Icon
            icon={Check}
            size={16}
            strokeWidth={2.5}
            color={scheme.onFill}
          />
        </View>
      );
    case 'missed':
      return (
        <View style={[styles.mark, { backgroundColor: colors.surfaceRaised }]}>
          <Icon icon={Minus} size={14} color="textMuted" />
        </View>
      );
    case 'exceeded':
      return (
        <View style={[styles.mark, { backgroundColor: colors.dangerTint }]}>
          <Icon icon={X} size={16} strokeWidth={2.5} color="danger" />
        </View>
      );
    case 'open':
      return (
        <View style={styles.mark}>
          <ProgressRing
            size={MARK_SIZE}
            strokeWidth={4}
            fraction={dot.fraction}
            color={scheme.fill}
          />
        </View>
      );
    case 'untracked':
      return (
        <View style={styles.mark}>
          <View style={[styles.point, { backgroundColor: colors.track }]} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARK_SIZE / 2,
    // Android drops the radius of a view that gains its background later.
    overflow: 'hidden',
  },
  point: { width: 6, height: 6, borderRadius: 3 },
});
