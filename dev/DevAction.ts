import type { StateStore } from '../src/state/StateStore';
import type { DevServices } from './devServices';

export interface DevContext extends DevServices {
  store: StateStore;
}

/** A button beside the preview, and an item in the React Native dev menu. */
export interface DevAction<Context = DevContext> {
  group: string;
  label: string;
  run: (context: Context) => void | Promise<void>;
  /** Present if the action is a switch or one of several choices. */
  isActive?: (context: Context) => boolean;
}
