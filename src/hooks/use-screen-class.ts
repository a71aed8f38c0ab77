import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIDE = 600;

export interface ScreenClass {
  /** By the window's size, so a tablet's narrow split view counts as a phone. */
  isPhone: boolean;
  isLandscape: boolean;
}

export function useScreenClass(): ScreenClass {
  const { width, height } = useWindowDimensions();
  return { isPhone: Math.min(width, height) < MIN_TABLET_SIDE, isLandscape: width > height };
}
