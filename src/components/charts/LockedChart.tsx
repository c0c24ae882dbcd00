import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCounterScheme } from '../../theme/ThemeProvider';
import { IconTile } from '../IconTile';

/** A decorative pattern. It has no axes or labels, so it cannot be read as data. */
const BAR_FRACTIONS = [
  0.24, 0.4, 0.3, 0.5, 0.38, 0.58, 0.46, 0.36, 0.54, 0.62, 0.5, 0.78, 0.6, 0.86,
  0.72, 1,
];

interface Props {
  /** The counter's colour. */
  color: string;
  height: number;
}

export function LockedChart({ color, height }: Props): ReactElement {
  const scheme = useCounterScheme(color);
  return (
    <View aria-hidden style={styles.chart}>
      {BAR_FRACTIONS.map((fraction, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: fraction * height,
              opacity: 0.1 + fraction / 2,
              backgroundColor: scheme.fill,
            },
          ]}
        />
      ))}
      <View style={styles.lock}>
        <IconTile
          icon={Lock}
          size={40}
          color={scheme.onFill}
          backgroundColor={scheme.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
  },
  bar: { flex: 1, borderRadius: 4 },
  lock: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
