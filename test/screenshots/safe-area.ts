import type { CDPSession, Page } from '@playwright/test';
import { isPhone } from '../e2e/support/app-page';

/** Of an 11-inch iPad Pro and an iPhone 14. */
const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };
const PORTRAIT_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_PHONE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };
/** Of an iPhone SE, which has a home button. */
const PORTRAIT_SMALL_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };
const LANDSCAPE_SMALL_PHONE_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const MAX_SMALL_PHONE_LENGTH = 667;

export type Insets = typeof TABLET_INSETS;

/** An override lasts as long as its session. */
const sessions = new WeakMap<Page, CDPSession>();

function getPhoneInsets({ width, height }: { width: number; height: number }): Insets {
  if (Math.max(width, height) <= MAX_SMALL_PHONE_LENGTH) {
    return width > height ? LANDSCAPE_SMALL_PHONE_INSETS : PORTRAIT_SMALL_PHONE_INSETS;
  }
  return width > height ? LANDSCAPE_PHONE_INSETS : PORTRAIT_PHONE_INSETS;
}

/** Gives `page` the safe-area insets of a device of its size, and returns them. */
export async function applySafeArea(page: Page): Promise<Insets> {
  const insets = isPhone(page) ? getPhoneInsets(page.viewportSize()!) : TABLET_INSETS;
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return insets;
}
