import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useAppStore } from '../../hooks/use-runtime';
import { ThemeProvider, type Scheme } from '../../theme/theme';
import { createId } from '../../utils/create-id';
import { ErrorBoundary } from '../ErrorBoundary';
import { SheetLock } from '../lock/SheetLock';
import { useShowLock } from '../lock/use-show-lock';
import {
  IsTopOverlayContext,
  OpenOverlayContext,
  OverlayControlsContext,
  type OverlayControls,
} from './overlay-context';
import { ToastView } from './ToastView';

const ALL_ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface Overlay {
  id: string;
  element: ReactElement;
  scheme: Scheme;
  controls: OverlayControls;
  dismiss(): void;
}

/** Stacks all sheets in one native modal, because iOS presents only one at a time. */
function OverlayStack({ overlays }: { overlays: Overlay[] }): ReactElement {
  const { isLocked, showUnlockHint } = useShowLock();
  const topOverlay = overlays.at(-1);
  if (!topOverlay) {
    return <ToastView />;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ALL_ORIENTATIONS}
      onRequestClose={isLocked ? showUnlockHint : topOverlay.dismiss}
    >
      <GestureHandlerRootView>
        <SheetLock>
          {overlays.map(({ id, element, scheme, controls }) => (
            <View key={id} aria-hidden={id !== topOverlay.id} style={StyleSheet.absoluteFill}>
              <ThemeProvider scheme={scheme}>
                <OverlayControlsContext value={controls}>
                  <IsTopOverlayContext value={id === topOverlay.id}>{element}</IsTopOverlayContext>
                </OverlayControlsContext>
              </ThemeProvider>
            </View>
          ))}
        </SheetLock>
        <ToastView />
      </GestureHandlerRootView>
    </Modal>
  );
}

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);

  // A show's sheets read the show, so they must be gone in the render in which it closes.
  const documentId = useAppStore('document', ({ document }) => document?.id);
  const [overlayDocumentId, setOverlayDocumentId] = useState(documentId);
  if (documentId !== overlayDocumentId) {
    setOverlayDocumentId(documentId);
    setOverlays(overlayDocumentId ? [] : overlays);
  }

  const openOverlay = useCallback((element: ReactElement, scheme: Scheme) => {
    // A sheet avoids only a keyboard that opens after it.
    Keyboard.dismiss();
    const id = createId();
    const closeOverlay = (): void =>
      setOverlays((current) => current.filter((overlay) => overlay.id !== id));
    let dismissHandler = closeOverlay;
    const controls = {
      closeOverlay,
      setDismissHandler: (handler: () => void) => void (dismissHandler = handler),
    };
    setOverlays((current) => [
      ...current,
      { id, element, scheme, controls, dismiss: () => dismissHandler() },
    ]);
  }, []);

  return (
    <OpenOverlayContext value={openOverlay}>
      {children}
      <ErrorBoundary onRecover={() => setOverlays([])}>
        <OverlayStack overlays={overlays} />
      </ErrorBoundary>
    </OpenOverlayContext>
  );
}
