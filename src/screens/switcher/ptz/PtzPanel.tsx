import { useFocusEffect } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { SourcePickerSheet } from '../../../components/overlay/SourcePickerSheet';
import { SOURCE_ICONS } from '../../../components/video/source-icons';
import { isPtzCamera } from '../../../domain/ndi/ndi-source';
import { useConsoleState } from '../../../hooks/use-action';
import { useAppStore, useRuntime, useShow } from '../../../hooks/use-runtime';
import { checkInputGate } from '../../../services/account/gate-checks';
import { findSelectedCamera } from '../../../services/ndi/ptz-service';
import { useTheme } from '../../../theme/theme';
import { NdiSourceSheet } from '../../sources/ndi/NdiSourceSheet';
import { PanelHeader } from '../panels/PanelHeader';
import { PanelMessage } from '../panels/PanelMessage';
import { PtzControls } from './PtzControls';
import { useCameraFault } from './use-camera-fault';

const FAULT_ICONS = { needsPro: Lock, noSignal: WifiOff, waiting: Hourglass };

function NoCamera(): ReactElement {
  const { t } = useTranslation();
  const { stores } = useRuntime();
  const openOverlay = useOpenOverlay();
  const bus = useAppStore('selection', (state) => state.bus);
  const hasCameras = useShow(({ sources }) => sources.some(isPtzCamera));

  if (!hasCameras) {
    return (
      <PanelMessage message={t('ndi.ptz.noCameras')}>
        <Button
          variant="outline"
          icon={Plus}
          label={t('ndi.addTitle')}
          onPress={() => checkInputGate(stores, 'ndi') && openOverlay(<NdiSourceSheet />)}
        />
      </PanelMessage>
    );
  }
  const cameraPicker = (
    <SourcePickerSheet
      title={t('ndi.ptz.chooseCamera')}
      selectedId={null}
      isOffered={isPtzCamera}
      onSelect={stores.switcher.getState().selectPreview}
    />
  );
  return (
    <PanelMessage message={t(`ndi.ptz.noCamera.${bus}`)}>
      <Button
        variant="outline"
        icon={SOURCE_ICONS.ndi}
        label={t('ndi.ptz.chooseCamera')}
        onPress={() => openOverlay(cameraPicker)}
      />
    </PanelMessage>
  );
}

export function PtzPanel(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { services, stores } = useRuntime();
  const camera = useConsoleState(findSelectedCamera);
  const fault = useCameraFault(camera?.id ?? '');
  useFocusEffect(
    useCallback(() => {
      // Opening the panel takes the control wheel back from a mixer channel.
      stores.selection.getState().selectChannel(null);
      return services.ptz.stopCamera;
    }, [services, stores]),
  );

  if (camera && !fault) {
    // The key ends a held gesture, so that after a take it does not move the next camera.
    return <PtzControls key={camera.id} camera={camera} />;
  }
  return (
    <View style={tw('flex-1 gap-1.5')}>
      <PanelHeader title={camera?.name ?? t('ndi.ptz.noCameraTitle')} />
      {camera && fault ? (
        <PanelMessage
          icon={FAULT_ICONS[fault]}
          message={t(`ndi.ptz.${fault}`, { name: camera.name })}
        />
      ) : (
        <NoCamera />
      )}
    </View>
  );
}
