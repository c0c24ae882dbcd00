import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY } from '../theme/tokens';
import { type RowContentProps, RowLayout } from './RowLayout';
import { SwitchIndicator } from './SwitchIndicator';

interface Props extends Pick<
  RowContentProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...content }: Props): ReactElement {
  return (
    <RowLayout
      {...content}
      pressableProps={{
        role: 'switch',
        'aria-label': content.title,
        'aria-checked': isOn,
        accessibilityHint: content.subtitle,
        onPress: () => onChange(!isOn),
      }}
    >
      <View style={content.isDisabled && styles.disabled}>
        <SwitchIndicator isOn={isOn} />
      </View>
    </RowLayout>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
