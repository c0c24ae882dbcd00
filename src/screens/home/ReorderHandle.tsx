import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import type { CounterFields } from '../../domain/counter';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { RADII } from '../../theme/tokens';

interface Props {
  counter: Pick<CounterFields, 'name' | 'color'>;
  onDragStart: () => void;
  /** Laid out but not drawn, so that the card keeps its size. */
  children: ReactNode;
}

/** Replaces a card's buttons. Screen readers use the card's move actions instead. */
export function ReorderHandle({
  counter,
  onDragStart,
  children,
}: Props): ReactElement {
  const scheme = useCounterScheme(counter.color);
  return (
    <View aria-hidden>
      <View style={styles.spacer}>{children}</View>
      <Pressable
        tabIndex={-1}
        testID={`reorder-handle-${counter.name}`}
        onPressIn={onDragStart}
        style={[styles.handle, { backgroundColor: scheme.tint }]}
      >
        <Icon icon={GripHorizontal} size={28} color={scheme.onTint} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  spacer: { opacity: 0 },
  handle: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.panel,
  },
});
