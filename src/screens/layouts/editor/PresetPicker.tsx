import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PresetDiagram } from '../../../components/layout/PresetDiagram';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  applyPreset,
  findPreset,
  PRESET_NAMES,
  type PresetName,
} from '../../../domain/layout/layout-presets';
import type { Layout } from '../../../domain/layout/layout-schema';
import { useRuntime } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';

const DIAGRAM_WIDTHS = { regular: 112, phoneLandscape: 84 };

export function PresetPicker({ draft }: { draft: Layout }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const { stores } = useRuntime();
  const currentName = findPreset(draft);

  function selectPreset(name: PresetName): void {
    const { document } = stores.document.getState();
    if (document) {
      stores.layoutEditor.getState().editDraft((layout) => applyPreset(document, layout, name));
    }
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('layouts.editor.presets')}
      style={tw('flex-row gap-2', isPhone && 'flex-wrap')}
    >
      {PRESET_NAMES.map((name) => {
        const isSelected = name === currentName;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`layouts.presets.${name}`)}
            aria-checked={isSelected}
            onPress={() => selectPreset(name)}
            classes={[
              'grow items-center gap-1.5 rounded-control border px-2 pb-2 pt-3',
              isPhone ? 'basis-2/5' : 'basis-0',
              isSelected ? 'border-accent bg-accent-soft' : 'border-transparent bg-control',
            ]}
          >
            <PresetDiagram
              name={name}
              color={isSelected ? 'accent' : 'muted'}
              width={DIAGRAM_WIDTHS[isPhone && isLandscape ? 'phoneLandscape' : 'regular']}
            />
            <Text font="medium" classes={['text-center', isSelected && 'text-accent']}>
              {t(`layouts.presets.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
