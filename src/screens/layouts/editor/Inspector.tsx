import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { BLACK_SOURCE_ID } from '../../../domain/document/fields';
import type { Layer } from '../../../domain/layout/layout-schema';
import { useCompositionName } from '../../../hooks/use-composition';
import { useTheme } from '../../../theme/theme';
import type { EditorProps } from './editor-props';

interface InspectorProps extends EditorProps {
  sections: readonly ComponentType<{ layer: Layer }>[];
}

/** The selected layer's name, above `sections` of its values. */
export function Inspector({ draft, selectedLayer, sections }: InspectorProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const name = useCompositionName(selectedLayer?.sourceId ?? BLACK_SOURCE_ID);
  if (!selectedLayer) {
    return <Text classes="p-8 text-center text-muted">{t('layouts.editor.noLayers')}</Text>;
  }
  return (
    <View style={tw('gap-2.5 p-1.5')}>
      <Text role="heading" font="semibold" numberOfLines={1} classes="text-base">
        {t('layouts.layerSource', { number: draft.layers.indexOf(selectedLayer) + 1, name })}
      </Text>
      {sections.map((Section, index) => (
        <Section key={index} layer={selectedLayer} />
      ))}
    </View>
  );
}
