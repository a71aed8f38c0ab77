import { PUSH_HEADER_BYTE_COUNT, type PushHeader } from '../push-message';
import { createCanvasContext } from './engine/stand-in-context';
import type { PushedImage } from './pushed-pictures';

/** Returns the relay's binary message: a header, then RGBA with premultiplied alpha. */
export function encodePushedPicture({ sourceId, image }: PushedImage): Uint8Array<ArrayBuffer> {
  const { width, height } = image;
  const context = createCanvasContext(width, height);
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  for (let offset = 0; offset < data.length; offset += 4) {
    const alpha = data[offset + 3]! / 255;
    data[offset]! *= alpha;
    data[offset + 1]! *= alpha;
    data[offset + 2]! *= alpha;
  }
  const header: PushHeader = { sourceId, width, height };
  const message = new Uint8Array(PUSH_HEADER_BYTE_COUNT + data.length);
  message.set(new TextEncoder().encode(JSON.stringify(header).padEnd(PUSH_HEADER_BYTE_COUNT)));
  message.set(data, PUSH_HEADER_BYTE_COUNT);
  return message;
}
