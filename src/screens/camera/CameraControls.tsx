import Flashlight from 'lucide-react-native/icons/flashlight';
import Focus from 'lucide-react-native/icons/focus';
import LogOut from 'lucide-react-native/icons/log-out';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent } from '../../components/Icon';
import { CONSOLE_FONT_SCALE, Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { findActivePreset, formatZoom, getZoomPresets } from '../../domain/camera/zoom';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import type { Lens } from './use-lens';

const ROUND_CLASSES = 'h-12 min-w-12 items-center justify-center rounded-full';
const IDLE_CLASSES = 'border border-on-video-border bg-scrim';

interface RoundButtonProps extends TouchableProps {
  icon: IconComponent;
  label: string;
  /** Makes the button a switch. */
  isOn?: boolean;
}

function RoundButton({ icon, label, isOn, ...props }: RoundButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      classes={[ROUND_CLASSES, isOn ? 'bg-caution' : IDLE_CLASSES]}
    >
      <Icon icon={icon} color={isOn ? 'on-key' : 'on-fill'} size={20} />
    </Touchable>
  );
}

function ZoomButtons({ lens }: { lens: Lens }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const presets = lens.capabilities ? getZoomPresets(lens.capabilities) : [];
  const activePreset = findActivePreset(presets, lens.zoom);
  return (
    <View role="radiogroup" style={tw('flex-row justify-center gap-2')}>
      {presets.map((preset) => {
        const isActive = preset === activePreset;
        return (
          <Touchable
            key={preset}
            role="radio"
            aria-label={t('camera.zoom', { factor: formatZoom(preset) })}
            aria-checked={isActive}
            onPress={() => lens.updateLens({ zoom: preset })}
            classes={[ROUND_CLASSES, isActive ? 'bg-key' : IDLE_CLASSES]}
          >
            <Text
              font="mono"
              maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
              classes={isActive ? 'text-on-key' : 'text-on-fill'}
            >
              {isActive ? `${formatZoom(lens.zoom)}×` : formatZoom(preset)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

interface CameraControlsProps {
  lens: Lens;
  onLeave(): void;
}

export function CameraControls({ lens, onLeave }: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isLandscape } = useScreenClass();
  const { width, height } = useWindowDimensions();
  const { cameraMode } = useRuntime().stores;
  const isMuted = useAppStore('cameraMode', (state) => state.isMuted);
  const { capabilities, isTorchOn, metering, updateLens } = lens;

  function toggleLock(): void {
    const point = metering ?? { x: width / 2, y: height / 2 };
    updateLens({ metering: metering?.isLocked ? null : { ...point, isLocked: true } });
  }

  return (
    <View style={[tw('gap-3'), { pointerEvents: 'box-none' }]}>
      {!isLandscape && <ZoomButtons lens={lens} />}
      <View style={tw('flex-row items-center justify-between gap-2')}>
        <View style={tw('flex-row', isLandscape ? 'flex-1 gap-2' : 'gap-1.5')}>
          <RoundButton icon={SwitchCamera} label={t('camera.flip')} onPress={lens.flipCamera} />
          <RoundButton
            icon={Flashlight}
            label={t('camera.torch')}
            accessibilityHint={capabilities?.hasTorch ? undefined : t('camera.noTorch')}
            disabled={!capabilities?.hasTorch}
            isOn={isTorchOn}
            onPress={() => updateLens({ isTorchOn: !isTorchOn })}
          />
          <RoundButton
            icon={isMuted ? MicOff : Mic}
            label={t('camera.mute')}
            isOn={isMuted}
            onPress={() => cameraMode.setState({ isMuted: !isMuted })}
          />
          <RoundButton
            icon={Focus}
            label={t('camera.lock')}
            disabled={!capabilities}
            isOn={metering?.isLocked ?? false}
            onPress={toggleLock}
          />
        </View>
        {isLandscape && <ZoomButtons lens={lens} />}
        <View style={tw('items-end', isLandscape && 'flex-1')}>
          <Touchable
            aria-label={t('camera.leave')}
            onPress={onLeave}
            classes={[ROUND_CLASSES, IDLE_CLASSES, 'flex-row gap-2 px-4']}
          >
            <Icon icon={LogOut} color="on-fill" />
            <Text font="semibold" maxFontSizeMultiplier={CONSOLE_FONT_SCALE} classes="text-on-fill">
              {t('camera.leave')}
            </Text>
          </Touchable>
        </View>
      </View>
    </View>
  );
}
