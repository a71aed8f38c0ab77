import type { SourceDescriptor } from '../../../src/domain/engine/source-protocol';
import { createCanvasContext, type StandInContext } from './stand-in-context';
import type { StandInSource } from './stand-in-source';

const WIDTH = 256;
const HEIGHT = 144;

export function openColorSource(
  { emitEvent }: StandInContext,
  descriptor: Extract<SourceDescriptor, { kind: 'color' }>,
): StandInSource {
  const context = createCanvasContext(WIDTH, HEIGHT);
  const angle = (descriptor.gradientAngle * Math.PI) / 180;
  const halfLength = (Math.abs(WIDTH * Math.sin(angle)) + Math.abs(HEIGHT * Math.cos(angle))) / 2;
  const [offsetX, offsetY] = [Math.sin(angle) * halfLength, -Math.cos(angle) * halfLength];
  const gradient = context.createLinearGradient(
    WIDTH / 2 - offsetX,
    HEIGHT / 2 - offsetY,
    WIDTH / 2 + offsetX,
    HEIGHT / 2 + offsetY,
  );
  gradient.addColorStop(0, descriptor.colorA);
  gradient.addColorStop(1, descriptor.colorB ?? descriptor.colorA);
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH, HEIGHT);

  emitEvent({ type: 'sourceStatus', sourceId: descriptor.id, status: 'ready', info: null });
  const picture = {
    image: context.canvas,
    width: WIDTH,
    height: HEIGHT,
    revision: JSON.stringify(descriptor),
  };
  return { getPicture: () => picture };
}
