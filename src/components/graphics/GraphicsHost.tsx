import type { ReactElement } from 'react';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { HostedWebPage } from './HostedWebPage';

/**
 * The views that titles and web pages are drawn in. It precedes the navigator, so they outlive
 * every screen and are covered by it. A view that is hidden or off screen would stop rendering.
 */
export function GraphicsHost(): ReactElement {
  const { rasterizer } = useRuntime().platform;
  const sources = useAppStore('document', ({ document }) => document?.sources);
  const reloadCounts = useAppStore('webPages', (state) => state.reloadCounts);
  return (
    <>
      <rasterizer.Surface />
      {sources
        ?.filter((source) => source.kind === 'web')
        .map(({ id, url }) => (
          <HostedWebPage key={`${id} ${url} ${reloadCounts[id]}`} sourceId={id} url={url} />
        ))}
    </>
  );
}
