import { type CountEvent, MIN_POSITION } from '../src/domain/countEvent';
import type { Database } from '../src/services/Database';
import { readEventsAfter } from '../src/storage/eventRepository';

const NO_LIMIT = -1;

/** Every stored event of `counterId`, oldest first. */
export function readEvents(
  database: Database,
  counterId: string,
): Promise<CountEvent[]> {
  return readEventsAfter(database, counterId, MIN_POSITION, NO_LIMIT);
}
