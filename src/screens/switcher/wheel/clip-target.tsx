import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SOURCE_ICONS } from '../../../components/video/source-icons';
import { findSelectedSource } from '../../../domain/switcher/selection';
import { getJogFrameCount } from '../../../domain/switcher/wheel-motion';
import { useConsoleState } from '../../../hooks/use-action';
import { useTally } from '../../../hooks/use-composition';
import { useRuntime } from '../../../hooks/use-runtime';
import {
  controlSelectedClip,
  findSelectedClip,
  isClip,
} from '../../../services/source/clip-control';
import { useClipTime } from '../media/use-clip-time';
import type { WheelTarget } from './wheel-target';
import { WheelDial } from './WheelDial';

export function JogDial(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const clipId = useConsoleState((stores) => findSelectedClip(stores)?.id ?? '');
  const { timecode, remainingTimecode, fraction } = useClipTime(clipId);
  return (
    <WheelDial
      label={t('switcher.wheel.jog')}
      value={timecode}
      detail={remainingTimecode}
      fraction={fraction}
      isOnAir={useTally(clipId) === 'program'}
      onTurn={(turn) =>
        controlSelectedClip(runtime, { action: 'step', frameCount: getJogFrameCount(turn) })
      }
    />
  );
}

export const CLIP_TARGET: WheelTarget = {
  icon: SOURCE_ICONS.media,
  findName: (document, selection) => findSelectedSource(document, selection, isClip)?.name,
  Dial: JogDial,
};
