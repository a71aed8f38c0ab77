import { useEffect, useRef, type ReactElement } from 'react';
import type { FeedId } from '../../src/domain/engine/scene-protocol';
import type { VideoViewComponent, VideoViewProps } from '../../src/platform/video-view';

const MAX_CANVAS_WIDTH = 1280;
const CANVAS_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
} as const;

/** Starts showing `feed` on `context`, and returns a function that stops it. */
export type AttachCanvas = (feed: FeedId, context: CanvasRenderingContext2D) => () => void;

/** Returns a video view whose canvas is attached, at its displayed size, while it is visible. */
export function createCanvasView(attachCanvas: AttachCanvas): VideoViewComponent {
  return function CanvasView({ feed }: VideoViewProps): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);

    useEffect(() => {
      const canvas = canvasRef.current as HTMLCanvasElement;
      let detachCanvas: (() => void) | undefined;
      const observer = new ResizeObserver(() => {
        detachCanvas?.();
        canvas.width = Math.min(MAX_CANVAS_WIDTH, canvas.clientWidth * devicePixelRatio);
        canvas.height = (canvas.width * 9) / 16;
        detachCanvas =
          canvas.height > 0
            ? attachCanvas(feed, canvas.getContext('2d') as CanvasRenderingContext2D)
            : undefined;
      });
      observer.observe(canvas);
      return () => {
        observer.disconnect();
        detachCanvas?.();
      };
    }, [feed]);

    return <canvas ref={canvasRef} data-feed={feed} style={CANVAS_STYLE} />;
  };
}
