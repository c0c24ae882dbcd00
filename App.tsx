import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ToastHost } from './src/components/Toast';
import { StateStoreContext } from './src/hooks/useStateStore';
import { AppProviders } from './src/navigation/AppProviders';
import { AppRoot } from './src/navigation/AppRoot';
import { FailureScreen } from './src/screens/FailureScreen';
import type { StateStore } from './src/state/StateStore';

interface Props {
  /** The entry point creates the store and starts it with `startApp`. */
  store: StateStore;
}

export function App({ store }: Props): ReactElement {
  return (
    <StateStoreContext value={store}>
      <AppProviders>
        <ErrorBoundary
          onError={error => store.services.logError(error)}
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureScreen
              failure="renderFailed"
              onRetry={resetErrorBoundary}
            />
          )}
        >
          <AppRoot />
        </ErrorBoundary>
        <ToastHost />
      </AppProviders>
    </StateStoreContext>
  );
}
