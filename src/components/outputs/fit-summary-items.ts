/** Widths in points with the gap before each, at the usual text size, most important first. */
const ITEM_WIDTHS = { action: 50, alertLabel: 88, recording: 122, bitrate: 108, actionLabel: 68 };
const PHASE_PILL_WIDTH = 124;
const ALERT_ICON_WIDTH = 34;
export const GO_LIVE_WIDTH = 84;

/** Below this width, the phase pill shortens or drops its time. */
export const MIN_REGULAR_WIDTH = PHASE_PILL_WIDTH + ALERT_ICON_WIDTH;

export type SummaryItem = keyof typeof ITEM_WIDTHS;

/** Returns those of `candidates` that fit into `width` beside the phase pill and an alert's icon. */
export function fitSummaryItems(
  candidates: Record<SummaryItem, boolean>,
  width: number,
): SummaryItem[] {
  let freeWidth = width - PHASE_PILL_WIDTH - (candidates.alertLabel ? ALERT_ICON_WIDTH : 0);
  const fittingItems: SummaryItem[] = [];
  for (const [item, itemWidth] of Object.entries(ITEM_WIDTHS) as [SummaryItem, number][]) {
    if (candidates[item] && itemWidth <= freeWidth) {
      fittingItems.push(item);
      freeWidth -= itemWidth;
    }
  }
  return fittingItems;
}
