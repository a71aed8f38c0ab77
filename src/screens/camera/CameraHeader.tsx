import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BatteryIcon, LinkIcon } from '../../components/LinkIndicators';
import { CONSOLE_FONT_SCALE, Text } from '../../components/Text';
import type { CameraSettings } from '../../domain/camera/camera-session';
import type { VideoFormat } from '../../domain/engine/scene-protocol';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useAppStore } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useTheme } from '../../theme/theme';
import { TALLY_STYLES, type DisplayedTally } from './tally-styles';

const CHIP_CLASSES =
  'min-h-8 flex-row items-center gap-1.5 rounded-full border border-on-video-border bg-scrim px-3';

interface CameraHeaderProps {
  tally: DisplayedTally;
  settings: CameraSettings;
  format: VideoFormat;
}

function StatusChip({ format }: Pick<CameraHeaderProps, 'format'>): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const linkQuality = useAppStore('cameraMode', (state) => state.linkQuality);
  const percent = useAppStore('cameraMode', (state) => state.batteryPercent);
  const formatLabel = `${format.height}p${format.frameRate}`;
  const descriptions = [
    t(`phones.link.${linkQuality}`),
    formatLabel,
    ...(percent === null ? [] : [t('phones.battery', { percent })]),
  ];
  return (
    <View accessible role="img" aria-label={descriptions.join(', ')} style={tw(CHIP_CLASSES)}>
      <LinkIcon quality={linkQuality} />
      <Text font="mono" maxFontSizeMultiplier={CONSOLE_FONT_SCALE} classes="text-on-fill">
        {formatLabel}
      </Text>
      {percent !== null && (
        <View style={tw('ml-1 flex-row items-center gap-1.5')}>
          <BatteryIcon percent={percent} />
          <Text font="mono" maxFontSizeMultiplier={CONSOLE_FONT_SCALE} classes="text-on-fill">
            {`${percent}%`}
          </Text>
        </View>
      )}
    </View>
  );
}

export function CameraHeader({ tally, settings, format }: CameraHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const { pill, color } = TALLY_STYLES[tally];
  const state = t(`camera.tally.${tally}`);
  const tallyLabel = t('camera.tallyLabel', { state });
  useAnnouncement(tallyLabel);
  const isNarrow = isPhone && !isLandscape;

  const identity = (
    <View style={tw(CHIP_CLASSES, 'max-w-full shrink')}>
      <Text
        font="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
        classes="shrink text-on-fill"
      >
        {t('camera.identity', { cameraName: settings.cameraName, showName: settings.showName })}
      </Text>
    </View>
  );

  return (
    <View style={[tw('items-start gap-2'), { pointerEvents: 'none' }]}>
      <View style={tw('flex-row items-center gap-2 self-stretch')}>
        <View
          accessible
          role="status"
          aria-label={tallyLabel}
          style={tw('min-h-10 flex-row items-center gap-2 rounded-full px-4', pill)}
        >
          <View style={tw('h-2 w-2 rounded-full', `bg-${color}`)} />
          <Text
            font="bold"
            maxFontSizeMultiplier={1}
            classes={[
              tally === 'offline' ? 'text-sm' : 'text-base',
              `uppercase tracking-wide text-${color}`,
            ]}
          >
            {state}
          </Text>
        </View>
        <View style={tw('flex-1 flex-row')}>{!isNarrow && identity}</View>
        <StatusChip format={format} />
      </View>
      {isNarrow && identity}
    </View>
  );
}
