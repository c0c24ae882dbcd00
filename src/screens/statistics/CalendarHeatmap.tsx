import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCaption } from '../../components/charts/ChartCaption';
import type { Readout } from '../../components/charts/ChartReadout';
import { computeHeatLevels } from '../../components/charts/heatLevels';
import { Heatmap } from '../../components/charts/Heatmap';
import { HeatmapLegend } from '../../components/charts/HeatmapLegend';
import { addDays } from '../../domain/localDay';
import type { CalendarGrid } from '../../domain/statistics/calendarGrid';
import { useDayText } from '../../hooks/useDayText';
import { useOrderedWeekdays } from '../../hooks/useOrderedWeekdays';
import { useFormatter } from '../../i18n/LocaleProvider';
import { useCounterScheme } from '../../theme/ThemeProvider';
import type { StatisticsProps } from './StatisticsProps';
import { useNetText } from './useNetText';

const ROW_HEIGHTS = { week: 42, month: 18 };
const LABELLED_DAYS_OF_MONTH = [1, 5, 10, 15, 20, 25, 30];

interface Props extends StatisticsProps {
  grid: CalendarGrid;
}

export function CalendarHeatmap({
  counter,
  statistics: { period, dailyNets },
  grid,
}: Props): ReactElement {
  const { t } = useTranslation();
  const describeNet = useNetText(counter.suffix);
  const { formatAmount, formatMonth, formatWeekday } = useFormatter();
  const scheme = useCounterScheme(counter.color);
  const weekdays = useOrderedWeekdays();
  const { describeDay, describeRange } = useDayText();
  const hasWeekRows = grid.rowUnit === 'week';

  function formatDayOfMonth(dayIndex: number): string {
    return formatAmount(Number(addDays(period.firstDay, dayIndex).slice(-2)));
  }

  // Levels span the whole period, so that a colour means the same on every page.
  const levels = computeHeatLevels(dailyNets);
  const cells = grid.cells.map(cell => {
    const net = dailyNets[cell.dayIndex] ?? null;
    return {
      ...cell,
      net,
      level: levels[cell.dayIndex] ?? 0,
      isOutlined: net !== null && net <= 0,
      label: hasWeekRows ? formatDayOfMonth(cell.dayIndex) : undefined,
    };
  });
  const columnLabels = hasWeekRows
    ? weekdays.map(weekday => formatWeekday(weekday, 'narrow'))
    : Array.from({ length: grid.columnCount }, (_, index) =>
        LABELLED_DAYS_OF_MONTH.includes(index + 1)
          ? formatAmount(index + 1)
          : '',
      );

  function getReadout(cellIndex: number): Readout {
    return {
      label: describeDay(addDays(grid.days.firstDay, cellIndex)),
      value: describeNet(cells[cellIndex]?.net ?? null),
    };
  }

  return (
    <>
      <Heatmap
        cells={cells}
        columnLabels={columnLabels}
        rowCount={grid.rowStarts.length}
        rowLabels={
          hasWeekRows
            ? undefined
            : grid.rowStarts.map(day => formatMonth(day, 'short'))
        }
        baseRowHeight={ROW_HEIGHTS[grid.rowUnit]}
        color={scheme.fill}
        caption={
          <ChartCaption>
            {t('statistics.calendar.caption', {
              count: cells.length,
              recordedDayCount: formatAmount(
                cells.filter(cell => cell.net !== null).length,
              ),
            })}
          </ChartCaption>
        }
        summary={t('statistics.calendar.summary', {
          period: describeRange(grid.days),
        })}
        getReadout={getReadout}
      />
      <HeatmapLegend
        color={scheme.fill}
        hasOutlinedCells={cells.some(cell => cell.isOutlined)}
      />
    </>
  );
}
