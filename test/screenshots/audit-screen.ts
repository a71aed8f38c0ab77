import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { isConsoleFault } from '../e2e/support/app-page';
import { findLayoutFaults } from './find-layout-faults';
import type { Insets } from './safe-area';

/** The rules that hold for VoiceOver and TalkBack too. The others are about HTML. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
  'role-img-alt',
];
/** WCAG sets no contrast for disabled and locked controls, which have this opacity. */
const DIMMED_SELECTOR = '[style*="opacity: 0.4;"]';
/** While a sheet is open, the screen behind it is out of reach. */
const SHEET_SELECTOR = '[aria-modal=true]';
/** Chromium's advice on the stand-in engine's canvases. */
const CANVAS_HINT_PREFIX = 'Canvas2D:';

async function findAccessibilityFaults(page: Page, rootSelector: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .withRules(AXE_RULES)
    .include(rootSelector)
    .exclude('.dev-menu')
    .exclude(DIMMED_SELECTOR)
    .exclude('[aria-hidden=true]')
    .analyze();
  const nodes = violations.flatMap(({ id, nodes: ruleNodes }) =>
    ruleNodes.map((node) => ({
      selector: String(node.target[0]),
      message: `${id}: ${[...node.any, ...node.all, ...node.none][0]?.message}`,
    })),
  );
  return page.evaluate(
    (faults) =>
      faults.map(({ selector, message }) => {
        const element = document.querySelector(selector);
        const name = element?.ariaLabel || element?.textContent || element?.outerHTML;
        return `"${name?.slice(0, 60)}" ${message}`;
      }),
    nodes,
  );
}

async function takeConsoleFaults(page: Page) {
  const messages = await page.consoleMessages();
  await page.clearConsoleMessages();
  return messages
    .filter((message) => message.type() === 'warning' || isConsoleFault(message))
    .filter((message) => !message.text().startsWith(CANVAS_HINT_PREFIX))
    .map((message) => `console ${message.type()}: ${message.text()}`);
}

/** Fails the test, without stopping it, with one line for each fault of the visible screen. */
export async function auditScreen(page: Page, name: string, insets: Insets) {
  const rootSelector = (await page.locator(SHEET_SELECTOR).count()) > 0 ? SHEET_SELECTOR : '#root';
  const faults = new Set([
    ...(await takeConsoleFaults(page)),
    ...(await page.evaluate(findLayoutFaults, { rootSelector, insets })),
    ...(await findAccessibilityFaults(page, rootSelector)),
  ]);
  expect.soft(faults.size, [...faults].map((fault) => `\n${name}: ${fault}`).join('')).toBe(0);
}
