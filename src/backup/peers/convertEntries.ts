import {
  getNextSortKey,
  type CountEvent,
  type EventTime,
} from '../../domain/countEvent';
import { deriveId } from '../../domain/ids';
import { getTimestampAt } from '../../domain/localDay';
import { getEventTime, type TimeContext } from '../../domain/timeContext';
import { computeDeltaChange } from '../../domain/valueChange';
import type { PeerEntry } from './PeerExport';

/** An entry with only a day gets noon, or the current time on the morning of that day. */
export function getPeerEventTime(
  { time }: PeerEntry,
  context: TimeContext,
): EventTime {
  if (typeof time === 'number') {
    return getEventTime(time, context);
  }
  const noon = getTimestampAt(context.timeZone, time, '12:00');
  const timestamp =
    time === context.today ? Math.min(noon, context.timestamp) : noon;
  return { ...getEventTime(timestamp, context), localDay: time };
}

/** Returns a function that converts one counter's entries, which it must receive oldest first. */
export function createEntryConverter(
  counterId: string,
  context: TimeContext,
): (entry: PeerEntry) => CountEvent {
  let previousEntry: PeerEntry | undefined;
  let previousEvent: CountEvent | undefined;
  let occurrenceIndex = 0;

  return entry => {
    occurrenceIndex =
      entry.time === previousEntry?.time ? occurrenceIndex + 1 : 0;
    const time = getPeerEventTime(entry, context);
    const event: CountEvent = {
      id: deriveId(counterId, entry.time, occurrenceIndex),
      counterId,
      ...time,
      ...computeDeltaChange(previousEvent?.valueAfter ?? 0, entry.amount),
      sortKey: getNextSortKey(previousEvent?.sortKey ?? null, time.timestamp),
      origin: 'user',
      recordedDay: null,
    };
    previousEntry = entry;
    previousEvent = event;
    return event;
  };
}
