import { fromHundredths, toHundredths } from '../domain/amount';
import type { CountEvent, EventKind, EventOrigin } from '../domain/countEvent';

export type EventRow = {
  id: string;
  counter_id: string;
  sort_key: number;
  timestamp: number;
  utc_offset: number;
  local_day: string;
  kind: EventKind;
  delta: number;
  value_after: number;
  origin: EventOrigin;
  recorded_day: string | null;
};

export function encodeEvent(event: CountEvent): EventRow {
  return {
    id: event.id,
    counter_id: event.counterId,
    sort_key: event.sortKey,
    timestamp: event.timestamp,
    utc_offset: event.utcOffset,
    local_day: event.localDay,
    kind: event.kind,
    delta: toHundredths(event.delta),
    value_after: toHundredths(event.valueAfter),
    origin: event.origin,
    recorded_day: event.recordedDay,
  };
}

export function decodeEvent(row: EventRow): CountEvent {
  return {
    id: row.id,
    counterId: row.counter_id,
    sortKey: row.sort_key,
    timestamp: row.timestamp,
    utcOffset: row.utc_offset,
    localDay: row.local_day,
    kind: row.kind,
    delta: fromHundredths(row.delta),
    valueAfter: fromHundredths(row.value_after),
    origin: row.origin,
    recordedDay: row.recorded_day,
  };
}
