import { createObservableValue } from '../../src/utils/observable-value';

/** No display is attached at first. */
export function createFakeExternalDisplay() {
  const isAttached = createObservableValue(false);
  const feed = createObservableValue<string | null>(null);
  return {
    isAttached: isAttached.getValue,
    subscribeToAttachment: isAttached.subscribe,
    setAttached: isAttached.setValue,
    showFeed: feed.setValue,
    getFeed: feed.getValue,
  };
}
