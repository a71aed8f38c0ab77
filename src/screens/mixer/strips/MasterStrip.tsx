import Headphones from 'lucide-react-native/icons/headphones';
import HeadphoneOff from 'lucide-react-native/icons/headphone-off';
import Speaker from 'lucide-react-native/icons/speaker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fader } from '../../../components/audio/Fader';
import { LevelText } from '../../../components/audio/LevelText';
import { MasterMeters } from '../../../components/audio/Meters';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { SectionLabel } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppStore, useRuntime, useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { LoudnessReadout } from '../Readouts';
import { LoudnessSheet } from '../sheets/LoudnessSheet';
import { MonitorSheet } from '../sheets/MonitorSheet';

export function MasterStrip(): ReactElement {
  const { t } = useTranslation();
  const { isPhone } = useScreenClass();
  const openOverlay = useOpenOverlay();
  const { mixer } = useRuntime().services;
  const faderDb = useShow(({ audio }) => audio.masterFaderDb);
  const { hasHeadphones, isSpeakerOn, soloIndices } = useAppStore('audio', (state) => state);
  const iconWithoutHeadphones = isSpeakerOn ? Speaker : HeadphoneOff;

  return (
    <Card classes={['p-1.5', isPhone ? 'w-22' : 'w-25']}>
      <Touchable
        aria-label={t('mixer.loudness.title')}
        onPress={() => openOverlay(<LoudnessSheet />)}
        classes="mt-px h-11 items-center justify-center gap-1"
      >
        <SectionLabel>{t('mixer.master')}</SectionLabel>
        <LoudnessReadout measure="shortTermLufs" hasUnit classes="text-xs" />
      </Touchable>
      <Fader
        owner={t('mixer.master')}
        levelDb={faderDb}
        onChange={mixer.setMasterFader}
        capColor="accent"
        hasScale
        meter={<MasterMeters />}
      />
      <LevelText levelDb={faderDb} classes="mb-[7px] mt-1.5 text-center" />
      <IconButton
        icon={hasHeadphones ? Headphones : iconWithoutHeadphones}
        label={t('mixer.monitor.title')}
        variant={soloIndices.length > 0 ? 'selected' : 'secondary'}
        onPress={() => openOverlay(<MonitorSheet />)}
        classes="w-full"
      />
    </Card>
  );
}
