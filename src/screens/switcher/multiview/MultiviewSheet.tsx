import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTION_ICONS } from '../../../components/action-icons';
import { ListRow } from '../../../components/ListRow';
import { useOpenOverlay, useOverlayControls } from '../../../components/overlay/overlay-context';
import { Sheet } from '../../../components/overlay/Sheet';
import { SourcePickerSheet } from '../../../components/overlay/SourcePickerSheet';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { VideoFrame } from '../../../components/video/VideoFrame';
import { BLACK_SOURCE_ID } from '../../../domain/document/fields';
import { assignTile, changeTileCount } from '../../../domain/switcher/multiview';
import { TILE_COUNTS } from '../../../domain/switcher/switcher-schema';
import { useAction } from '../../../hooks/use-action';
import { useCompositionName } from '../../../hooks/use-composition';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { FullScreenProgram } from '../monitors/FullScreenProgram';
import { SourceLabel } from './SourceLabel';

function TileSlot({ index, sourceId }: { index: number; sourceId: string }): ReactElement {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { editDocument } = useRuntime().stores.document.getState();
  const sourceName = useCompositionName(sourceId);
  const name = sourceId === BLACK_SOURCE_ID ? t('switcher.multiview.empty') : sourceName;
  const title = t('switcher.multiview.tile', { tileNumber: index + 1 });

  const picker = (
    <SourcePickerSheet
      title={title}
      selectedId={sourceId}
      blackLabel={t('switcher.multiview.empty')}
      onSelect={(selectedId) =>
        editDocument(({ multiview }) => {
          multiview.tiles = assignTile(multiview.tiles, index, selectedId);
        })
      }
    />
  );
  return (
    <Touchable aria-label={`${title}: ${name}`} onPress={() => openOverlay(picker)}>
      <VideoFrame feed={sourceId}>
        <SourceLabel sourceId={sourceId} isCompact label={name}>
          <Text font="medium" allowFontScaling={false} classes="text-xs text-video-muted">
            {index + 1}
          </Text>
        </SourceLabel>
      </VideoFrame>
    </Touchable>
  );
}

/** Sets the number of tiles and the source on each, and how the monitors are shown. */
export function MultiviewSheet(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const { closeOverlay } = useOverlayControls();
  const { editDocument } = useRuntime().stores.document.getState();
  const tiles = useShow(({ multiview }) => multiview.tiles);
  const safeAreas = useAction('toggleSafeAreas');

  return (
    <Sheet title={t('switcher.multiview.title')}>
      <SegmentedControl<number>
        label={t('switcher.multiview.tileCount')}
        options={TILE_COUNTS.map((value) => ({
          value,
          label: t('switcher.multiview.tileCountOption', { value }),
        }))}
        value={tiles.length}
        onChange={(tileCount) => editDocument((draft) => changeTileCount(draft, tileCount))}
      />
      <View style={tw('-m-1 flex-row flex-wrap')}>
        {tiles.map((sourceId, index) => (
          <View key={index} style={tw('p-1', tiles.length % 3 === 0 ? 'w-1/3' : 'w-1/2')}>
            <TileSlot index={index} sourceId={sourceId} />
          </View>
        ))}
      </View>
      <Text classes="text-muted">{t('switcher.multiview.hint')}</Text>
      <View>
        <SwitchRow
          icon={ACTION_ICONS.toggleSafeAreas}
          title={safeAreas.label}
          isOn={safeAreas.isActive}
          onChange={safeAreas.run}
        />
        <ListRow
          icon={Maximize2}
          title={t('switcher.fullScreen')}
          onPress={() => {
            closeOverlay();
            openOverlay(<FullScreenProgram />);
          }}
        />
      </View>
    </Sheet>
  );
}
