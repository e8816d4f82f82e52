import type { ComponentType } from 'react';

export interface AdSlotProps {
  /** True only once the user has granted consent. A slot is never given a position. */
  personalised: boolean;
}

/** Renders a banner at its own height, or nothing while it has no ad. */
export type AdSlot = ComponentType<AdSlotProps>;
