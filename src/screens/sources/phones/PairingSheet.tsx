import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useOpenOverlay, useOverlayControls } from '../../../components/overlay/overlay-context';
import { SwitchRow } from '../../../components/SwitchRow';
import { SectionLabel } from '../../../components/Text';
import { MAX_FREE_INPUT_COUNT, MAX_INPUT_COUNT_PER_KIND } from '../../../domain/entitlement/gates';
import { useAppStore, useRuntime, useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import type { PhoneSource } from '../../../services/camera/phone-sources';
import { hasActiveOutput } from '../../../stores/output-store';
import { PairingFrame } from './PairingFrame';
import { AcceptedSlot, FreeSlot, WaitingSlot } from './PhoneSlots';
import { ReplacePhoneSheet } from './ReplacePhoneSheet';
import { useWaitingCameras } from './use-waiting-cameras';

/** A change reconnects every phone, so it waits until nothing is on air. */
function LatencyRow(): ReactElement {
  const { t } = useTranslation();
  const { preferences } = useRuntime().stores;
  const isOn = useAppStore('preferences', ({ phoneLatency }) => phoneLatency === 'low');
  const isOutputRunning = useAppStore('outputs', hasActiveOutput);
  return (
    <SwitchRow
      title={t('phones.pairing.lowLatency')}
      subtitle={t(`phones.pairing.${isOutputRunning ? 'lowLatencyLocked' : 'lowLatencyHint'}`)}
      disabled={isOutputRunning}
      isOn={isOn}
      onChange={(isLow) => preferences.setState({ phoneLatency: isLow ? 'low' : 'standard' })}
    />
  );
}

export function PairingSheet(): ReactElement {
  const { t } = useTranslation();
  const { isPhone, isLandscape } = useScreenClass();
  const { phones } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlayControls();
  const sources = useShow((document) => document.sources);
  const isFree = useAppStore('account', ({ entitlement }) => entitlement === 'free');
  const waitingCameras = useWaitingCameras();

  const phoneSources = sources.filter((source) => source.kind === 'camera');
  const takenSlotCount = phoneSources.length + waitingCameras.length;
  const inputCount = takenSlotCount + sources.filter(({ kind }) => kind === 'ndi').length;
  const freeSlotCount = Math.max(0, MAX_INPUT_COUNT_PER_KIND - takenSlotCount);

  function startReplacing(source: PhoneSource): void {
    closeOverlay();
    openOverlay(<ReplacePhoneSheet source={source} />);
  }

  const doneButton = (
    <Button size="large" label={t('phones.pairing.done')} onPress={closeOverlay} classes="flex-1" />
  );

  return (
    <PairingFrame
      title={t('phones.pairing.title')}
      footer={!(isPhone && isLandscape) && doneButton}
    >
      <SectionLabel>
        {t('phones.pairing.slots', { count: phoneSources.length, limit: MAX_INPUT_COUNT_PER_KIND })}
      </SectionLabel>
      {waitingCameras.map((camera) => (
        <WaitingSlot key={camera.cameraId} camera={camera} onAccept={phones.acceptPhone} />
      ))}
      {phoneSources.map((source) => (
        <AcceptedSlot key={source.id} source={source} onReplace={() => startReplacing(source)} />
      ))}
      {Array.from({ length: freeSlotCount }, (_, index) => (
        <FreeSlot key={index} needsPro={isFree && inputCount + index >= MAX_FREE_INPUT_COUNT} />
      ))}
      <LatencyRow />
    </PairingFrame>
  );
}
