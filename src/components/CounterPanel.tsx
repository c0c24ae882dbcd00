import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCounterScheme } from '../theme/ThemeProvider';
import { RADII } from '../theme/tokens';
import { Panel } from './Panel';

interface Props {
  /** The counter's colour. */
  color: string;
  children: ReactNode;
}

/** A panel with the shape and colours of the counter's card. */
export function CounterPanel({ color, children }: Props): ReactElement {
  const { cardBackground, cardBorder } = useCounterScheme(color);
  const colorStyle = {
    backgroundColor: cardBackground,
    borderColor: cardBorder,
  };
  return <Panel style={[styles.panel, colorStyle]}>{children}</Panel>;
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADII.card, borderWidth: 1 },
});
