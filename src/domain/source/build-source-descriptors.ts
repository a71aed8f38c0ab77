import type { EngineSourceDescriptor } from '../engine/protocol';
import type { Source } from './source-schema';

/** `resolvePath` turns a stored relative path into the absolute one that the engine opens. */
export function buildSourceDescriptors(
  sources: readonly Source[],
  resolvePath: (path: string) => string,
): EngineSourceDescriptor[] {
  return sources.flatMap((source): EngineSourceDescriptor | [] => {
    const { id } = source;
    switch (source.kind) {
      case 'color':
        return {
          id,
          kind: 'color',
          colorA: source.colorA,
          colorB: source.colorB,
          gradientAngle: source.gradientAngle,
        };
      case 'image':
        return { id, kind: 'image', path: resolvePath(source.fileUri) };
      case 'media':
        return { id, kind: 'media', path: resolvePath(source.fileUri), loop: source.loop };
      case 'web':
        return { id, kind: 'pushed', signalLoss: null, audio: null };
      default:
        return [];
    }
  });
}
