import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

interface ReorderMode {
  isReordering: boolean;
  startReordering: () => void;
  stopReordering: () => void;
}

/** The mode in which every card shows its handle. Android back or leaving Home ends it. */
export function useReorderMode(): ReorderMode {
  const navigation = useNavigation();
  const [isReordering, setIsReordering] = useState(false);
  const startReordering = useCallback(() => setIsReordering(true), []);
  const stopReordering = useCallback(() => setIsReordering(false), []);

  useEffect(
    () => navigation.addListener('blur', stopReordering),
    [navigation, stopReordering],
  );

  useEffect(() => {
    if (!isReordering || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        stopReordering();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isReordering, stopReordering]);

  return { isReordering, startReordering, stopReordering };
}
