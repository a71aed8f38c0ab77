import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { CONSOLE_FONT_SCALE, Text } from '../../components/Text';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useTheme } from '../../theme/theme';
import { CameraPermissionButton } from './CameraPermissionButton';
import { usePermission } from './use-permission';
import { useScanHandler } from './use-scan-handler';
import { ViewfinderMessage } from './ViewfinderMessage';

const RETICLE_PATH =
  'M2 26V14Q2 2 14 2H26M74 2H86Q98 2 98 14V26M98 74V86Q98 98 86 98H74M26 98H14Q2 98 2 86V74';

/** Looks for the switcher's QR code, and holds the camera only while its tab is in front. */
export function Scanner(): ReactElement | null {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { QrScanner } = useRuntime().platform.camera;
  const permission = usePermission('camera');
  const isFocused = useIsFocused();
  const isInCameraMode = useAppStore('cameraMode', ({ settings }) => settings !== null);
  const hasFailed = useAppStore('cameraMode', ({ failure }) => failure !== null);
  const [isUnavailable, setIsUnavailable] = useState(false);
  // After a refusal the same code is probably still in view, and would be tried without end.
  const [isPaused, setIsPaused] = useState(hasFailed);
  const { isWrongCode, handleScan } = useScanHandler();
  const cameraOffIcon = <Icon icon={CameraOff} color="video-muted" size={36} />;
  const scanIcon = <Icon icon={ScanQrCode} color="on-fill" size={40} />;

  if (permission.status === null) {
    return null;
  }
  if (permission.status !== 'granted') {
    const isDenied = permission.status === 'denied';
    return (
      <ViewfinderMessage
        symbol={isDenied ? cameraOffIcon : scanIcon}
        message={t(isDenied ? 'camera.join.permissionDenied' : 'camera.join.permissionNeeded')}
      >
        <CameraPermissionButton {...permission} />
      </ViewfinderMessage>
    );
  }
  if (isUnavailable) {
    return (
      <ViewfinderMessage symbol={cameraOffIcon} message={t('camera.join.scannerUnavailable')}>
        <Button label={t('common.retry')} onPress={() => setIsUnavailable(false)} />
      </ViewfinderMessage>
    );
  }
  if (isPaused) {
    return (
      <ViewfinderMessage symbol={scanIcon} message={t('camera.join.scanPaused')}>
        <Button
          variant="primary"
          label={t('camera.join.scanAgain')}
          onPress={() => setIsPaused(false)}
        />
      </ViewfinderMessage>
    );
  }
  return (
    <View style={tw('grow items-center justify-center')}>
      {isFocused && !isInCameraMode && (
        <QrScanner onScan={handleScan} onUnavailable={() => setIsUnavailable(true)} />
      )}
      <View style={tw('mb-6 aspect-square h-[42%] max-h-56')}>
        <Svg viewBox="0 0 100 100" style={tw('absolute inset-0')}>
          <Path
            d={RETICLE_PATH}
            fill="none"
            stroke={colors['on-fill']}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={tw('absolute inset-x-3 bottom-4 items-center')}>
        <View style={tw('rounded-badge px-2.5 py-1.5', isWrongCode ? 'bg-caution' : 'bg-scrim')}>
          <Text
            role="status"
            maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
            font="semibold"
            classes={['text-center', isWrongCode ? 'text-on-key' : 'text-on-fill']}
          >
            {t(isWrongCode ? 'camera.join.wrongQrCode' : 'camera.join.scanHint')}
          </Text>
        </View>
      </View>
    </View>
  );
}
