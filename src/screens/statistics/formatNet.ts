import type { Formatter } from '../../i18n/formatter';

/** `+40 reps`, or `+40` when `unit` is empty. */
export function formatNet(
  formatter: Formatter,
  net: number,
  unit: string,
): string {
  return `${formatter.formatSignedAmount(net)} ${unit}`.trimEnd();
}
