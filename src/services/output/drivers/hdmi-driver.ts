import type { FeedId } from '../../../domain/engine/scene-protocol';
import type { OutputOfKind } from '../../../domain/output/output-schema';
import { i18n } from '../../../i18n';
import type { ServiceContext } from '../../service-context';
import type { OutputDriver, StartRun } from './output-driver';

export function createHdmiDriver({ platform }: ServiceContext): OutputDriver<OutputOfKind<'hdmi'>> {
  const { externalDisplay } = platform;

  /** The prefix makes the engine treat the view as an output, with the Free watermark. */
  function setFeed(feed: FeedId): void {
    externalDisplay.showFeed(`output:${feed}`);
  }

  const startRun: StartRun = ({ feed }, listener) => {
    setFeed(feed);
    listener.onLive();
    return { setFeed, stop: () => externalDisplay.showFeed(null) };
  };

  return {
    recovery: 'wait',
    availability: {
      getUnavailableReason: () =>
        externalDisplay.isAttached() ? null : i18n.t('outputs.errors.noDisplay'),
      subscribe: externalDisplay.subscribeToAttachment,
    },
    prepareRun: async () => startRun,
  };
}
