import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  applyPreset,
  findPreset,
  PRESET_NAMES,
  PRESETS,
  type PresetName,
} from '../../../domain/layout/layout-presets';
import type { Layout } from '../../../domain/layout/layout-schema';
import { useRuntime } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';

const WIDTH = 112;
const HEIGHT = 63;
const PADDING = 3;

interface PresetDiagramProps {
  name: PresetName;
  isSelected: boolean;
}

function PresetDiagram({ name, isSelected }: PresetDiagramProps): ReactElement {
  const { colors } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const scale = isPhone && isLandscape ? 0.75 : 1;
  const [frameWidth, frameHeight] = [WIDTH - 2 * PADDING, HEIGHT - 2 * PADDING];
  return (
    <Svg viewBox={`0 0 ${WIDTH} ${HEIGHT}`} width={WIDTH * scale} height={HEIGHT * scale}>
      <Rect width={WIDTH} height={HEIGHT} rx={8} fill={colors.inset} />
      {PRESETS[name].map(({ x, y, w, h }, index) => (
        <Rect
          key={index}
          x={PADDING + x * frameWidth}
          y={PADDING + y * frameHeight}
          width={w * frameWidth}
          height={h * frameHeight}
          rx={6}
          fill={isSelected ? colors.accent : colors.muted}
          fillOpacity={index === 1 || index === 2 ? 0.9 : 0.45}
          stroke={colors.inset}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}

export function PresetPicker({ draft }: { draft: Layout }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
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
            <PresetDiagram name={name} isSelected={isSelected} />
            <Text font="medium" classes={['text-center', isSelected && 'text-accent']}>
              {t(`layouts.presets.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
