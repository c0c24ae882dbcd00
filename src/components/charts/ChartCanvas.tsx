import { Canvas, Group } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutDirection } from '../../i18n/LocaleProvider';

/** The canvas extends this far past its parent, so that marks on an edge are not clipped. */
export const CANVAS_OUTSET = 12;

interface Props {
  /** The parent's width. */
  width: number;
  /** Skia elements, in coordinates from the parent's top start corner. */
  children: ReactNode;
}

/** Covers its parent. In a right-to-left layout it is mirrored, so time runs with the text. */
export function ChartCanvas({ width, children }: Props): ReactElement {
  const transform =
    useLayoutDirection() === 'rtl'
      ? [{ translateX: CANVAS_OUTSET + width }, { scaleX: -1 }]
      : [{ translateX: CANVAS_OUTSET }];
  return (
    <View style={styles.container}>
      {width > 0 && (
        <Canvas style={styles.canvas}>
          <Group transform={[{ translateY: CANVAS_OUTSET }, ...transform]}>
            {children}
          </Group>
        </Canvas>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: -CANVAS_OUTSET,
    pointerEvents: 'none',
  },
  canvas: { flex: 1 },
});
