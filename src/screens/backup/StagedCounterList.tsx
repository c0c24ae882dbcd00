import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StagedCounter } from '../../backup/stageFile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { RADII } from '../../theme/tokens';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 50;

interface Props {
  counters: StagedCounter[];
}

export function StagedCounterList({ counters }: Props): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(counters.length - rowCount, PAGE_ROW_COUNT);

  return (
    <RowGroup label={t('backup.counts.counters')}>
      {counters.slice(0, rowCount).map(({ record, userEventCount }) => (
        <Row
          key={record.id}
          leading={
            <View style={[styles.swatch, { backgroundColor: record.color }]} />
          }
          title={record.name}
          subtitle={record.archived ? t('backup.summary.archived') : undefined}
          value={t('backup.entryCount', { count: userEventCount })}
        />
      ))}
      {nextRowCount > 0 && (
        <Row
          tone="link"
          title={t('backup.summary.showMore', { count: nextRowCount })}
          onPress={() => setRowCount(rowCount + nextRowCount)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: RADII.pill },
});
