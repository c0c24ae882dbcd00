import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppState } from './useStateStore';

/**
 * Closes the screen, once it has focus, after its counter is deleted or
 * archived. `counterId` is undefined for a counter that is not saved yet.
 */
export function useCloseWhenRemoved(counterId: string | undefined): void {
  const navigation = useNavigation();
  const isRemoved = useAppState(
    state =>
      counterId !== undefined &&
      (state.summaries.get(counterId)?.counter.archived ?? true),
  );

  useFocusEffect(
    useCallback(() => {
      if (isRemoved) {
        navigation.goBack();
      }
    }, [isRemoved, navigation]),
  );
}
