import type { ComponentType } from 'react';
import type { FeedId } from '../domain/engine/scene-protocol';

export interface VideoViewProps {
  feed: FeedId;
}

/** Fills its parent with a feed of the engine, and takes no touches. */
export type VideoViewComponent = ComponentType<VideoViewProps>;
