import { Skia, type SkPath } from '@shopify/react-native-skia';
import type { Point } from './plot';

const GAP_TO_COLUMN_RATIO = 0.22;
const MAX_GAP = 5;
const RADIUS_TO_CELL_RATIO = 0.28;

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

/** Both sizes include the gap between cells. */
export interface HeatmapLayout {
  columnWidth: number;
  rowHeight: number;
}

/** One path for all `cells`. A positive `inset` shrinks each cell on every side. */
export function buildCellsPath(
  { columnWidth, rowHeight }: HeatmapLayout,
  cells: CellPosition[],
  inset = 0,
): SkPath {
  const margin =
    Math.min(columnWidth * GAP_TO_COLUMN_RATIO, MAX_GAP) / 2 + inset;
  const width = columnWidth - 2 * margin;
  const height = rowHeight - 2 * margin;
  const radius = Math.min(width, height) * RADIUS_TO_CELL_RATIO;
  const builder = Skia.PathBuilder.Make();
  for (const { rowIndex, columnIndex } of cells) {
    const x = columnIndex * columnWidth + margin;
    const y = rowIndex * rowHeight + margin;
    builder.addRRect({ rect: { x, y, width, height }, rx: radius, ry: radius });
  }
  return builder.detach();
}

/** Null when no cell is at `point`. */
export function findCellIndex(
  { columnWidth, rowHeight }: HeatmapLayout,
  cells: CellPosition[],
  point: Point,
): number | null {
  const index = cells.findIndex(
    ({ rowIndex, columnIndex }) =>
      rowIndex === Math.floor(point.y / rowHeight) &&
      columnIndex === Math.floor(point.x / columnWidth),
  );
  return index === -1 ? null : index;
}
