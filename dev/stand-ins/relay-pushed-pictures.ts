import { PUSH_HEADER_BYTE_COUNT, type PushHeader } from '../relay-protocol';
import { createCanvasContext } from './engine/stand-in-context';
import { pushedPictures, type PushedImage } from './pushed-pictures';

const RETRY_DELAY_MS = 20;

/** Returns the relay's binary message: a header, then RGBA with premultiplied alpha. */
function encodePushedPicture({ sourceId, image }: PushedImage): Uint8Array<ArrayBuffer> {
  const { width, height } = image;
  const context = createCanvasContext(width, height);
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  for (let offset = 0; offset < data.length; offset += 4) {
    const alpha = data[offset + 3]! / 255;
    if (alpha < 1) {
      data[offset]! *= alpha;
      data[offset + 1]! *= alpha;
      data[offset + 2]! *= alpha;
    }
  }
  const header: PushHeader = { sourceId, width, height };
  const message = new Uint8Array(PUSH_HEADER_BYTE_COUNT + data.length);
  message.set(new TextEncoder().encode(JSON.stringify(header).padEnd(PUSH_HEADER_BYTE_COUNT)));
  message.set(data, PUSH_HEADER_BYTE_COUNT);
  return message;
}

/** Sends each source's newest picture whenever `socket` has sent the ones before. */
export function relayPushedPictures(socket: WebSocket): void {
  const pendingPictures = new Map<string, PushedImage>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function sendPendingPictures(): void {
    clearTimeout(retryTimer);
    if (socket.bufferedAmount > 0) {
      retryTimer = setTimeout(sendPendingPictures, RETRY_DELAY_MS);
      return;
    }
    pendingPictures.forEach((picture) => socket.send(encodePushedPicture(picture)));
    pendingPictures.clear();
  }

  pushedPictures.subscribe((picture) => {
    pendingPictures.set(picture.sourceId, picture);
    sendPendingPictures();
  });
}
