import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getInputName } from '../../../components/audio/input-names';
import { useChannel } from '../../../components/audio/use-channel';
import { getChannel } from '../../../domain/audio/channel-assignment';
import { formatDecibels } from '../../../domain/audio/decibels';
import { getFaderPosition, stepFaderLevel } from '../../../domain/audio/fader-taper';
import type { WheelTurn } from '../../../domain/switcher/wheel-motion';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';
import type { WheelTarget } from '../wheel/wheel-target';
import { WheelDial } from '../wheel/WheelDial';

/** One revolution is 30 dB. */
const DECIBELS_PER_STEP = 0.5;

function FaderDial(): ReactElement {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const index = useAppStore('selection', ({ channelIndex }) => channelIndex ?? 1);
  const { channel, condition } = useChannel(index);

  /** Reads the store, because several turns can arrive between two renders. */
  function moveFader({ stepCount }: WheelTurn): void {
    const document = stores.document.getState().getEditableDocument();
    if (document) {
      const { faderDb } = getChannel(document.audio, index);
      services.mixer.updateChannel(index, {
        faderDb: stepFaderLevel(faderDb, stepCount * DECIBELS_PER_STEP),
      });
    }
  }

  return (
    <WheelDial
      label={t('mixer.wheel', { index })}
      value={t('mixer.decibels', { level: formatDecibels(channel.faderDb) })}
      detail={channel.muted ? t('mixer.muted') : undefined}
      fraction={getFaderPosition(channel.faderDb)}
      isOnAir={!channel.muted && condition === null}
      onTurn={moveFader}
    />
  );
}

export const CHANNEL_TARGET: WheelTarget = {
  icon: Volume2,
  findName(document, { channelIndex }) {
    const inputRef =
      channelIndex === null ? null : getChannel(document.audio, channelIndex).inputRef;
    return inputRef === null ? undefined : getInputName(document, inputRef);
  },
  Dial: FaderDial,
};
