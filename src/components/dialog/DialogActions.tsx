import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';

export interface DialogActionLabels {
  /** Names the action, such as "Delete". */
  confirmLabel: string;
  /** Defaults to "Cancel"; `null` shows the confirm button alone. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
}

interface Props extends DialogActionLabels {
  onConfirm: () => void;
  onCancel: () => void;
}

/** The buttons are side by side, or stacked when their labels do not fit. */
export function DialogActions({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      {cancelLabel !== null && (
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          style={styles.button}
        />
      )}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.small,
    marginTop: SPACING.small,
  },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '48%',
    paddingHorizontal: SPACING.medium,
  },
});
