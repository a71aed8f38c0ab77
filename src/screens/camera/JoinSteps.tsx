import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { CONSOLE_FONT_SCALE, SectionLabel, Text } from '../../components/Text';
import { useTheme } from '../../theme/theme';

const STEPS = ['network', 'code', 'acceptance'] as const;

export function JoinSteps(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Card classes="gap-4 p-4">
      <SectionLabel>{t('camera.steps.title')}</SectionLabel>
      {STEPS.map((step, index) => (
        <View key={step} style={tw('flex-row items-center gap-3')}>
          <View style={tw('h-8 w-8 items-center justify-center rounded-full bg-accent-soft')}>
            <Text font="semibold" maxFontSizeMultiplier={CONSOLE_FONT_SCALE} classes="text-accent">
              {index + 1}
            </Text>
          </View>
          <Text classes="flex-1 text-base">{t(`camera.steps.${step}`)}</Text>
        </View>
      ))}
    </Card>
  );
}
