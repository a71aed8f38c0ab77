import type { FeedId } from '../domain/engine/scene-protocol';

/** A display on the device's HDMI or USB-C port. */
export interface ExternalDisplay {
  isAttached(): boolean;
  /** Calls `listener` after each change. Returns a function that ends the subscription. */
  subscribeToAttachment(listener: (isAttached: boolean) => void): () => void;
  /** Shows `feed` full screen, or black for null, on this and any later attached display. */
  showFeed(feed: FeedId | null): void;
}
