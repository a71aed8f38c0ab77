import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Wallpaper from 'lucide-react-native/icons/wallpaper';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { CropToggle } from '../../../components/layout/CropToggle';
import { useLayerSourcePicker } from '../../../components/layout/use-layer-source-picker';
import { useLayoutActions } from '../../../components/layout/use-layout-actions';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Layout } from '../../../domain/layout/layout-schema';
import { useCompositionName } from '../../../hooks/use-composition';
import { useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { useLayerSelection } from './use-layer-selection';

interface LayerChipProps {
  /** From 1. */
  number: number;
  sourceId: string;
  isSelected: boolean;
  onPress(): void;
}

function LayerChip({ number, sourceId, isSelected, onPress }: LayerChipProps): ReactElement {
  const { t } = useTranslation();
  const name = useCompositionName(sourceId);
  return (
    <Touchable
      aria-label={t('layouts.layerSource', { number, name })}
      aria-selected={isSelected}
      onPress={onPress}
      classes={[
        'h-11 max-w-36 flex-row items-center gap-1.5 rounded-control border px-2.5',
        isSelected ? 'border-accent bg-accent-soft' : 'border-border',
      ]}
    >
      <Text font="mono" classes="text-accent">
        {number}
      </Text>
      <Text font="medium" numberOfLines={1} classes="shrink">
        {name}
      </Text>
    </Touchable>
  );
}

function LayoutMenuButton({ layout }: { layout: Layout }): ReactElement {
  const { t } = useTranslation();
  const { openLayoutMenu } = useLayoutActions();
  return (
    <IconButton
      variant="secondary"
      icon={Ellipsis}
      label={t('common.moreFor', { name: layout.name })}
      onPress={() => openLayoutMenu(layout)}
    />
  );
}

interface LayerBarProps {
  layout: Layout;
  /** The menu navigates, which a sheet cannot. */
  hasMenu?: boolean;
}

/** A button for each layer of the layout on Preview, which cuts that layer to another source. */
export function LayerBar({ layout, hasMenu = false }: LayerBarProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const backgroundName = useCompositionName(layout.backgroundSourceId);
  const { updateLayout } = useRuntime().services.layouts;
  const [selectedLayer, selectLayer] = useLayerSelection(layout);
  const pickSource = useLayerSourcePicker(layout, (edit) => updateLayout(layout.id, edit));

  return (
    <View style={tw('flex-row gap-1.5')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={tw('flex-1 rounded-control')}
        contentContainerStyle={tw('gap-1.5')}
      >
        {layout.layers.map(({ id, sourceId }, index) => (
          <LayerChip
            key={id}
            number={index + 1}
            sourceId={sourceId}
            isSelected={id === selectedLayer?.id}
            onPress={() => {
              selectLayer(id);
              pickSource(id);
            }}
          />
        ))}
        <IconButton
          variant="outline"
          icon={Wallpaper}
          label={t('layouts.backgroundSource', { name: backgroundName })}
          onPress={() => pickSource(null)}
        />
      </ScrollView>
      <CropToggle />
      {hasMenu && <LayoutMenuButton layout={layout} />}
    </View>
  );
}
