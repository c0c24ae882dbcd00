import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { FormHint } from './FormHint';

interface RowProps {
  hint?: string;
  /** `FieldColumn` elements. */
  children: ReactNode;
}

interface ColumnProps {
  /** The width that the field needs at font scale 1. */
  minWidth: number;
  children: ReactNode;
}

/** Fields side by side. Those that do not fit wrap to the next line. */
export function FieldRow({ hint, children }: RowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      {hint !== undefined && <FormHint>{hint}</FormHint>}
    </View>
  );
}

export function FieldColumn({ minWidth, children }: ColumnProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.column, { flexBasis: minWidth * fontScale }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.small,
    rowGap: SPACING.medium,
  },
  column: { flexGrow: 1, flexShrink: 1 },
});
