import { createContext, useCallback, useContext, type ReactElement } from 'react';
import { useTheme, type Scheme } from '../../theme/theme';

export interface OverlayControls {
  /** Closes the sheet that the caller is in. */
  closeOverlay(): void;
  /** Replaces what the backdrop, the close button and the system's back action do. */
  setDismissHandler(handler: () => void): void;
}

export const OpenOverlayContext = createContext<
  ((element: ReactElement, scheme: Scheme) => void) | null
>(null);
export const OverlayControlsContext = createContext<OverlayControls | null>(null);
export const IsTopOverlayContext = createContext(false);

/** Returns a function that shows a sheet above everything, by default in the caller's theme. */
export function useOpenOverlay(sheetScheme?: Scheme): (element: ReactElement) => void {
  const openOverlay = useContext(OpenOverlayContext);
  const theme = useTheme();
  const scheme = sheetScheme ?? theme.scheme;
  if (!openOverlay) {
    throw new Error('useOpenOverlay must be called below OverlayHost');
  }
  return useCallback((element) => openOverlay(element, scheme), [openOverlay, scheme]);
}

export function useOverlayControls(): OverlayControls {
  const controls = useContext(OverlayControlsContext);
  if (!controls) {
    throw new Error('useOverlayControls must be called inside an overlay');
  }
  return controls;
}
