import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import type { GoalProgress } from '../../domain/goal';
import { useCounterText } from '../../hooks/useCounterText';
import { SPACING } from '../../theme/tokens';

const STATUS_STYLES = {
  reached: { icon: CircleCheck, color: 'success' },
  exceeded: { icon: TriangleAlert, color: 'danger' },
} as const;

interface Props {
  progress: GoalProgress;
}

export function GoalCaption({ progress }: Props): ReactElement {
  const { describeGoalProgress, describeGoalStatus } = useCounterText();
  return (
    <View accessible style={styles.caption}>
      {progress.status !== 'open' && (
        <View style={styles.status}>
          <Icon {...STATUS_STYLES[progress.status]} size={16} />
          <AppText
            variant="label"
            color={STATUS_STYLES[progress.status].color}
            style={styles.shrink}
          >
            {describeGoalStatus(progress)}
          </AppText>
        </View>
      )}
      <AppText
        variant="label"
        color="textMuted"
        isCentered
        style={styles.shrink}
      >
        {describeGoalProgress(progress)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.small,
  },
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  shrink: { flexShrink: 1 },
});
