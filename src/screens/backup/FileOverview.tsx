import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StagedImport } from '../../backup/stageFile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { getLocalDay, getLocalTime } from '../../domain/localDay';
import { useDayText } from '../../hooks/useDayText';
import { useServices } from '../../hooks/useStateStore';
import { useFormatter } from '../../i18n/LocaleProvider';
import { CountGrid } from './CountGrid';
import { SourceRow } from './SourceRow';

interface Props {
  staged: StagedImport;
}

export function FileOverview({ staged }: Props): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDay, formatTime } = useFormatter();
  const { describeRangeWithYear } = useDayText();
  const { exportTimestamp, fileName, days } = staged;

  function formatExportTime(timestamp: number): string {
    const utcOffset = clock.getUtcOffset(timestamp);
    return t('backup.summary.exportTime', {
      day: formatDay(getLocalDay(timestamp, utcOffset), 'shortWithYear'),
      time: formatTime(getLocalTime(timestamp, utcOffset)),
    });
  }

  const subtitle =
    exportTimestamp === null ? fileName : formatExportTime(exportTimestamp);
  return (
    <RowGroup>
      <SourceRow source={staged.source} subtitle={subtitle ?? undefined} />
      <CountGrid
        counts={{
          counters: staged.counters.length,
          entries: staged.userEventCount,
          ...(staged.source === 'fivebar' && {
            categories: staged.categories.length,
            reminders: staged.reminders.length,
          }),
        }}
      />
      {days && (
        <Row
          title={t('backup.summary.history')}
          value={describeRangeWithYear(days)}
        />
      )}
    </RowGroup>
  );
}
