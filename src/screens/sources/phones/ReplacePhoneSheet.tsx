import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useOverlayControls } from '../../../components/overlay/overlay-context';
import { SectionLabel, Text } from '../../../components/Text';
import { MAX_INPUT_COUNT_PER_KIND } from '../../../domain/entitlement/gates';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';
import type { PhoneSource } from '../../../services/camera/phone-sources';
import { useTheme } from '../../../theme/theme';
import { PairingFrame } from './PairingFrame';
import { AcceptedSlot, FreeSlot, WaitingSlot } from './PhoneSlots';
import { useWaitingCameras } from './use-waiting-cameras';

/** The old phone stays connected until the operator accepts the new one, if the session has room. */
export function ReplacePhoneSheet({ source }: { source: PhoneSource }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { phones } = useRuntime().services;
  const { closeOverlay } = useOverlayControls();
  const waitingCameras = useWaitingCameras();
  const isSessionFull = useAppStore(
    'cameraSession',
    ({ cameras }) =>
      Object.values(cameras).filter(({ isAccepted }) => isAccepted).length >=
      MAX_INPUT_COUNT_PER_KIND,
  );

  function replacePhone(cameraId: string): void {
    phones.replacePhone(source, cameraId);
    closeOverlay();
  }

  const disconnectButton = (
    <Button
      variant="link"
      label={t('phones.pairing.disconnect')}
      onPress={() => phones.disconnectPhone(source.cameraDeviceId)}
      classes="-mr-3"
    />
  );

  return (
    <PairingFrame title={t('phones.pairing.replaceTitle', { name: source.name })}>
      <SectionLabel>{t('phones.pairing.currentDevice')}</SectionLabel>
      <AcceptedSlot source={source} />
      <View style={tw('mt-2')}>
        <SectionLabel>{t('phones.pairing.newDevice')}</SectionLabel>
      </View>
      {isSessionFull && (
        <Notice
          tone="warning"
          message={t('phones.pairing.sessionFull')}
          action={disconnectButton}
        />
      )}
      {waitingCameras.map((camera) => (
        <WaitingSlot key={camera.cameraId} camera={camera} onAccept={replacePhone} />
      ))}
      {!isSessionFull && waitingCameras.length === 0 && <FreeSlot />}
      <Text classes="text-muted">{t('phones.pairing.replaceNote', { name: source.name })}</Text>
    </PairingFrame>
  );
}
