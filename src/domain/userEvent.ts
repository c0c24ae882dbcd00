import {
  getNextSortKey,
  type CountEvent,
  type ValueChange,
} from './countEvent';
import { createId } from './ids';
import { getEventTime, type TimeContext } from './timeContext';

interface UserEventInput {
  counterId: string;
  change: ValueChange;
  timestamp: number;
  /** The event sorts after this key, whatever its timestamp. */
  previousSortKey: number | null;
}

export function createUserEvent(
  { counterId, change, timestamp, previousSortKey }: UserEventInput,
  context: TimeContext,
): CountEvent {
  return {
    id: createId(),
    counterId,
    ...change,
    ...getEventTime(timestamp, context),
    sortKey: getNextSortKey(previousSortKey, timestamp),
    origin: 'user',
    recordedDay: context.today,
  };
}
