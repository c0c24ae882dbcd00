/**
 * - `tick`: a counted tap.
 * - `goal`: the tap that reaches an `atLeast` goal.
 * - `limit`: the tap that reaches a bound, or reaches or passes an `atMost` goal.
 * - `rejection`: a tap that was not counted.
 */
export type HapticPattern = 'tick' | 'goal' | 'limit' | 'rejection';

export interface Haptics {
  /** The four patterns must be distinguishable without looking. */
  playPattern(pattern: HapticPattern): void;
}
