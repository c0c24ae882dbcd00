import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAndroidBack } from '../../components/useAndroidBack';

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

  useAndroidBack(stopReordering, isReordering);

  return { isReordering, startReordering, stopReordering };
}
