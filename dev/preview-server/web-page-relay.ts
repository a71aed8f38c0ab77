import { setTimeout as sleep } from 'node:timers/promises';
import { chromium, type Browser, type Page } from '@playwright/test';
import type { WebSocket } from 'ws';
import { isHttpUrl } from '../../src/domain/source/web-address';
import { WEB_PAGE_SIZE } from '../../src/platform/web-page-view';
import { CHROMIUM_LAUNCH_OPTIONS } from '../chromium';

const CAPTURE_INTERVAL_MS = 200;
/** Pictures are 1280 by 720. */
const PICTURE_SCALE = 2 / 3;

/** Coordinates are fractions of the page's size. */
export type WebPageInput =
  | { type: 'click'; x: number; y: number }
  | { type: 'scroll'; deltaY: number }
  | { type: 'key'; key: string };

function applyInput(page: Page, input: WebPageInput): Promise<void> {
  switch (input.type) {
    case 'click':
      return page.mouse.click(input.x * WEB_PAGE_SIZE.width, input.y * WEB_PAGE_SIZE.height);
    case 'scroll':
      return page.mouse.wheel(0, input.deltaY);
    case 'key':
      return page.keyboard.press(input.key);
  }
}

async function streamPage(socket: WebSocket, page: Page, url: string): Promise<void> {
  const response = isHttpUrl(url) ? await page.goto(url) : null;
  if (!response?.ok()) {
    return;
  }
  // Chromium rejects the names of keys that it does not know.
  socket.on('message', (data) => applyInput(page, JSON.parse(String(data))).catch(console.warn));
  let previousPng: Buffer | undefined;
  while (socket.readyState === socket.OPEN) {
    // A capture fails while the page navigates.
    const png = await page.screenshot({ omitBackground: true }).catch(() => previousPng);
    if (png && !previousPng?.equals(png)) {
      socket.send(png);
    }
    previousPng = png;
    await sleep(CAPTURE_INTERVAL_MS);
  }
}

/**
 * A browser tab cannot read another site's pixels, so the page runs in a headless Chromium here.
 * Each change is sent as a PNG with alpha. The socket closes if the page fails to load.
 */
export async function relayWebPage(socket: WebSocket, encodedUrl: string): Promise<void> {
  let browser: Browser | undefined;
  try {
    browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
    const page = await browser.newPage({
      viewport: WEB_PAGE_SIZE,
      deviceScaleFactor: PICTURE_SCALE,
      acceptDownloads: false,
    });
    await streamPage(socket, page, decodeURIComponent(encodedUrl));
  } catch (error) {
    console.warn(`A web source failed: ${String(error).split('\n')[0]}`);
  } finally {
    socket.close();
    await browser?.close();
  }
}
