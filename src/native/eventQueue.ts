import type { Unsubscribe } from '../services/Unsubscribe';

type Handler<Value> = (value: Value) => void | Promise<void>;

interface EventQueue<Value> {
  /** Replaces the previous handler. */
  subscribe: (handler: Handler<Value>) => Unsubscribe;
  /** Resolves once a handler has subscribed and has handled `value`. */
  emit: (value: Value) => Promise<void>;
}

/** An emitter with one handler, which keeps the events that precede the subscription. */
export function createEventQueue<Value>(): EventQueue<Value> {
  let currentHandler: Handler<Value> | null = null;
  const pendingResolvers: ((handler: Handler<Value>) => void)[] = [];

  function waitForHandler(): Promise<Handler<Value>> {
    return new Promise(resolve => pendingResolvers.push(resolve));
  }

  return {
    subscribe(handler) {
      currentHandler = handler;
      pendingResolvers.splice(0).forEach(resolve => resolve(handler));
      return () => {
        currentHandler = null;
      };
    },
    async emit(value) {
      const handler = currentHandler ?? (await waitForHandler());
      await handler(value);
    },
  };
}
