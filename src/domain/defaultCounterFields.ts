import type { CounterFields } from './counter';
import { COUNTER_COLORS } from './counterColors';

export const DEFAULT_COUNTER_FIELDS: CounterFields = {
  name: '',
  color: COUNTER_COLORS.blue,
  startValue: 0,
  step: 1,
  suffix: '',
  min: null,
  max: null,
  locked: false,
  categoryId: null,
  autoResetPeriod: 'none',
  goal: null,
};

/** The first palette colour among those that occur least in `usedColors`. */
function findLeastUsedColor(usedColors: string[]): string {
  const countUses = (color: string): number =>
    usedColors.filter(usedColor => usedColor === color).length;
  return Object.values<string>(COUNTER_COLORS).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

/** `usedColors` holds the colour of each active counter. */
export function createDefaultFields(usedColors: string[]): CounterFields {
  return { ...DEFAULT_COUNTER_FIELDS, color: findLeastUsedColor(usedColors) };
}
