/** Why a rule refused an action. Each reason has a message under `errors.rejection`. */
type RejectionReason =
  | 'locked'
  | 'atMin'
  | 'atMax'
  | 'belowMin'
  | 'aboveMax'
  | 'futureEntry'
  | 'pastReminder'
  | 'nothingToUndo'
  | 'counterNotFound'
  | 'counterLimit'
  | 'proRequired';

/** An expected refusal. Nothing was written. */
export class RejectionError extends Error {
  override name = 'RejectionError';
  readonly reason: RejectionReason;
  /** The bound that `atMin`, `atMax`, `belowMin` and `aboveMax` refer to. */
  readonly bound: number | null;

  constructor(reason: RejectionReason, bound: number | null = null) {
    super(`Action rejected: reason=${reason}, bound=${bound}`);
    this.reason = reason;
    this.bound = bound;
  }
}
