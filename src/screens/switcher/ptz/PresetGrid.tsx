import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { CONSOLE_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { VideoLabel } from '../../../components/video/VideoLabel';
import { getPresetThumbnailPath } from '../../../domain/ndi/ptz';
import { useAppStore, useRuntime, useShow } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';

const SLOT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
];
const STORE_HOLD_MS = 700;

interface PresetGridProps {
  sourceId: string;
  /** Shortens the hint on an empty slot. */
  isCompact?: boolean;
}

function PresetButton({
  sourceId,
  isCompact,
  slot,
}: PresetGridProps & { slot: number }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { platform, services, stores } = useRuntime();
  const path = getPresetThumbnailPath({ sourceId, slot });
  const thumbnailTimeMs = useAppStore('ndi', (state) => state.thumbnailTimesMs[path] ?? 0);
  const isStored = useShow(({ ptzPresets }) =>
    ptzPresets.some((preset) => preset.sourceId === sourceId && preset.slot === slot),
  );

  async function storePreset(): Promise<void> {
    if (await services.ptz.storePreset(slot)) {
      const message = t('ndi.ptz.stored', { slot });
      stores.toasts.getState().showToast({ tone: 'success', message });
    }
  }

  return (
    <Touchable
      aria-label={t('ndi.ptz.preset', { slot })}
      accessibilityHint={t('ndi.ptz.presetHint')}
      accessibilityActions={[{ name: 'longpress', label: t('ndi.ptz.store') }]}
      onAccessibilityAction={storePreset}
      delayLongPress={STORE_HOLD_MS}
      onPress={() => services.ptz.recallPreset(slot)}
      onLongPress={storePreset}
      classes={[
        'flex-1 items-center justify-center overflow-hidden rounded-video border border-border',
        isStored ? 'bg-control' : 'border-dashed bg-inset',
      ]}
    >
      {isStored ? (
        <>
          <Image
            // The query makes the image cache load a replaced file.
            source={{ uri: `${platform.fileSystem.getUri(path)}?time=${thumbnailTimeMs}` }}
            style={tw('absolute inset-0')}
          />
          <VideoLabel isCompact label={String(slot)} />
        </>
      ) : (
        <>
          <Text font="semibold" maxFontSizeMultiplier={CONSOLE_FONT_SCALE}>
            {slot}
          </Text>
          <Text numberOfLines={1} maxFontSizeMultiplier={1} classes="text-xs text-muted">
            {t(isCompact ? 'ndi.ptz.hold' : 'ndi.ptz.holdToStore')}
          </Text>
        </>
      )}
    </Touchable>
  );
}

/** A slot without a thumbnail is recalled too, because the camera may have been set up elsewhere. */
export function PresetGrid(props: PresetGridProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-1 justify-center gap-1.5')}>
      {SLOT_ROWS.map((slots) => (
        <View key={slots[0]} style={tw('max-h-18 min-h-11 flex-1 flex-row gap-1.5')}>
          {slots.map((slot) => (
            <PresetButton key={slot} {...props} slot={slot} />
          ))}
        </View>
      ))}
    </View>
  );
}
