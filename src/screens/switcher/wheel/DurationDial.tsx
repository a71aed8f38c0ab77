import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TRANSITION_DURATION_MS } from '../../../domain/switcher/switcher-schema';
import { stepTransitionDuration } from '../../../domain/switcher/transition-settings';
import { useRuntime, useShow } from '../../../hooks/use-runtime';
import { WheelDial } from './WheelDial';

/** What the wheel sets when the selection has nothing else to adjust. */
export function DurationDial(): ReactElement {
  const { t } = useTranslation();
  const { editDocument } = useRuntime().stores.document.getState();
  const { type, durationMs } = useShow(({ transition }) => transition);
  return (
    <WheelDial
      label={t('switcher.wheel.durationDial')}
      value={t('switcher.durationValue', { durationMs })}
      detail={t(`switcher.types.${type}`)}
      fraction={durationMs / MAX_TRANSITION_DURATION_MS}
      onTurn={({ stepCount }) => editDocument((draft) => stepTransitionDuration(draft, stepCount))}
    />
  );
}
