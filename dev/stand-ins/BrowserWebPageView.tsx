import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { WebPageViewProps } from '../../src/platform/web-page-view';
import type { WebPageInput } from '../preview-server/web-page-relay';
import { pushedPictures } from './pushed-pictures';

/** Shows a page that runs on the preview server, and sends it the operator's input. */
export function BrowserWebPageView({
  ref,
  sourceId,
  url,
  isCapturing,
  onLoad,
  onFail,
}: WebPageViewProps): ReactElement {
  const socketRef = useRef<WebSocket>(null);
  const [image, setImage] = useState<ImageBitmap>();
  const reportLoad = useEffectEvent(onLoad);
  const reportFailure = useEffectEvent(onFail);
  const sendInput = (input: WebPageInput): void => socketRef.current?.send(JSON.stringify(input));
  useImperativeHandle(ref, () => ({ pressKey: (key) => sendInput({ type: 'key', key }) }));

  useEffect(() => {
    const socket = new WebSocket(`ws://${location.host}/dev/web-page?${encodeURIComponent(url)}`);
    socket.onmessage = async ({ data }: MessageEvent<Blob>) => {
      setImage(await createImageBitmap(data));
      reportLoad();
    };
    socket.onclose = () => reportFailure();
    socketRef.current = socket;
    return () => {
      socket.onclose = null;
      socket.close();
    };
  }, [url]);

  useEffect(() => {
    if (image && isCapturing) {
      pushedPictures.emit({ sourceId, image });
    }
  }, [sourceId, image, isCapturing]);

  function drawImage(canvas: HTMLCanvasElement | null): void {
    const context = canvas?.getContext('2d');
    if (image && context) {
      context.reset();
      context.drawImage(image, 0, 0);
    }
  }

  return (
    <canvas
      ref={drawImage}
      width={image?.width}
      height={image?.height}
      data-testid="web-page"
      tabIndex={-1}
      style={{ width: '100%', height: '100%', outline: 'none' }}
      onClick={({ currentTarget, nativeEvent: { offsetX, offsetY } }) =>
        sendInput({
          type: 'click',
          x: offsetX / currentTarget.clientWidth,
          y: offsetY / currentTarget.clientHeight,
        })
      }
      onWheel={({ deltaY }) => sendInput({ type: 'scroll', deltaY })}
      onKeyDown={({ key }) => sendInput({ type: 'key', key })}
    />
  );
}
