import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useState,
} from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeProvider';
import { SCRIM_OPACITY, SPACING } from '../../theme/tokens';
import { AlertFrame } from './AlertFrame';
import type { OpenDialog } from './dialogStore';
import { SheetFrame } from './SheetFrame';
import { useConfirmDiscard } from './useConfirm';
import { UnsavedInputContext } from './useDialogDiscardGuard';

export interface DialogLayerHandle {
  requestDismissal: () => void;
}

interface Props {
  dialog: OpenDialog;
  /** False while another dialog covers this one. */
  isTopmost: boolean;
  /** Dims the dialogs below. The modal itself dims the screen. */
  hasScrim: boolean;
  ref?: Ref<DialogLayerHandle>;
}

/** Fills the modal, and positions one dialog clear of the keyboard and the insets. */
export function DialogLayer({
  dialog,
  isTopmost,
  hasScrim,
  ref,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const isAlert = dialog.presentation === 'alert';

  async function confirmAndDismiss(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) {
      dialog.dismiss();
    }
  }
  const requestDismissal = (): void => void confirmAndDismiss();
  useImperativeHandle(ref, () => ({ requestDismissal }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={requestDismissal}
      style={[
        StyleSheet.absoluteFill,
        isAlert ? styles.alertLayer : styles.sheetLayer,
        { paddingTop: insets.top + SPACING.large },
      ]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={requestDismissal}
        style={[
          StyleSheet.absoluteFill,
          styles.backdrop,
          hasScrim && { backgroundColor: colors.scrim },
        ]}
      />
      <UnsavedInputContext value={setHasUnsavedInput}>
        {isAlert ? (
          <AlertFrame dialog={dialog} />
        ) : (
          <SheetFrame dialog={dialog} onClose={requestDismissal} />
        )}
      </UnsavedInputContext>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  alertLayer: { alignItems: 'center', justifyContent: 'center' },
  sheetLayer: { alignItems: 'center', justifyContent: 'flex-end' },
  backdrop: { opacity: SCRIM_OPACITY },
});
