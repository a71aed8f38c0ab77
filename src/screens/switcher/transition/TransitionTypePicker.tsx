import Blend from 'lucide-react-native/icons/blend';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../../components/Icon';
import { CONSOLE_FONT_SCALE, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { TransitionType } from '../../../domain/switcher/switcher-schema';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';

const OFFERED_TYPES: TransitionType[] = ['cut', 'mix'];

export const TRANSITION_ICONS: Record<TransitionType, IconComponent> = {
  cut: Scissors,
  mix: Blend,
  wipe: Columns2,
  circle: CircleDot,
  videoWipe: Clapperboard,
};

export function TransitionTypePicker(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { editDocument } = useRuntime().stores.document.getState();
  const selectedType = useShow(({ transition }) => transition.type);

  return (
    <View role="radiogroup" aria-label={t('switcher.transition')} style={tw('flex-row gap-1.5')}>
      {OFFERED_TYPES.map((type) => {
        const isSelected = type === selectedType;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`switcher.types.${type}`)}
            onPress={() => editDocument((draft) => (draft.transition.type = type))}
            classes={[
              'h-15 flex-1 items-center justify-center gap-1 rounded-control border',
              isSelected ? 'border-accent bg-accent-soft' : 'border-control bg-control',
            ]}
          >
            <Icon icon={TRANSITION_ICONS[type]} color={isSelected ? 'accent' : 'text'} size={20} />
            <Text
              font="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={CONSOLE_FONT_SCALE}
              classes={['text-xs', isSelected && 'text-accent']}
            >
              {t(`switcher.types.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
