import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PresetDiagram } from '../../../components/layout/PresetDiagram';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { PresetName } from '../../../domain/layout/layout-presets';
import { useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';

interface PresetButtonProps {
  presetName: PresetName;
  hasCaption: boolean;
}

/** Adds a layout of the show's sources and puts it on Preview. */
export function PresetButton({ presetName, hasCaption }: PresetButtonProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { layouts } = useRuntime().services;
  const name = t(`layouts.presets.${presetName}`);
  return (
    <Touchable
      aria-label={t('switcher.addPreset', { name })}
      onPress={() => layouts.addPresetLayout(presetName)}
      classes="gap-1"
    >
      <PresetDiagram name={presetName} color="muted" />
      <View style={tw('absolute right-1 top-1 rounded-full bg-accent-fill p-0.5')}>
        <Icon icon={Plus} color="on-fill" size={14} />
      </View>
      {hasCaption && (
        <Text font="medium" numberOfLines={1} classes="text-center text-xs text-muted">
          {name}
        </Text>
      )}
    </Touchable>
  );
}
