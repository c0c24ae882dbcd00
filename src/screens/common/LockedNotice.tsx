import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineIcon } from '../../components/InlineIcon';
import { Panel } from '../../components/Panel';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { editCounter } from '../../state/counters';
import { SPACING } from '../../theme/tokens';

interface Props {
  counterId: string;
}

export function LockedNotice({ counterId }: Props): ReactElement {
  const { t } = useTranslation();
  const { runAction } = useExclusiveAction();
  return (
    <Panel style={styles.notice}>
      <View style={styles.message}>
        <InlineIcon icon={Lock} size={18} />
        <AppText variant="label" style={styles.text}>
          {t('detail.lock.notice')}
        </AppText>
      </View>
      <Button
        variant="text"
        label={t('detail.lock.unlock')}
        onPress={() =>
          void runAction(store =>
            editCounter(store, counterId, { locked: false }),
          )
        }
        style={styles.button}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', padding: 0 },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingStart: SPACING.large,
    paddingVertical: SPACING.medium,
  },
  text: { flexShrink: 1 },
  button: { marginStart: 'auto' },
});
