import type { Goal } from '../../domain/goal';
import type { LocalDay } from '../../domain/localDay';
import type { ImportNotice, PeerSource } from '../ImportContent';

/** 50 MB, unpacked. Another app's file is parsed in memory. */
export const MAX_PEER_BYTE_COUNT = 50 * 2 ** 20;

export interface PeerEntry {
  /** A timestamp, or a day where the app records no time. */
  time: number | LocalDay;
  /** Above 0, with at most 2 decimals. */
  amount: number;
}

/** Fields that the other app does not export are left out. */
export interface PeerCounter {
  name: string;
  /** Oldest first. */
  entries: PeerEntry[];
  unit?: string;
  color?: string;
  goal?: Goal;
  archived?: boolean;
}

/** Another app's file, parsed but not yet converted to records. */
export interface PeerExport {
  source: PeerSource;
  counters: PeerCounter[];
  notices: Set<ImportNotice>;
}
