import { Alert, DevSettings } from 'react-native';
import type { DevAction, DevContext } from '../DevAction';
import { DEV_ACTIONS } from '../devActions';

export function addDevMenuItems(context: DevContext): void {
  async function runAction(title: string, action: DevAction): Promise<void> {
    await action.run(context);
    // A dev menu item cannot show its state.
    if (action.isActive) {
      Alert.alert(title, action.isActive(context) ? 'On' : 'Off');
    }
  }

  for (const action of Object.values(DEV_ACTIONS)) {
    const title = `${action.group}: ${action.label}`;
    DevSettings.addMenuItem(title, () => void runAction(title, action));
  }
}
