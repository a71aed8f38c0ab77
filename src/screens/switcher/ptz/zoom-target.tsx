import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SOURCE_ICONS } from '../../../components/video/source-icons';
import { isPtzCamera } from '../../../domain/ndi/ndi-source';
import { getWheelZoomSpeed } from '../../../domain/ndi/ptz';
import { findSelectedSource } from '../../../domain/switcher/selection';
import { useConsoleState } from '../../../hooks/use-action';
import { useTally } from '../../../hooks/use-composition';
import { useRuntime } from '../../../hooks/use-runtime';
import { findSelectedCamera } from '../../../services/ndi/ptz-service';
import type { WheelTarget } from '../wheel/wheel-target';
import { WheelDial } from '../wheel/WheelDial';
import { useCameraFault } from './use-camera-fault';

/** NDI cannot read the zoom position, so the ticks show the speed. */
function ZoomDial(): ReactElement {
  const { t } = useTranslation();
  const { ptz } = useRuntime().services;
  const cameraId = useConsoleState((stores) => findSelectedCamera(stores)?.id ?? '');
  const fault = useCameraFault(cameraId);
  const [speed, setSpeed] = useState(0);
  const direction = t(speed > 0 ? 'ndi.ptz.zoomIn' : 'ndi.ptz.zoomOut');
  return (
    <WheelDial
      label={t('ndi.ptz.zoom')}
      value={speed === 0 ? t('ndi.ptz.zoom') : direction}
      detail={fault ? t('ndi.ptz.offline') : undefined}
      fraction={Math.abs(speed)}
      isOnAir={useTally(cameraId) === 'program'}
      onTurn={(turn) => {
        const nextSpeed = fault ? 0 : getWheelZoomSpeed(turn);
        setSpeed(nextSpeed);
        // The wheel sends nothing while a finger rests on it, so each turn is a nudge.
        ptz.nudgeCamera({ action: 'zoom', speed: nextSpeed });
      }}
      onRelease={() => {
        setSpeed(0);
        ptz.endMotion('zoom');
      }}
    />
  );
}

export const ZOOM_TARGET: WheelTarget = {
  icon: SOURCE_ICONS.ndi,
  findName: (document, selection) => findSelectedSource(document, selection, isPtzCamera)?.name,
  Dial: ZoomDial,
};
