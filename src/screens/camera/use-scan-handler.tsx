import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../components/overlay/Confirmation';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { parsePairingLink, type Invitation } from '../../domain/camera/pairing-link';
import { useRuntime } from '../../hooks/use-runtime';

/** A code is acted on again only after it has been out of view for this long. */
const RESCAN_DELAY_MS = 2000;

export interface ScanHandler {
  /** Whether the last QR code in view was not a pairing code. */
  isWrongCode: boolean;
  handleScan(text: string): void;
}

/** Joins the scanned session, after a confirmation if its server is unfamiliar. */
export function useScanHandler(): ScanHandler {
  const { t } = useTranslation();
  const { cameraMode } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  const [isWrongCode, setIsWrongCode] = useState(false);
  const lastSeenTimesMs = useRef(new Map<string, number>());

  function renderConfirmation(invitation: Invitation): ReactElement {
    return (
      <Confirmation
        title={t('camera.join.unknownServerTitle')}
        message={t('camera.join.unknownServerMessage', { server: invitation.serverUrl })}
        confirmLabel={t('camera.join.confirm')}
        isDestructive={false}
        onConfirm={() => cameraMode.joinSession(invitation)}
      />
    );
  }

  function handleScan(text: string): void {
    const lastSeenTimeMs = lastSeenTimesMs.current.get(text) ?? -Infinity;
    lastSeenTimesMs.current.set(text, Date.now());
    if (Date.now() - lastSeenTimeMs < RESCAN_DELAY_MS) {
      return;
    }
    const invitation = parsePairingLink(text);
    setIsWrongCode(invitation === null);
    if (invitation && cameraMode.isKnownServer(invitation.serverUrl)) {
      void cameraMode.joinSession(invitation);
    } else if (invitation) {
      openOverlay(renderConfirmation(invitation));
    }
  }

  return { isWrongCode, handleScan };
}
