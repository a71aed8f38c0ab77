import Blend from 'lucide-react-native/icons/blend';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TRANSITION_TYPES, type TransitionType } from '../../../domain/switcher/switcher-schema';
import { isTransitionTypeAvailable } from '../../../domain/switcher/transition-settings';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { selectTransitionType } from '../../../services/actions/select-transition';
import { useTheme } from '../../../theme/theme';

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
  const { stores } = useRuntime();
  const hasWipeClip = useShow((document) => isTransitionTypeAvailable(document, 'videoWipe'));
  const selectedType = useShow(({ transition }) => transition.type);

  return (
    <View
      role="radiogroup"
      aria-label={t('switcher.transition')}
      style={tw('max-h-16 grow flex-row gap-1.5')}
    >
      {TRANSITION_TYPES.map((type) => {
        const isSelected = type === selectedType;
        // It stays pressable, so that a press can say why it is unavailable.
        const isUnavailable = type === 'videoWipe' && !hasWipeClip;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`switcher.types.${type}`)}
            accessibilityHint={isUnavailable ? t('switcher.videoWipe.unavailable') : undefined}
            onPress={() => selectTransitionType(stores, type)}
            classes={[
              'min-h-14 flex-1 items-center justify-center gap-1 rounded-control border',
              isSelected ? 'border-accent bg-accent-soft' : 'border-control bg-control',
              isUnavailable && 'opacity-40',
            ]}
          >
            <Icon icon={TRANSITION_ICONS[type]} color={isSelected ? 'accent' : 'text'} size={20} />
            <Text
              font="semibold"
              numberOfLines={1}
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
