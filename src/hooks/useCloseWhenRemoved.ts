import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppState } from './useStateStore';

/** Closes the screen, once it has focus, after its counter is deleted or archived. */
export function useCloseWhenRemoved(counterId: string): void {
  const navigation = useNavigation();
  const isRemoved = useAppState(
    state => state.summaries.get(counterId)?.counter.archived ?? true,
  );

  useFocusEffect(
    useCallback(() => {
      if (isRemoved) {
        navigation.goBack();
      }
    }, [isRemoved, navigation]),
  );
}
