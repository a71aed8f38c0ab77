import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { DurationStepper } from './DurationStepper';
import { TakeButtons } from './TakeButtons';
import { TBar } from './TBar';
import { TransitionTypePicker } from './TransitionTypePicker';

interface TransitionCardProps {
  classes?: ClassValue;
}

export function TransitionCard({ classes }: TransitionCardProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Card classes={['flex-row gap-3.5 p-3.5', classes]}>
      <View style={tw('flex-1 gap-2')}>
        <SectionLabel>{t('switcher.transition')}</SectionLabel>
        <TransitionTypePicker />
        <DurationStepper />
        <TakeButtons classes="mt-1 flex-1" />
      </View>
      <TBar isVertical />
    </Card>
  );
}
