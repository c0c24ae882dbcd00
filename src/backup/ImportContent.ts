import type { Category } from '../domain/category';
import type { Counter } from '../domain/counter';
import type { CountEvent } from '../domain/countEvent';
import type { Reminder } from '../domain/reminder';
import type { Settings } from '../domain/settings';
import type { TimeContext } from '../domain/timeContext';
import type { InputFile } from '../services/FileSystem';
import type { ProgressHandler } from '../storage/progress';

export type PeerSource = 'betterCounter' | 'loop';
export type ImportSource = 'fivebar' | PeerSource;

/** What a conversion left out or changed. Each has a message under `peers.notices`. */
export type ImportNotice =
  | 'betterCounterOmissions'
  | 'loopOmissions'
  | 'nameShortened'
  | 'unitShortened'
  | 'amountRounded'
  | 'goalOmitted';

/** A counter without the fields that are derived from its events. */
export interface CounterRecord extends Omit<
  Counter,
  'initialValue' | 'lastSortKey' | 'lastEventDay' | 'goalStreak'
> {
  initialValue?: number;
}

/** Everything in a file but its events, which may not fit in memory. */
export interface ImportContent {
  source: ImportSource;
  /** Null for another app's file. */
  exportTimestamp: number | null;
  counters: CounterRecord[];
  categories: Category[];
  reminders: Reminder[];
  /** Null for another app's file. */
  settings: Settings | null;
  notices: ImportNotice[];
}

/** What the reader of each format receives. */
export interface ReadRequest {
  file: InputFile;
  context: TimeContext;
  /** Receives the file's events in batches. */
  onEvents: (events: CountEvent[]) => Promise<void>;
  onProgress: ProgressHandler;
}
