import { Path } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getGlyphColor } from '../../theme/colorMath';
import { useTheme } from '../../theme/ThemeProvider';
import { ChartCanvas } from './ChartCanvas';
import { ChartText } from './ChartText';
import { getLevelColors } from './heatLevels';
import {
  buildCellsPath,
  type CellPosition,
  type HeatmapLayout,
} from './heatmapLayout';

export const OUTLINE_WIDTH = 1.5;
const SELECTION_RING_WIDTH = 2;

export interface HeatmapCell extends CellPosition {
  /** From `computeHeatLevels`. */
  level: number;
  isOutlined: boolean;
  /** Text inside the cell. */
  label?: string;
}

interface Props {
  cells: HeatmapCell[];
  selectedCell?: HeatmapCell;
  layout: HeatmapLayout;
  width: number;
  color: string;
}

export function HeatmapCells({
  cells,
  selectedCell,
  layout,
  width,
  color,
}: Props): ReactElement {
  const { colors } = useTheme();
  const levels = useMemo(
    () =>
      getLevelColors(color, colors).map((fillColor, level) => ({
        fillColor,
        textColor: level === 0 ? colors.textMuted : getGlyphColor(fillColor),
        path: buildCellsPath(
          layout,
          cells.filter(cell => cell.level === level),
        ),
      })),
    [color, colors, layout, cells],
  );
  const outlinesPath = useMemo(
    () =>
      buildCellsPath(
        layout,
        cells.filter(cell => cell.isOutlined),
        OUTLINE_WIDTH / 2,
      ),
    [layout, cells],
  );

  function renderLabel(cell: HeatmapCell, index: number): ReactElement {
    const frame = {
      top: cell.rowIndex * layout.rowHeight,
      start: cell.columnIndex * layout.columnWidth,
      width: layout.columnWidth,
      height: layout.rowHeight,
    };
    return (
      <View key={index} aria-hidden style={[styles.label, frame]}>
        <ChartText variant="caption" color={levels[cell.level]?.textColor}>
          {cell.label}
        </ChartText>
      </View>
    );
  }

  return (
    <>
      <ChartCanvas width={width}>
        {levels.map(({ path, fillColor }, level) => (
          <Path key={level} path={path} color={fillColor} />
        ))}
        <Path
          path={outlinesPath}
          color={color}
          style="stroke"
          strokeWidth={OUTLINE_WIDTH}
        />
        {selectedCell && (
          <Path
            path={buildCellsPath(layout, [selectedCell])}
            color={colors.text}
            style="stroke"
            strokeWidth={SELECTION_RING_WIDTH}
          />
        )}
      </ChartCanvas>
      {cells.filter(cell => cell.label !== undefined).map(renderLabel)}
    </>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
