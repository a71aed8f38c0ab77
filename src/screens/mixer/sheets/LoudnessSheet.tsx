import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlay/Sheet';
import { SectionLabel, Text } from '../../../components/Text';
import { useRuntime } from '../../../hooks/use-runtime';
import { useTheme } from '../../../theme/theme';
import { LoudnessReadout } from '../Readouts';

const MEASURES = ['momentaryLufs', 'shortTermLufs', 'integratedLufs'] as const;

export function LoudnessSheet(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { mixer } = useRuntime().services;
  return (
    <Sheet title={t('mixer.loudness.title')}>
      <View style={tw('flex-row gap-2')}>
        {MEASURES.map((measure) => (
          <View
            key={measure}
            accessible
            style={tw('flex-1 items-center gap-1 rounded-control bg-inset py-3')}
          >
            <SectionLabel>{t(`mixer.loudness.${measure}`)}</SectionLabel>
            <LoudnessReadout measure={measure} classes="text-xl" />
            <Text classes="text-xs text-muted">{t('mixer.loudness.unit')}</Text>
          </View>
        ))}
      </View>
      <Text classes="text-muted">{t('mixer.loudness.hint')}</Text>
      <Button icon={RotateCcw} label={t('mixer.loudness.reset')} onPress={mixer.resetLoudness} />
    </Sheet>
  );
}
