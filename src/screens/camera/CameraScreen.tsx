import { usePreventRemove } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Confirmation } from '../../components/overlay/Confirmation';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { CONSOLE_FONT_SCALE } from '../../components/Text';
import { MaxFontScaleContext } from '../../components/text-system';
import { buildCameraFormat } from '../../domain/camera/camera-scene';
import type { CameraSettings } from '../../domain/camera/camera-session';
import { useKeepAwake } from '../../hooks/use-keep-awake';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { CameraControls } from './CameraControls';
import { CameraHeader } from './CameraHeader';
import { CameraNotices } from './CameraNotices';
import { CameraPermissionButton } from './CameraPermissionButton';
import { TALLY_STYLES } from './tally-styles';
import { useLens } from './use-lens';
import { usePermission } from './use-permission';
import { Viewfinder } from './Viewfinder';
import { ViewfinderMessage } from './ViewfinderMessage';

const TALLY_BORDER_WIDTH = 10;
const MIN_EDGE_MARGIN = TALLY_BORDER_WIDTH + 12;
const BORDER_OVERHANG = 24;

/** Reaches past the screen's edges, so that it fills the corners of any screen and is round inside. */
const TALLY_BORDER_STYLE = {
  position: 'absolute',
  inset: -BORDER_OVERHANG,
  borderWidth: BORDER_OVERHANG + TALLY_BORDER_WIDTH,
  borderRadius: BORDER_OVERHANG + 42,
  pointerEvents: 'none',
} as const;

function LeaveConfirmation({ showName }: { showName: string }): ReactElement {
  const { t } = useTranslation();
  const { cameraMode } = useRuntime().services;
  const isOnAir = useAppStore('cameraMode', ({ tally }) => tally === 'program');
  return (
    <Confirmation
      title={t('camera.leaveTitle', { showName })}
      message={t(isOnAir ? 'camera.leaveOnAirMessage' : 'camera.leaveMessage')}
      confirmLabel={t('camera.leave')}
      onConfirm={cameraMode.leaveSession}
    />
  );
}

function ActiveCamera({ settings }: { settings: CameraSettings }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const format = buildCameraFormat(settings, useRuntime().platform.deviceClass);
  const tally = useAppStore('cameraMode', (state) =>
    state.isTallyOnline ? state.tally : 'offline',
  );
  const lens = useLens();
  const cameraPermission = usePermission('camera');
  const openOverlay = useOpenOverlay();
  const confirmLeaving = (): void =>
    openOverlay(<LeaveConfirmation showName={settings.showName} />);
  const hasCamera = cameraPermission.status === 'granted';
  const cameraOffIcon = <Icon icon={CameraOff} color="video-muted" size={36} />;

  useKeepAwake();
  usePreventRemove(true, confirmLeaving);

  return (
    <View style={tw('flex-1 overflow-hidden bg-video')}>
      <StatusBar hidden />
      {hasCamera && <Viewfinder format={format} lens={lens} />}
      <View
        style={[
          tw('absolute inset-0 gap-2'),
          {
            paddingTop: Math.max(insets.top, MIN_EDGE_MARGIN),
            paddingRight: Math.max(insets.right, MIN_EDGE_MARGIN),
            paddingBottom: Math.max(insets.bottom, MIN_EDGE_MARGIN),
            paddingLeft: Math.max(insets.left, MIN_EDGE_MARGIN),
            pointerEvents: 'box-none',
          },
        ]}
      >
        <CameraHeader tally={tally} settings={settings} format={format} />
        <MaxFontScaleContext value={CONSOLE_FONT_SCALE}>
          {hasCamera && <CameraNotices />}
        </MaxFontScaleContext>
        <View style={[tw('flex-1'), { pointerEvents: 'box-none' }]}>
          {!hasCamera && cameraPermission.status !== null && (
            <ViewfinderMessage
              symbol={cameraOffIcon}
              title={t('camera.permission.title')}
              message={t('camera.permission.message')}
            >
              <CameraPermissionButton {...cameraPermission} />
            </ViewfinderMessage>
          )}
          {hasCamera && lens.isUnavailable && (
            <ViewfinderMessage
              symbol={cameraOffIcon}
              title={t('camera.unavailable.title')}
              message={t('camera.unavailable.message')}
            />
          )}
        </View>
        <CameraControls lens={lens} onLeave={confirmLeaving} />
      </View>
      <View
        testID="camera-tally-border"
        style={[TALLY_BORDER_STYLE, tw(TALLY_STYLES[tally].border)]}
      />
    </View>
  );
}

/** The full-screen camera of an accepted phone. */
export function CameraScreen(): ReactElement | null {
  const settings = useAppStore('cameraMode', (state) => state.settings);
  return settings && <ActiveCamera settings={settings} />;
}
