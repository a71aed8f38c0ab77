import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import {
  MAX_TRANSITION_DURATION_MS,
  MIN_TRANSITION_DURATION_MS,
} from '../../../domain/switcher/switcher-schema';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';

const STEP_MS = 100;

export function DurationStepper(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { editDocument } = useRuntime().stores.document.getState();
  const durationMs = useShow(({ transition }) => transition.durationMs);

  function changeDuration(deltaMs: number): void {
    editDocument(({ transition }) => {
      transition.durationMs = clamp(
        transition.durationMs + deltaMs,
        MIN_TRANSITION_DURATION_MS,
        MAX_TRANSITION_DURATION_MS,
      );
    });
  }

  return (
    <View style={tw('flex-row gap-1.5')}>
      <IconButton
        variant="secondary"
        icon={Minus}
        label={t('switcher.shorten')}
        onPress={() => changeDuration(-STEP_MS)}
      />
      <View style={tw('flex-1 items-center justify-center rounded-control bg-inset')}>
        <Text font="mono">{t('switcher.durationValue', { durationMs })}</Text>
      </View>
      <IconButton
        variant="secondary"
        icon={Plus}
        label={t('switcher.lengthen')}
        onPress={() => changeDuration(STEP_MS)}
      />
    </View>
  );
}
