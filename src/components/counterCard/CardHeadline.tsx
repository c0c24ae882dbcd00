import Flame from 'lucide-react-native/icons/flame';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CounterFields } from '../../domain/counter';
import { useFormatter } from '../../i18n/LocaleProvider';
import { SPACING } from '../../theme/tokens';
import { AnimatedValue } from '../AnimatedValue';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface Props {
  counter: Pick<CounterFields, 'name' | 'suffix' | 'locked'>;
  value: number;
  /** The flame shows from 1. */
  streakLength?: number;
}

/** A card's name, badges and value. */
export function CardHeadline({
  counter,
  value,
  streakLength = 0,
}: Props): ReactElement {
  const { formatAmount } = useFormatter();
  return (
    <>
      <View style={styles.title}>
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {counter.name}
        </AppText>
        {counter.locked && <Icon icon={Lock} size={15} color="textMuted" />}
        {streakLength > 0 && (
          <View style={styles.streak}>
            <Icon icon={Flame} size={14} color="streak" isFilled />
            <AppText variant="captionStrong" color="streak" isTabular>
              {formatAmount(streakLength)}
            </AppText>
          </View>
        )}
      </View>
      <AnimatedValue value={value} unit={counter.suffix} maxFontSize={36} />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  name: { maxWidth: '100%' },
  streak: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
