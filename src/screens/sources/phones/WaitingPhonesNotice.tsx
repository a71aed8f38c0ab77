import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { PairingSheet } from './PairingSheet';
import { useWaitingCameras } from './use-waiting-cameras';

/** For a phone that entered the code after the pairing sheet was closed. */
export function WaitingPhonesNotice(): ReactElement | null {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const count = useWaitingCameras().length;
  if (count === 0) {
    return null;
  }
  const reviewButton = (
    <Button
      variant="link"
      label={t('phones.review')}
      onPress={() => openOverlay(<PairingSheet />)}
      classes="-mr-3"
    />
  );
  return (
    <Notice
      tone="accent"
      message={t('phones.waitingNotice', { count })}
      action={reviewButton}
      classes="mx-3 mb-1"
    />
  );
}
