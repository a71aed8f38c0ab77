import type { ViewStyle } from 'react-native';
import type { ScreenClass } from '../../hooks/use-screen-class';
import { getTopBarHeight } from '../show/top-bar-height';

/** A phone in landscape has its T-bar to the right of the monitors. */
const MAX_SHOW_WIDTHS = { tablet: 520, phoneLandscape: 300 };

/**
 * Returns a toast's style within the safe area. In a show it lies over the top of the monitors,
 * below the outputs' status and clear of the live controls.
 */
export function getToastPosition(
  isShowOpen: boolean,
  { isPhone, isLandscape }: ScreenClass,
): ViewStyle {
  if (!isShowOpen) {
    return { marginTop: 8, maxWidth: '100%', alignSelf: 'center' };
  }
  const phoneWidth = isLandscape ? MAX_SHOW_WIDTHS.phoneLandscape : '100%';
  return {
    marginTop: getTopBarHeight(isPhone),
    maxWidth: isPhone ? phoneWidth : MAX_SHOW_WIDTHS.tablet,
    alignSelf: 'flex-start',
  };
}
