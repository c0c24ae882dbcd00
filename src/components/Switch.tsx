import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { PressableScale } from './PressableScale';
import { SwitchIndicator } from './SwitchIndicator';

interface Props {
  /** Accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** For a row that has another action too; otherwise use `SwitchRow`. */
export function Switch({ label, isOn, onChange }: Props): ReactElement {
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchIndicator isOn={isOn} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.medium,
  },
});
