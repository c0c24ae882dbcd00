import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useConfirmDiscard } from '../components/dialog/useConfirm';

/**
 * While `isEdited`, asks before Close, Android back or the iOS back swipe leaves
 * the screen. Returns a function that leaves without asking, for after a save.
 */
export function useDiscardGuard(isEdited: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isSavedRef = useRef(false);

  usePreventRemove(isEdited, ({ data }) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then(isConfirmed => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  return useCallback(() => {
    isSavedRef.current = true;
    navigation.goBack();
  }, [navigation]);
}
