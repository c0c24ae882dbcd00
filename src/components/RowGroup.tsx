import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Divider } from './Divider';
import { Panel } from './Panel';
import { SectionLabel } from './SectionLabel';

interface Props {
  /** A section label above the panel. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel with a divider between its direct children. */
export function RowGroup({ label, style, children }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={style}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <Panel style={styles.panel}>
        {rows.map((row, index) => (
          // A row that renders nothing has no height, which clips its divider.
          <View key={row.key} style={styles.row}>
            {row}
            {index > 0 && <Divider style={styles.divider} />}
          </View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  row: { overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, start: 0, end: 0 },
});
