import type { Unsubscribe } from '../src/services/Unsubscribe';

interface Emitter<Value> {
  subscribe: (handler: (value: Value) => void) => Unsubscribe;
  emit: (value: Value) => void;
}

export function createEmitter<Value = void>(): Emitter<Value> {
  const handlers = new Set<(value: Value) => void>();
  return {
    subscribe(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit(value) {
      handlers.forEach(handler => handler(value));
    },
  };
}
