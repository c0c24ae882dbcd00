import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../theme/tokens';

interface Props {
  title: string;
  onClose: () => void;
}

/** A header that lets touches through, except on its close button. */
export function FullScreenHeader({ title, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={X}
        iconSize={26}
        label={t('common.close')}
        onPress={onClose}
      />
      <View style={styles.title}>
        <ScreenHeader title={title} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.tiny,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, marginStart: -SPACING.large, pointerEvents: 'none' },
});
