import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CounterFields } from '../../domain/counter';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { InlineIcon } from '../InlineIcon';

interface Props {
  counter: Pick<CounterFields, 'name' | 'locked'>;
  /** The flame shows from 1. */
  streakLength: number;
}

/** A card's name and badges. */
export function CardTitle({ counter, streakLength }: Props): ReactElement {
  const { formatAmount } = useFormatter();
  return (
    <View style={styles.title}>
      <AppText variant="bodyStrong" style={styles.name}>
        {counter.name}
      </AppText>
      {counter.locked && <InlineIcon icon={Lock} size={15} color="textMuted" />}
      {streakLength > 0 && (
        <View style={styles.streak}>
          <InlineIcon icon={Flame} size={14} color="streak" isFilled />
          <AppText variant="captionStrong" color="streak" isTabular>
            {formatAmount(streakLength)}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  name: { flexShrink: 1 },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
