import NativeExternalDisplay from '../../../specs/NativeExternalDisplay';
import type { ExternalDisplay } from '../external-display';

export const deviceExternalDisplay: ExternalDisplay = {
  isAttached: () => NativeExternalDisplay.isAttached(),
  subscribeToAttachment(listener) {
    const subscription = NativeExternalDisplay.onAttachmentChange(listener);
    return () => subscription.remove();
  },
  showFeed: (feed) => NativeExternalDisplay.setFeed(feed),
};
