import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FRAME_ASPECT_RATIO } from '../../domain/document/video-settings';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import type { WebPageHandle } from '../../platform/web-page-view';
import type { WebPageStatus } from '../../stores/web-page-store';
import { useTheme } from '../../theme/theme';
import { omitKey } from '../../utils/omit-key';
import { useShowLock } from '../lock/use-show-lock';

/** Lets the page paint, and lets a failure arrive, which Android reports after the load. */
const CAPTURE_DELAY_MS = 300;
const HIDDEN_FRAME = { x: 0, y: 0, width: 320 };

interface HostedWebPageProps {
  sourceId: string;
  url: string;
}

/** One load of a page. It is captured only once loaded, so no blank or error page goes on air. */
export function HostedWebPage({ sourceId, url }: HostedWebPageProps): ReactElement {
  const { platform, stores } = useRuntime();
  const { colors } = useTheme();
  const { isLocked } = useShowLock();
  const pageRef = useRef<WebPageHandle>(null);
  const [hasLoaded, setHasLoaded] = useState(false);
  const [status, setStatus] = useState<WebPageStatus>('loading');
  const visibleFrame = useAppStore('webPages', (state) => state.visibleFrame);
  const isVisible = visibleFrame?.sourceId === sourceId && status === 'loaded' && !isLocked;
  const { x, y, width } = isVisible ? visibleFrame : HIDDEN_FRAME;

  useEffect(() => {
    if (hasLoaded && status === 'loading') {
      const timer = setTimeout(() => setStatus('loaded'), CAPTURE_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [hasLoaded, status]);

  useEffect(() => {
    const { setState } = stores.webPages;
    setState(({ statuses }) => ({ statuses: { ...statuses, [sourceId]: status } }));
    return () => setState(({ statuses }) => ({ statuses: omitKey(statuses, sourceId) }));
  }, [stores, sourceId, status]);

  useEffect(
    () =>
      stores.webPages.subscribe(({ keyPress }, previous) => {
        if (keyPress !== previous.keyPress && keyPress?.sourceId === sourceId) {
          pageRef.current?.pressKey(keyPress.key);
        }
      }),
    [stores, sourceId],
  );

  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      style={{
        position: 'absolute',
        backgroundColor: colors.video,
        left: x,
        top: y,
        width,
        aspectRatio: FRAME_ASPECT_RATIO,
        zIndex: isVisible ? 1 : 0,
        pointerEvents: isVisible ? 'auto' : 'none',
      }}
    >
      <platform.WebPageView
        ref={pageRef}
        sourceId={sourceId}
        url={url}
        width={width}
        isCapturing={status === 'loaded'}
        onLoad={() => setHasLoaded(true)}
        onFail={() => setStatus('failed')}
      />
    </View>
  );
}
