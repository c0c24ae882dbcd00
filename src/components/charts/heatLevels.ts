import { blendColors } from '../../theme/colorMath';
import type { Palette } from '../../theme/palettes';

/** For levels 1 and up. */
const LEVEL_OPACITIES = [0.3, 0.52, 0.76, 1];

/** The colour of each level. Level 0 is an empty cell. */
export function getLevelColors(color: string, palette: Palette): string[] {
  return [
    palette.surfaceRaised,
    ...LEVEL_OPACITIES.map(opacity =>
      blendColors(color, palette.surface, opacity),
    ),
  ];
}

/**
 * A level from 1 to 4 for each positive value, and 0 for the rest. Levels follow
 * the rank among distinct values, so one outlier does not put all others in level 1.
 */
export function computeHeatLevels(values: (number | null)[]): number[] {
  const distinctValues = [...new Set(values)]
    .filter((value): value is number => value !== null && value > 0)
    .sort((left, right) => left - right);
  const levelByValue = new Map<number | null, number>(
    distinctValues.map((value, index) => [
      value,
      Math.ceil((LEVEL_OPACITIES.length * (index + 1)) / distinctValues.length),
    ]),
  );
  return values.map(value => levelByValue.get(value) ?? 0);
}
