import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useStateStore';

/** Keeps the display on while the calling screen has focus. */
export function useKeepAwake(): void {
  const { device } = useServices();
  useFocusEffect(
    useCallback(() => {
      device.setKeepAwake(true);
      return (): void => device.setKeepAwake(false);
    }, [device]),
  );
}
