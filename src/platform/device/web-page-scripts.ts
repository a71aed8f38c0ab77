import { WEB_PAGE_SIZE, type WebPageKey } from '../web-page-view';

const KEY_CODES: Record<WebPageKey, number> = { ArrowLeft: 37, ArrowRight: 39 };

/** The engine cannot capture a page's sound, so it would reach only the device's speaker. */
export const MUTE_SCRIPT = `
  addEventListener('play', (event) => { event.target.muted = true; }, true);
  true;`;

/** Lays the page out at `WEB_PAGE_SIZE` in a view that is `viewWidth` points wide. */
export function createViewportScript(viewWidth: number): string {
  const scale = viewWidth / WEB_PAGE_SIZE.width;
  const content = `width=${WEB_PAGE_SIZE.width}, initial-scale=${scale}, minimum-scale=${scale}, maximum-scale=${scale}`;
  return `
    document.querySelectorAll('meta[name=viewport]').forEach((meta) => meta.remove());
    document.head.append(
      Object.assign(document.createElement('meta'), { name: 'viewport', content: '${content}' }),
    );
    true;`;
}

/** Presentation tools still read the deprecated `keyCode`, so the events have it too. */
export function createKeyScript(key: WebPageKey): string {
  const keyCode = KEY_CODES[key];
  const options = { key, code: key, keyCode, which: keyCode, bubbles: true, cancelable: true };
  return `
    ['keydown', 'keyup'].forEach((type) =>
      (document.activeElement || document).dispatchEvent(
        new KeyboardEvent(type, ${JSON.stringify(options)}),
      ),
    );
    true;`;
}
