import type { ComponentType } from 'react';

export interface AdSlotProps {
  /** Opens the Paywall. */
  onUpgradePress: () => void;
  /** No ad can be shown; the parent collapses the slot. */
  onError: () => void;
}

/** The banner that free users see at the bottom of Home. */
export type AdSlot = ComponentType<AdSlotProps>;
