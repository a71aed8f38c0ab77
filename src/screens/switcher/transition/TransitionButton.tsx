import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../components/overlay/Sheet';
import { Text } from '../../../components/Text';
import { isTransitionTypeAvailable } from '../../../domain/switcher/transition-settings';
import { useShow } from '../../../hooks/use-runtime';
import { SelectButton } from '../SelectButton';
import { DurationStepper } from './DurationStepper';
import { TRANSITION_ICONS, TransitionTypePicker } from './TransitionTypePicker';

function TransitionSheet(): ReactElement {
  const { t } = useTranslation();
  const hasWipeClip = useShow((document) => isTransitionTypeAvailable(document, 'videoWipe'));
  return (
    <Sheet title={t('switcher.transition')}>
      <TransitionTypePicker />
      <DurationStepper />
      {!hasWipeClip && <Text classes="text-muted">{t('switcher.videoWipe.unavailable')}</Text>}
    </Sheet>
  );
}

/** On a phone the transition's settings are in a sheet behind this button. */
export function TransitionButton(): ReactElement {
  const { t } = useTranslation();
  const { type, durationMs } = useShow(({ transition }) => transition);
  return (
    <SelectButton
      label={t('switcher.transition')}
      icon={TRANSITION_ICONS[type]}
      value={t(`switcher.types.${type}`)}
      detail={type === 'cut' ? undefined : t('switcher.durationValue', { durationMs })}
      sheet={<TransitionSheet />}
      classes="min-w-24"
    />
  );
}
