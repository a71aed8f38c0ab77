import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppStore } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';

const SELECTED_CLASSES = {
  preview: { container: 'bg-success-soft', text: 'text-success' },
  program: { container: 'bg-program-fill', text: 'text-on-fill' },
};

/** Chooses whether the wheel and the Media and PTZ panels control Preview or Program. */
export function BusSelector(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const selectedBus = useAppStore('selection', ({ bus }) => bus);
  const selectBus = useAppStore('selection', (state) => state.selectBus);
  return (
    <View role="radiogroup" aria-label={t('switcher.controlledBus')} style={tw('flex-row px-0.5')}>
      <View style={tw('absolute inset-x-0 inset-y-1 rounded-control bg-inset')} />
      {(['preview', 'program'] as const).map((bus) => {
        const selectedClasses = bus === selectedBus ? SELECTED_CLASSES[bus] : undefined;
        return (
          <Touchable
            key={bus}
            role="radio"
            aria-label={t(`common.${bus}`)}
            aria-checked={bus === selectedBus}
            onPress={() => selectBus(bus)}
            classes="h-11 py-1.5"
          >
            <View
              style={tw('flex-1 justify-center rounded-video px-2.5', selectedClasses?.container)}
            >
              <Text font="semibold" classes={['text-xs', selectedClasses?.text ?? 'text-muted']}>
                {t(`common.${bus}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
