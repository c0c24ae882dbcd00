import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppState, useStateStore } from '../hooks/useStateStore';
import type { Routes } from './routes';

type Navigation = NavigationContainerRef<Routes>;

/** Pushes, so that an open editor keeps its unsaved text. */
function openCounterDetail(navigation: Navigation, counterId: string): void {
  const route = navigation.getCurrentRoute();
  if (route?.name !== 'CounterDetail' || route.params.counterId !== counterId) {
    navigation.dispatch(StackActions.push('CounterDetail', { counterId }));
  }
}

/** Opens the counter of a tapped notification, or Home if it is deleted or archived. */
export function useNotificationNavigation(
  navigation: Navigation,
  isReady: boolean,
): void {
  const store = useStateStore();
  const counterId = useAppState(state => state.openedCounterId);

  useEffect(() => {
    if (!isReady || counterId === null) {
      return;
    }
    store.setState({ openedCounterId: null });
    const summary = store.getState().summaries.get(counterId);
    if (summary && !summary.counter.archived) {
      openCounterDetail(navigation, counterId);
    } else {
      navigation.dispatch(StackActions.popTo('Home'));
    }
  }, [store, navigation, isReady, counterId]);
}
