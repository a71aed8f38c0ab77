import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { KeyButton } from '../key/KeyButton';
import { KeySourceButton } from '../key/KeySourceButton';
import { DurationStepper } from './DurationStepper';
import { TakeButtons } from './TakeButtons';
import { TBar } from './TBar';
import { TransitionTypePicker } from './TransitionTypePicker';

function TransitionSettings(): ReactElement {
  const { tw } = useTheme();
  return (
    <>
      <TransitionTypePicker />
      <DurationStepper />
      <View style={tw('flex-row gap-1.5')}>
        <KeySourceButton />
        <KeyButton classes="w-28" />
      </View>
    </>
  );
}

/** For a tablet in landscape: the settings above CUT and AUTO, beside an upright T-bar. */
export function TransitionCard({ width }: { width: number }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <Card classes="flex-row gap-3 p-3.5" style={{ width }}>
      <View style={tw('flex-1 gap-2')}>
        <SectionLabel>{t('switcher.transition')}</SectionLabel>
        <TransitionSettings />
        <TakeButtons classes="mt-0.5 flex-5" />
      </View>
      <TBar isVertical classes="w-1/5 bg-inset" />
    </Card>
  );
}

/** For an upright tablet: the settings beside a horizontal T-bar, CUT and AUTO. */
export function WideTransitionCard(): ReactElement {
  const { tw } = useTheme();
  return (
    <Card classes="grow flex-row gap-3.5 p-3.5">
      <View style={tw('flex-2 justify-between gap-2')}>
        <TransitionSettings />
      </View>
      <View style={tw('flex-3 gap-2')}>
        <TBar isVertical={false} classes="h-15 bg-inset" />
        <TakeButtons classes="flex-1" />
      </View>
    </Card>
  );
}
