import type { Insets } from './safe-area';

interface LayoutAuditOptions {
  rootSelector: string;
  insets: Insets;
}

/** Runs in the page, so it can refer to nothing outside its own body. */
export function findLayoutFaults({ rootSelector, insets }: LayoutAuditOptions): string[] {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
  const CONTROL_SELECTOR = `input, textarea, ${CONTROL_ROLES.map((role) => `[role=${role}]`)}`;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX', length: innerWidth },
    { start: 'top', end: 'bottom', overflow: 'overflowY', length: innerHeight },
  ] as const;

  function listVisible(selector: string) {
    return [...document.querySelector(rootSelector)!.querySelectorAll(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
        !element.closest('[aria-hidden=true], [inert], .dev-menu'),
    );
  }

  /** Returns the fault of an element that leaves a clipping view, its control or the safe area. */
  function findOverflow(element: Element) {
    const box = element.getBoundingClientRect();
    for (const { start, end, overflow, length } of AXES) {
      const getExcess = (min: number, max: number) =>
        Math.round(Math.max(min - box[start], box[end] - max));
      let view = element.parentElement;
      for (
        ;
        view && !/auto|scroll/.test(getComputedStyle(view)[overflow]);
        view = view.parentElement
      ) {
        const style = getComputedStyle(view);
        const isClipping = style[overflow] !== 'visible';
        const isFilled = style.backgroundColor !== 'rgba(0, 0, 0, 0)';
        const bounds = view.getBoundingClientRect();
        const excess = getExcess(bounds[start], bounds[end]);
        if ((isClipping || isFilled) && excess > TOLERANCE) {
          return `${isClipping ? 'is cut off' : 'overflows its background'} by ${excess} pt (${start} or ${end})`;
        }
      }
      const isInScrollView = view !== null;
      const excess = getExcess(insets[start], length - insets[end]);
      if (!isInScrollView && excess > TOLERANCE) {
        return `is ${excess} pt outside the safe area (${start} or ${end})`;
      }
    }
  }

  function findSmallTarget(control: Element) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      return `is a touch target of ${Math.round(width)}×${Math.round(height)} pt`;
    }
  }

  function findTruncation(text: Element) {
    const { textOverflow, fontSize } = getComputedStyle(text);
    if (text.scrollWidth <= text.clientWidth + TOLERANCE) {
      return undefined;
    }
    if (textOverflow !== 'ellipsis') {
      return 'is wider than its box and has no ellipsis';
    }
    return text.clientWidth < 2.5 * parseFloat(fontSize)
      ? 'is truncated to almost nothing'
      : undefined;
  }

  function listFaults(selector: string, ...checks: ((element: Element) => string | undefined)[]) {
    return listVisible(selector).flatMap((element) =>
      checks
        .map((check) => check(element))
        .filter(Boolean)
        .map((fault) => `"${(element.ariaLabel || element.textContent)?.slice(0, 60)}" ${fault}`),
    );
  }

  return [
    ...listFaults(CONTROL_SELECTOR, findSmallTarget, findOverflow),
    // react-native-web gives `dir` to each outermost `Text`, and `tabindex` to each `Pressable`.
    ...listFaults('[dir=auto]:not(input, textarea, :empty)', findTruncation, findOverflow),
    ...listFaults(
      '[tabindex="0"]:not([role], input, textarea)',
      () => 'is pressable but has no role',
    ),
  ];
}
