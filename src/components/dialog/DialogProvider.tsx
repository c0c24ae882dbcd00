import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATIONS, SCRIM_OPACITY } from '../../theme/tokens';
import { ToastHost } from '../Toast';
import { DialogLayer, type DialogLayerHandle } from './DialogLayer';
import { createDialogStore } from './dialogStore';
import { DialogContext } from './useDialog';
import { DialogShownContext } from './useDialogAutoFocus';

interface Props {
  children: ReactNode;
}

/** Hosts every dialog and sheet in one native modal. */
export function DialogProvider({ children }: Props): ReactElement {
  const { colors } = useTheme();
  const [store] = useState(createDialogStore);
  const { dialogs, isVisible, isShown, showDialog, handleShown, handleHidden } =
    useStore(store);
  const topmostLayer = useRef<DialogLayerHandle>(null);
  const shouldFade = useReducedMotion() || dialogs[0]?.presentation === 'alert';
  // On iOS, `onModalHide` fires before the view controller is dismissed.
  const hiddenEventProps =
    Platform.OS === 'ios'
      ? { onDismiss: handleHidden }
      : { onModalHide: handleHidden };

  return (
    <DialogContext value={showDialog}>
      {children}
      <Modal
        aria-label={dialogs[dialogs.length - 1]?.title}
        isVisible={isVisible}
        animationIn={shouldFade ? 'fadeIn' : 'slideInUp'}
        animationOut={shouldFade ? 'fadeOut' : 'slideOutDown'}
        animationInTiming={DURATIONS.dialog}
        animationOutTiming={DURATIONS.change}
        backdropTransitionInTiming={DURATIONS.dialog}
        backdropTransitionOutTiming={DURATIONS.change}
        // The built-in backdrop is an unnamed button; each layer has its own.
        customBackdrop={
          <View style={[styles.backdrop, { backgroundColor: colors.scrim }]} />
        }
        backdropOpacity={SCRIM_OPACITY}
        useNativeDriver
        statusBarTranslucent
        onBackButtonPress={() => topmostLayer.current?.requestDismissal()}
        onModalShow={handleShown}
        {...hiddenEventProps}
        style={styles.modal}
      >
        <DialogShownContext value={isShown}>
          {dialogs.map((dialog, index) => {
            const isTopmost = index === dialogs.length - 1;
            return (
              <DialogLayer
                key={dialog.title}
                ref={isTopmost ? topmostLayer : undefined}
                dialog={dialog}
                isTopmost={isTopmost}
                hasScrim={index > 0}
              />
            );
          })}
        </DialogShownContext>
        {/* The native modal covers the root host. */}
        {isVisible && <ToastHost />}
      </Modal>
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1 },
});
