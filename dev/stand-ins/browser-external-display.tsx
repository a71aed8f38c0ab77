import { useSyncExternalStore, type ReactElement } from 'react';
import type { FeedId } from '../../src/domain/engine/scene-protocol';
import type { ExternalDisplay } from '../../src/platform/external-display';
import type { VideoViewComponent } from '../../src/platform/video-view';
import { createObservableValue } from '../../src/utils/observable-value';

/** The dev menu sets it. */
export const simulatedDisplayAttachment = createObservableValue(false);
const shownFeed = createObservableValue<FeedId | null>(null);

export const browserExternalDisplay: ExternalDisplay = {
  isAttached: simulatedDisplayAttachment.getValue,
  subscribeToAttachment: simulatedDisplayAttachment.subscribe,
  showFeed: shownFeed.setValue,
};

const DISPLAY_STYLE = {
  position: 'fixed',
  left: 44,
  bottom: 4,
  width: 192,
  height: 108,
  border: '2px solid #f5b83d',
  background: 'black',
  pointerEvents: 'none',
} as const;

/** The attached display, as a small picture over the app. */
export function SimulatedDisplay({
  VideoView,
}: {
  VideoView: VideoViewComponent;
}): ReactElement | null {
  const { subscribeToAttachment, isAttached } = browserExternalDisplay;
  const isVisible = useSyncExternalStore(subscribeToAttachment, isAttached);
  const feed = useSyncExternalStore(shownFeed.subscribe, shownFeed.getValue);
  return isVisible ? (
    <div role="img" aria-label="External display" style={DISPLAY_STYLE}>
      {feed && <VideoView feed={feed} />}
    </div>
  ) : null;
}
