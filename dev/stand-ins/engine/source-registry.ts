import isEqual from 'fast-deep-equal';
import type { EngineSourceDescriptor } from '../../../src/domain/engine/protocol';
import { openCaptureSource } from './capture-source';
import { openColorSource } from './color-source';
import { openImageSource, openMediaSource } from './file-sources';
import { loadMedia } from './load-media';
import { openNdiSource } from './ndi-source';
import { openPushedSource } from './pushed-source';
import { openSrtSource } from './srt-link';
import type { StandInContext } from './stand-in-context';
import type { StandInSource } from './stand-in-source';

export type FindSource = (sourceId: string) => StandInSource | undefined;

function openSource(context: StandInContext, descriptor: EngineSourceDescriptor): StandInSource {
  switch (descriptor.kind) {
    case 'color':
      return openColorSource(context, descriptor);
    case 'image':
      return openImageSource(context, descriptor);
    case 'media':
      return openMediaSource(context, descriptor);
    case 'capture':
      return openCaptureSource(context, descriptor);
    case 'pushed':
      return openPushedSource(context, descriptor);
    case 'srt':
      return openSrtSource(context, descriptor);
    case 'ndi':
      return openNdiSource(context, descriptor);
  }
}

export function startSourceRegistry(context: StandInContext): FindSource {
  let entries = new Map<string, { descriptor: EngineSourceDescriptor; source: StandInSource }>();
  const findSource: FindSource = (sourceId) => entries.get(sourceId)?.source;

  function reuseOrOpenSource(descriptor: EngineSourceDescriptor): StandInSource {
    const entry = entries.get(descriptor.id);
    if (
      entry &&
      (isEqual(entry.descriptor, descriptor) || entry.source.updateDescriptor?.(descriptor))
    ) {
      return entry.source;
    }
    return openSource(context, descriptor);
  }

  context.onCommand('setSources', ({ sources }) => {
    const previousEntries = entries;
    entries = new Map(
      sources.map((descriptor) => [
        descriptor.id,
        { descriptor, source: reuseOrOpenSource(descriptor) },
      ]),
    );
    previousEntries.forEach(
      ({ source }, sourceId) => findSource(sourceId) !== source && source.close?.(),
    );
  });
  context.onCommand('controlMedia', (command) =>
    findSource(command.sourceId)?.controlMedia?.(command),
  );
  context.onCommand('probeMedia', async ({ requestId, kind, path }) => {
    const result = await loadMedia(
      kind === 'image' ? new Image() : document.createElement('video'),
      path,
    );
    context.emitEvent({ type: 'mediaProbed', requestId, ...result });
  });
  return findSource;
}
