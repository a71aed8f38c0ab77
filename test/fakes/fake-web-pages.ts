import type { WebPageKey, WebPageViewProps } from '../../src/platform/web-page-view';
import { useEffect, useImperativeHandle } from 'react';

/** Tests read a page's latest props and call its `onLoad` or `onFail`. */
export function createFakeWebPages() {
  const webPages = {
    mountedPages: new Map<string, WebPageViewProps>(),
    loadedUrls: [] as string[],
    pressedKeys: [] as WebPageKey[],
  };

  function WebPageView(props: WebPageViewProps) {
    useImperativeHandle(props.ref, () => ({ pressKey: (key) => webPages.pressedKeys.push(key) }));
    useEffect(() => void webPages.loadedUrls.push(props.url), [props.url]);
    useEffect(() => {
      webPages.mountedPages.set(props.sourceId, props);
      return () => void webPages.mountedPages.delete(props.sourceId);
    });
    return null;
  }

  return { WebPageView, webPages };
}
