import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChartCaption } from '../../components/charts/ChartCaption';
import { Panel } from '../../components/Panel';
import { SPACING } from '../../theme/tokens';

interface Props {
  title: string;
  /** At the end of the title's line, or below it when both do not fit. */
  subtitle?: string;
  children: ReactNode;
}

export function ChartPanel({ title, subtitle, children }: Props): ReactElement {
  return (
    <Panel>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        {subtitle !== undefined && <ChartCaption>{subtitle}</ChartCaption>}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    marginBottom: 2,
  },
});
