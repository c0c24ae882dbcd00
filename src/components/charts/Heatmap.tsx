import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../theme/tokens';
import { useMeasuredWidth } from '../useMeasuredWidth';
import { ChartReadout, type ReadoutChartProps } from './ChartReadout';
import { ChartText, useChartFontScale } from './ChartText';
import { ChartTouchArea } from './ChartTouchArea';
import { HeatmapCells, type HeatmapCell } from './HeatmapCells';
import { findCellIndex } from './heatmapLayout';
import { useChartSelection } from './useChartSelection';

/** A label is centred on its column, and may be wider than it. */
const COLUMN_LABEL_WIDTH = 40;

interface Props extends ReadoutChartProps {
  /** In the order that a screen reader steps through them. */
  cells: HeatmapCell[];
  /** One for each column; a label may be empty. */
  columnLabels: string[];
  rowCount: number;
  /** One for each row. */
  rowLabels?: string[];
  /** The height of a row at font scale 1. */
  baseRowHeight: number;
  /** `#RRGGBB`. */
  color: string;
}

export function Heatmap({
  cells,
  columnLabels,
  rowCount,
  rowLabels,
  baseRowHeight,
  color,
  summary,
  caption,
  getReadout,
}: Props): ReactElement {
  const fontScale = useChartFontScale();
  const [width, onLayout] = useMeasuredWidth();
  const columnWidth = width / columnLabels.length;
  const rowHeight = Math.ceil(baseRowHeight * fontScale);
  const layout = useMemo(
    () => ({ columnWidth, rowHeight }),
    [columnWidth, rowHeight],
  );
  const heightStyle = { height: rowCount * rowHeight };
  const headerHeight =
    TYPOGRAPHY.footnote.lineHeight * fontScale + SPACING.tiny;

  const selection = useChartSelection(cells.length);
  const { selectedIndex } = selection;
  const selectedCell =
    selectedIndex === null ? undefined : cells[selectedIndex];
  const readout = selectedIndex === null ? null : getReadout(selectedIndex);

  function renderColumnLabel(
    label: string,
    index: number,
  ): ReactElement | null {
    const start = (index + 0.5) * columnWidth - COLUMN_LABEL_WIDTH / 2;
    return label === '' ? null : (
      <ChartText key={index} isCentered style={[styles.columnLabel, { start }]}>
        {label}
      </ChartText>
    );
  }

  return (
    <View style={styles.heatmap}>
      <ChartReadout
        caption={caption}
        readout={readout}
        fraction={(selectedCell?.columnIndex ?? 0) / (columnLabels.length - 1)}
      />
      <View style={styles.row}>
        {rowLabels && (
          <View aria-hidden style={[styles.rowLabels, heightStyle]}>
            {rowLabels.map((label, index) => (
              <ChartText key={index}>{label}</ChartText>
            ))}
          </View>
        )}
        <View style={styles.grid}>
          <View aria-hidden style={{ height: headerHeight }}>
            {columnLabels.map(renderColumnLabel)}
          </View>
          <ChartTouchArea
            summary={summary}
            readout={readout}
            selection={selection}
            width={width}
            findIndex={point => findCellIndex(layout, cells, point)}
            onLayout={onLayout}
            style={heightStyle}
          >
            <HeatmapCells
              cells={cells}
              selectedCell={selectedCell}
              layout={layout}
              width={width}
              color={color}
            />
          </ChartTouchArea>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heatmap: { gap: SPACING.tiny },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.small },
  rowLabels: { justifyContent: 'space-around' },
  grid: { flex: 1 },
  columnLabel: { position: 'absolute', width: COLUMN_LABEL_WIDTH },
});
