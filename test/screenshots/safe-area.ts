import type { CDPSession, Page } from '@playwright/test';
import { isPhone } from '../e2e/support/app-page';

/** Of an 11-inch iPad Pro and an iPhone 14. */
const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };
const PORTRAIT_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_PHONE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };

export type Insets = typeof TABLET_INSETS;

/** An override lasts as long as its session. */
const sessions = new WeakMap<Page, CDPSession>();

/** Gives `page` the safe-area insets of a device of its size, and returns them. */
export async function applySafeArea(page: Page): Promise<Insets> {
  const { width, height } = page.viewportSize()!;
  const phoneInsets = width > height ? LANDSCAPE_PHONE_INSETS : PORTRAIT_PHONE_INSETS;
  const insets = isPhone(page) ? phoneInsets : TABLET_INSETS;
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return insets;
}
